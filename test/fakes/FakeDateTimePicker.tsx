import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '@/types/device';

/** Confirms whatever is entered, so that tests also reach the form's own range checks. */
export function FakeDateTimePicker({ label, initialValue, onConfirm }: DateTimePickerProps): ReactNode {
    return <TextInput aria-label={`${label} picker`} defaultValue={initialValue} onChangeText={onConfirm} />;
}
