import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
    isError?: boolean;
    action?: { label: string; onPress: () => void };
}

/** Shows message at the top of the screen and announces it once. */
export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
    return useRequiredContext(ToastContext, 'ToastContext');
}
