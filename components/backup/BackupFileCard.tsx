import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Backup } from '@/domain/backup/backupFile';
import { formatRecordCount } from '@/domain/backup/recordNames';
import { formatClockTime, formatFullDate } from '@/domain/dateFormat';
import { toCalendarDate, toClockTime } from '@/domain/dates';
import { RECORD_TYPES } from '@/domain/recordSet';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useDateFormatContext } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { FactRow } from './FactList';

/** The backup's date and its number of records of each type. */
export function BackupFileCard({ backup, fileName }: { backup: Backup; fileName: string }): ReactNode {
    const { is24Hour } = useDateFormatContext();
    const isLargeText = useIsLargeText();
    const { exportedAt, records } = backup;
    const listedTypes = RECORD_TYPES.filter((type) => type === 'clients' || records[type].length > 0);
    return (
        <RowGroup>
            <FactRow
                icon={FileCheck}
                tone="success"
                title={`Backup from ${formatFullDate(toCalendarDate(exportedAt))}`}
                detail={`Exported at ${formatClockTime(toClockTime(exportedAt), is24Hour)}\n${fileName}`}
            />
            <View accessible className="flex-row flex-wrap gap-y-1 px-4 py-3">
                {listedTypes.map((type) => (
                    <AppText
                        key={type}
                        variant="detail"
                        weight="medium"
                        className={isLargeText ? 'w-full' : 'w-1/2'}
                    >
                        {formatRecordCount(type, records[type].length)}
                    </AppText>
                ))}
            </View>
        </RowGroup>
    );
}
