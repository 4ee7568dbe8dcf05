import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { formatDayInSentence } from '@/domain/dateFormat';
import { toCalendarDate } from '@/domain/dates';
import { useExportBackup } from '@/hooks/useExportBackup';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useTime';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ExportBackupRow(): ReactNode {
    const { lastBackupAt } = useSettings();
    const today = useToday();
    const { busyMessage, exportBackup } = useExportBackup();
    const lastExport = lastBackupAt
        ? `Last exported ${formatDayInSentence(toCalendarDate(lastBackupAt), today)}`
        : 'Not exported yet';
    return (
        <ListRow
            title="Export backup"
            details={[busyMessage ?? lastExport]}
            leading={<IconTile icon={Upload} tone="accent" />}
            onPress={exportBackup}
        />
    );
}
