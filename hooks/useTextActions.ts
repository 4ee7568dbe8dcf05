import { useDependencies } from './useDependencies';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';

interface TextActions {
    copyText: (text: string) => Promise<void>;
    shareText: (text: string) => Promise<void>;
}

/** Sends text out of the app. Both actions report their own failure and never reject. */
export function useTextActions(): TextActions {
    const { clipboard, shareSheet } = useDependencies();
    const showToast = useToast();
    const runExclusively = useExclusiveAction();

    return {
        copyText: (text) =>
            clipboard.setText(text).then(
                () => showToast('Copied'),
                () => showToast('Could not copy. Please try again.', { isError: true }),
            ),
        shareText: (text) =>
            runExclusively(() =>
                shareSheet
                    .shareText(text)
                    .catch(() => showToast('Could not open sharing. Please try again.', { isError: true })),
            ),
    };
}
