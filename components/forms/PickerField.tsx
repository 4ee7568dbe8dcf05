import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { OptionControlProps } from '../ui/SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { OptionPicker } from './OptionPicker';

type PickerFieldProps<Values extends FieldValues, Value extends string> = FieldProps<Values, string> &
    Pick<OptionControlProps<Value>, 'options' | 'optionLabels'>;

export function PickerField<Values extends FieldValues, Value extends string>({
    control,
    name,
    label,
    hint,
    options,
    optionLabels,
}: PickerFieldProps<Values, Value>): ReactNode {
    const { value, onChange } = useController({ control, name }).field;
    return (
        <FieldFrame label={label} hint={hint}>
            <OptionPicker<Value>
                label={label}
                options={options}
                optionLabels={optionLabels}
                value={value}
                onChange={onChange}
            />
        </FieldFrame>
    );
}
