import type { ReactNode } from 'react';
import type { ChoiceRequest } from '@/hooks/useConfirmation';
import { AppButton } from '../ui/AppButton';
import { AppDialog } from './AppDialog';

interface ChoiceDialogProps {
    request: ChoiceRequest;
    onClose: (value: string | null) => void;
}

export function ChoiceDialog({ request, onClose }: ChoiceDialogProps): ReactNode {
    return (
        <AppDialog title={request.title} message={request.message} onDismiss={() => onClose(null)}>
            {request.choices.map(({ value, label, variant = 'secondary' }) => (
                <AppButton key={value} label={label} variant={variant} onPress={() => onClose(value)} />
            ))}
            <AppButton
                label={request.cancelLabel ?? 'Cancel'}
                variant="plain"
                onPress={() => onClose(null)}
            />
        </AppDialog>
    );
}
