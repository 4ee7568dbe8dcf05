import { useMutation } from '@tanstack/react-query';
import { eraseAllData } from '@/services/eraseAllData';
import { useBusyTask } from './useBusyTask';
import { useDependencies } from './useDependencies';
import { useExclusiveAction } from './useExclusiveAction';
import { useReauthentication } from './useReauthentication';
import { useRemainingEventsNotice } from './useRemainingEventsNotice';
import { useToast } from './useToast';

interface EraseAction {
    busyMessage: string | null;
    /** Reports its own result and never rejects. */
    startErase: () => Promise<void>;
}

export function useEraseAllData(onErased: () => void): EraseAction {
    const dependencies = useDependencies();
    const { busyMessage, runBusyTask } = useBusyTask();
    const runExclusively = useExclusiveAction();
    const reauthenticate = useReauthentication();
    const showRemainingEvents = useRemainingEventsNotice();
    const showToast = useToast();
    const { mutateAsync } = useMutation({
        mutationFn: () => eraseAllData(dependencies),
        meta: { handlesOwnError: true },
    });

    async function eraseAndReport(): Promise<void> {
        const result = await mutateAsync().catch(() => null);
        if (!result) {
            showToast('Nothing was erased: the phone could not change its storage. Please try again.', {
                isError: true,
            });
            return;
        }
        onErased();
        if (result.areCachedFilesRemoved) {
            showToast('All data erased');
        } else {
            showToast('Records erased, but a copy of a backup file remains. Erase again to remove it.', {
                isError: true,
            });
        }
        void showRemainingEvents(result.unremovedAppointments);
    }

    return {
        busyMessage,
        startErase: () =>
            runExclusively(async () => {
                if (await reauthenticate('Unlock to erase all data')) {
                    await runBusyTask('Erasing…', eraseAndReport);
                }
            }),
    };
}
