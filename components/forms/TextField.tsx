import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
    Omit<TextBoxProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues>({
    control,
    name,
    label,
    hint,
    ...textBoxProps
}: TextFieldProps<Values>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} errorMessage={error?.message} fieldRef={ref}>
            <TextBox
                label={label}
                accessibilityHint={error?.message ?? hint}
                value={value ?? ''}
                onChangeText={onChange}
                onBlur={onBlur}
                isInvalid={error !== undefined}
                {...textBoxProps}
            />
        </FieldFrame>
    );
}
