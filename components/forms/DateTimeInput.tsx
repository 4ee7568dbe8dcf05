import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatClockTime, formatDayWithWeekday } from '@/domain/dateFormat';
import { toClockTime } from '@/domain/dates';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useDateFormatContext } from '@/hooks/useTime';
import type { DateTimePickerProps } from '@/types/device';
import { AppButton } from '../ui/AppButton';
import { FieldButton } from '../ui/FieldButton';
import { IconButton } from '../ui/IconButton';
import { usePickerState } from './usePickerState';

export interface DateTimeInputProps extends Pick<
    DateTimePickerProps,
    'mode' | 'label' | 'minimumDate' | 'maximumDate'
> {
    value: string | null;
    onChange: (value: string) => void;
    /** When given, a value can be cleared. */
    onClear?: () => void;
    isInvalid?: boolean;
}

/** A field row that shows a date or time in words and opens the platform's picker. */
export function DateTimeInput({
    value,
    onChange,
    onClear,
    isInvalid,
    ...pickerProps
}: DateTimeInputProps): ReactNode {
    const { DateTimePicker, clock } = useDependencies();
    const { today, is24Hour } = useDateFormatContext();
    const { isOpen, openPicker, closePicker } = usePickerState();
    const isLargeText = useIsLargeText();
    const { mode, label } = pickerProps;
    const clearLabel = `Clear ${label.toLowerCase()}`;
    const isDate = mode === 'date';

    function formatValue(): string {
        if (value === null) {
            return `Add a ${mode}`;
        }
        return isDate ? formatDayWithWeekday(value, today) : formatClockTime(value, is24Hour);
    }

    return (
        <View className={isLargeText ? undefined : 'flex-row items-center'}>
            <FieldButton
                label={label}
                valueText={formatValue()}
                isEmpty={value === null}
                isInvalid={isInvalid}
                icon={isDate ? Calendar : Clock}
                onPress={openPicker}
            />
            {onClear &&
                value !== null &&
                (isLargeText ? (
                    <AppButton
                        label="Clear"
                        accessibilityLabel={clearLabel}
                        variant="plain"
                        onPress={onClear}
                    />
                ) : (
                    <IconButton label={clearLabel} icon={X} color="muted" onPress={onClear} />
                ))}
            {isOpen && (
                <DateTimePicker
                    {...pickerProps}
                    initialValue={value ?? (isDate ? today : toClockTime(clock.getNow()))}
                    onConfirm={(pickedValue) => {
                        closePicker();
                        onChange(pickedValue);
                    }}
                    onDismiss={closePicker}
                />
            )}
        </View>
    );
}
