import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The props of a field that is bound to a form value of type Value. */
export interface FieldProps<Values extends FieldValues, Value> {
    control: Control<Values, unknown, unknown>;
    name: FieldPathByValue<Values, Value>;
    label: string;
    hint?: string;
}
