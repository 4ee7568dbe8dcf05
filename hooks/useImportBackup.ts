import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Backup } from '@/domain/backup/backupFile';
import type { ImportMode } from '@/domain/backup/importPlan';
import { formatReplaceWarning } from '@/domain/backup/importText';
import { formatRejection } from '@/domain/backup/rejection';
import { isDiskFullError } from '@/domain/errorMessages';
import { importBackup, type CompletedImport } from '@/services/importBackup';
import { createReview, isReviewStale, reviewBackup, type BackupReview } from '@/services/reviewBackup';
import { useBusyTask } from './useBusyTask';
import { useConfirmation } from './useConfirmation';
import { useDependencies } from './useDependencies';
import { useExclusiveAction } from './useExclusiveAction';
import { useReauthentication } from './useReauthentication';
import { useRemainingEventsNotice } from './useRemainingEventsNotice';

const REVIEW_BUSY_MESSAGE = 'Checking the file…';
const STALE_REVIEW_MESSAGE =
    'Not imported: your records changed after this file was checked. Read what each choice does now, then choose again.';

type ImportState =
    | { status: 'initial' }
    | { status: 'refused'; message: string }
    | (BackupReview & { errorMessage?: string })
    | CompletedImport;

interface ImportFlow {
    state: ImportState;
    busyMessage: string | null;
    /** Neither action rejects: a failure becomes part of state. */
    chooseFile: () => Promise<void>;
    startImport: (review: BackupReview, mode: ImportMode) => Promise<void>;
}

function getImportErrorMessage(error: unknown): string {
    return isDiskFullError(error)
        ? 'Not imported: this phone is out of storage. Your records have not changed. Free some space, then try again.'
        : 'Not imported: the phone could not store the records. Your records have not changed. Please try again.';
}

/** onImported runs after the write, before the report is shown. */
export function useImportBackup(onImported: () => void): ImportFlow {
    const dependencies = useDependencies();
    const [state, setState] = useState<ImportState>({ status: 'initial' });
    const { busyMessage, runBusyTask } = useBusyTask();
    const { requestConfirmation } = useConfirmation();
    const runExclusively = useExclusiveAction();
    const reauthenticate = useReauthentication();
    const showRemainingEvents = useRemainingEventsNotice();
    const { mutateAsync, reset } = useMutation({
        mutationFn: ({ backup, mode }: { backup: Backup; mode: ImportMode }) =>
            importBackup(dependencies, backup, mode),
        meta: { handlesOwnError: true },
    });

    async function pickAndReview(): Promise<void> {
        try {
            const file = await dependencies.backupFiles.pickFile();
            if (file) {
                await runBusyTask(REVIEW_BUSY_MESSAGE, async () => {
                    const result = await reviewBackup(dependencies, file);
                    setState(
                        result.status === 'reviewed'
                            ? result
                            : { status: 'refused', message: formatRejection(result.rejection) },
                    );
                });
            }
        } catch {
            setState({ status: 'refused', message: formatRejection({ cause: 'unreadable' }) });
        }
    }

    async function confirmReplace(review: BackupReview): Promise<boolean> {
        const message = formatReplaceWarning(review.replace);
        const isConfirmed =
            message === null ||
            (await requestConfirmation({
                title: 'Replace this phone’s records?',
                message,
                confirmLabel: 'Replace records',
                isDestructive: true,
            }));
        return isConfirmed && reauthenticate('Unlock to replace your records');
    }

    async function writeBackup(review: BackupReview, mode: ImportMode): Promise<void> {
        try {
            const result = await mutateAsync({ backup: review.backup, mode });
            if (result.status === 'conflict') {
                setState({ ...review, merge: result.conflict });
                return;
            }
            onImported();
            setState(result);
            void showRemainingEvents(result.unremovedAppointments);
        } finally {
            // The mutation's variables hold every record of the file.
            reset();
        }
    }

    async function confirmAndImport(review: BackupReview, mode: ImportMode): Promise<void> {
        try {
            if (isReviewStale(dependencies, review)) {
                await runBusyTask(REVIEW_BUSY_MESSAGE, () =>
                    setState({ ...createReview(dependencies, review), errorMessage: STALE_REVIEW_MESSAGE }),
                );
            } else if (mode === 'merge' || (await confirmReplace(review))) {
                await runBusyTask('Importing your backup…', () => writeBackup(review, mode));
            }
        } catch (error) {
            setState({ ...review, errorMessage: getImportErrorMessage(error) });
        }
    }

    return {
        state,
        busyMessage,
        chooseFile: () => runExclusively(pickAndReview),
        startImport: (review, mode) => runExclusively(() => confirmAndImport(review, mode)),
    };
}
