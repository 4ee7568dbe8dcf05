import { formatRejection } from '@/domain/backup/rejection';
import { isDiskFullError } from '@/domain/errorMessages';
import { createExport } from '@/services/createExport';
import { useAnnounce } from './useAnnounce';
import { useBusyTask } from './useBusyTask';
import { useConfirmation } from './useConfirmation';
import { useDependencies } from './useDependencies';
import { useExclusiveAction } from './useExclusiveAction';
import { useReauthentication } from './useReauthentication';
import { useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

const BUSY_MESSAGE = 'Preparing the file…';

interface ExportAction {
    busyMessage: string | null;
    /** Runs the whole export with its dialogs. Never rejects. */
    exportBackup: () => Promise<void>;
}

export function useExportBackup(): ExportAction {
    const dependencies = useDependencies();
    const { requestChoice, requestConfirmation } = useConfirmation();
    const { busyMessage, runBusyTask } = useBusyTask();
    const runExclusively = useExclusiveAction();
    const reauthenticate = useReauthentication();
    const updateSettings = useUpdateSettings();
    const showToast = useToast();
    const announce = useAnnounce();

    async function showFailure(message: string): Promise<void> {
        await requestChoice({ title: 'No backup was made', message, choices: [], cancelLabel: 'OK' });
    }

    async function confirmSaved(exportedAt: string): Promise<void> {
        const isSaved = await requestConfirmation({
            title: 'Did you save the file?',
            message: 'Evenstep cannot see where the file went. Answer Yes only if you saved or sent it.',
            confirmLabel: 'Yes',
            cancelLabel: 'No',
        });
        if (isSaved) {
            updateSettings.mutate(
                { lastBackupAt: exportedAt },
                { onSuccess: () => showToast('Backup exported') },
            );
        }
    }

    async function writeAndShare(): Promise<void> {
        announce(BUSY_MESSAGE);
        const result = await runBusyTask(BUSY_MESSAGE, () => createExport(dependencies));
        if (result.status === 'rejected') {
            await showFailure(
                `Evenstep could not import this backup later. ${formatRejection(result.rejection)}`,
            );
            return;
        }
        await result.file.share();
        await confirmSaved(result.exportedAt);
    }

    async function confirmAndExport(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Export a backup?',
            message:
                'The file holds every client’s records and has no password. Anyone who gets it can read it, so save it only where your agency allows.',
            confirmLabel: 'Export',
        });
        if (isConfirmed && (await reauthenticate('Unlock to export a backup'))) {
            await writeAndShare().catch((error: unknown) =>
                showFailure(
                    isDiskFullError(error)
                        ? 'This phone is out of storage. Free some space, then try again.'
                        : 'The phone could not create or share the file. Please try again.',
                ),
            );
        }
    }

    return { busyMessage, exportBackup: () => runExclusively(confirmAndExport) };
}
