import type { ReactNode } from 'react';
import { BusyScreen } from '@/components/backup/BusyScreen';
import { ImportReport } from '@/components/backup/ImportReport';
import { ImportReview } from '@/components/backup/ImportReview';
import { ImportRefusal, ImportStart } from '@/components/backup/ImportStart';
import { useDiscardCachedRecords } from '@/hooks/useDiscardCachedRecords';
import { useImportBackup } from '@/hooks/useImportBackup';
import type { ScreenProps } from '@/types/routes';

export function ImportBackupScreen({ navigation, route }: ScreenProps<'ImportBackup'>): ReactNode {
    const discardCachedRecords = useDiscardCachedRecords();
    const { state, busyMessage, chooseFile, startImport } = useImportBackup(() => {
        discardCachedRecords();
        // A route without a key mounts anew, while this one keeps its key and state.
        navigation.reset({ index: 1, routes: [{ name: 'Caseload' }, { name: route.name, key: route.key }] });
    });

    if (busyMessage) {
        return <BusyScreen title={busyMessage} />;
    }
    switch (state.status) {
        case 'initial':
            return <ImportStart onChooseFile={chooseFile} />;
        case 'refused':
            return <ImportRefusal message={state.message} onChooseFile={chooseFile} />;
        case 'reviewed':
            return (
                <ImportReview
                    review={state}
                    errorMessage={state.errorMessage}
                    onImport={(mode) => startImport(state, mode)}
                    onChooseFile={chooseFile}
                />
            );
        case 'imported':
            return <ImportReport result={state} onDone={() => navigation.popTo('Caseload')} />;
    }
}
