import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { ScrollScreen, type ScrollScreenProps } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<ScrollScreenProps, 'footer'> {
    form: ValidatedForm<Input, Output>;
    saveLabel: string;
    /** Receives the parsed values. The Save button is busy until it settles. */
    onSave: (values: Output) => Promise<void>;
}

export function FormScreen<Input extends FieldValues, Output>({
    form,
    saveLabel,
    onSave,
    ...screenProps
}: FormScreenProps<Input, Output>): ReactNode {
    return (
        <ScrollScreen
            {...screenProps}
            footer={
                <AppButton
                    label={saveLabel}
                    isBusy={form.formState.isSubmitting}
                    onPress={() => form.submit(onSave)}
                />
            }
        />
    );
}
