import type { ReactNode } from 'react';
import { AppDialog } from '../feedback/AppDialog';
import { AppButton } from '../ui/AppButton';

interface PickerDialogProps {
    label: string;
    onConfirm: () => void;
    onDismiss: () => void;
    children: ReactNode;
}

/** Holds a picker that draws in place, as iOS's do, until the user confirms its value. */
export function PickerDialog({ label, onConfirm, onDismiss, children }: PickerDialogProps): ReactNode {
    return (
        <AppDialog title={label} onDismiss={onDismiss}>
            {children}
            <AppButton label="Done" onPress={onConfirm} />
            <AppButton label="Cancel" variant="plain" onPress={onDismiss} />
        </AppDialog>
    );
}
