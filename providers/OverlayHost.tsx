import { PortalHost } from 'heroui-native/portal';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDependencies } from '@/hooks/useDependencies';
import { useDialogStore } from '@/stores/dialogStore';
import { TOAST_HOST_NAME } from './ToastProvider';

/** Draws dialogs, then toasts, above children. An open dialog hides children from assistive technology. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
    const { accessibility } = useDependencies();
    const hasOpenDialog = useDialogStore((state) => state.openDialogCount > 0);
    const hadOpenDialogRef = useRef(false);

    useEffect(() => {
        const { focusReturnTarget } = useDialogStore.getState();
        if (hadOpenDialogRef.current && !hasOpenDialog && focusReturnTarget) {
            accessibility.moveFocus(focusReturnTarget);
        }
        hadOpenDialogRef.current = hasOpenDialog;
    }, [accessibility, hasOpenDialog]);

    return (
        <>
            <View aria-hidden={hasOpenDialog} collapsable={false} className="flex-1">
                {children}
            </View>
            <PortalHost />
            <PortalHost name={TOAST_HOST_NAME} />
        </>
    );
}
