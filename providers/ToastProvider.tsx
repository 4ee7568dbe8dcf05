import { Portal } from 'heroui-native/portal';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Toast } from '@/components/feedback/Toast';
import { LONG_TOAST_DURATION_MS, TOAST_DURATION_MS } from '@/constants/timeouts';
import { useAnnounce } from '@/hooks/useAnnounce';
import { ToastContext, type ShowToast, type ToastOptions } from '@/hooks/useToast';

export const TOAST_HOST_NAME = 'toast';

/** Shows one toast at a time, in the portal host named TOAST_HOST_NAME. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const announce = useAnnounce();
    const [toast, setToast] = useState<(ToastOptions & { message: string }) | null>(null);

    const showToast = useCallback<ShowToast>(
        (message, options) => {
            setToast({ message, ...options });
            announce(
                options?.action
                    ? `${message}. ${options.action.label} is at the top of the screen.`
                    : message,
            );
        },
        [announce],
    );

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timeoutId = setTimeout(
            () => setToast(null),
            toast.isError || toast.action ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [toast]);

    function runAction(): void {
        setToast(null);
        toast?.action?.onPress();
    }

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <Portal name="toast" hostName={TOAST_HOST_NAME}>
                    <Toast
                        {...toast}
                        action={toast.action && { label: toast.action.label, onPress: runAction }}
                    />
                </Portal>
            )}
        </ToastContext>
    );
}
