import { useState, type ReactNode } from 'react';
import { BusyScreen } from '@/components/backup/BusyScreen';
import { EraseForm } from '@/components/backup/EraseForm';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { countStoredRecords } from '@/database/recordSet';
import { useDiscardCachedRecords } from '@/hooks/useDiscardCachedRecords';
import { useEraseAllData } from '@/hooks/useEraseAllData';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps } from '@/types/routes';

export function EraseDataScreen({ navigation }: ScreenProps<'EraseData'>): ReactNode {
    const query = useScreenQuery(['recordCounts'], countStoredRecords);
    const [confirmationText, setConfirmationText] = useState('');
    const discardCachedRecords = useDiscardCachedRecords();
    const { busyMessage, startErase } = useEraseAllData(() => {
        discardCachedRecords();
        navigation.reset({ index: 0, routes: [{ name: 'Caseload' }] });
    });

    if (busyMessage) {
        return <BusyScreen title={busyMessage} />;
    }
    return (
        <QueryBoundary query={query}>
            {(counts) => (
                <EraseForm
                    counts={counts}
                    confirmationText={confirmationText}
                    onChangeText={setConfirmationText}
                    onErase={startErase}
                />
            )}
        </QueryBoundary>
    );
}
