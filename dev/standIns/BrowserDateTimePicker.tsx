import { useRef, type ReactNode } from 'react';
import { PickerDialog } from '@/components/forms/PickerDialog';
import type { DateTimePickerProps } from '@/types/device';

export function BrowserDateTimePicker({
    mode,
    label,
    initialValue,
    minimumDate,
    maximumDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactNode {
    const inputRef = useRef<HTMLInputElement>(null);

    function confirmValue(): void {
        if (inputRef.current?.reportValidity()) {
            onConfirm(inputRef.current.value);
        }
    }

    return (
        <PickerDialog label={label} onConfirm={confirmValue} onDismiss={onDismiss}>
            <input
                ref={inputRef}
                required
                type={mode}
                aria-label={label}
                defaultValue={initialValue}
                min={minimumDate}
                max={maximumDate ?? (mode === 'date' ? '9999-12-31' : undefined)}
                className="date-time-input"
            />
        </PickerDialog>
    );
}
