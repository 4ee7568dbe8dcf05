import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { getBackupStatus } from '@/database/backupStatus';
import { isBackupNoticeDue } from '@/domain/backup/backupNotice';
import { formatShortDate } from '@/domain/dateFormat';
import { toCalendarDate } from '@/domain/dates';
import { useExportBackup } from '@/hooks/useExportBackup';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUpdateDeviceState } from '@/hooks/useSettings';
import { useNow } from '@/hooks/useTime';
import { Banner } from '../feedback/Banner';

export function BackupNotice(): ReactNode {
    const { data: status } = useScreenQuery(['backupStatus'], getBackupStatus);
    const now = useNow();
    const updateDeviceState = useUpdateDeviceState();
    const { busyMessage, exportBackup } = useExportBackup();

    if (!status || !isBackupNoticeDue(status, now)) {
        return null;
    }
    const message = status.lastBackupAt
        ? `Your changes since ${formatShortDate(toCalendarDate(status.lastBackupAt), toCalendarDate(now))} are only on this phone.`
        : 'You have not exported a backup from this phone yet.';
    return (
        <Banner
            tone="warning"
            icon={ShieldAlert}
            message={message}
            action={{ label: busyMessage ?? 'Export backup', onPress: () => void exportBackup() }}
            onDismiss={() => updateDeviceState.mutate({ backupNoticeDismissedAt: now })}
        />
    );
}
