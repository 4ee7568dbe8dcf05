import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type DateTimeFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
    Pick<DateTimeInputProps, 'mode' | 'minimumDate' | 'maximumDate'> & { isOptional?: boolean };

export function DateTimeField<Values extends FieldValues>({
    control,
    name,
    hint,
    isOptional = false,
    ...inputProps
}: DateTimeFieldProps<Values>): ReactNode {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <FieldFrame label={inputProps.label} hint={hint} errorMessage={error?.message} fieldRef={ref}>
            <DateTimeInput
                {...inputProps}
                value={value}
                onChange={onChange}
                onClear={isOptional ? () => onChange(null) : undefined}
                isInvalid={error !== undefined}
            />
        </FieldFrame>
    );
}
