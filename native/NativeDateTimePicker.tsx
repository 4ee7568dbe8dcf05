import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerDialog } from '@/components/forms/PickerDialog';
import { toCalendarDate, toClockTime, toLocalDate } from '@/domain/dates';
import { useDependencies } from '@/hooks/useDependencies';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import type { DateTimePickerProps } from '@/types/device';

// Any date without a daylight saving change serves to carry a time.
const TIME_REFERENCE_DATE = '2001-01-15';

function toPickerOptions({ mode, initialValue, minimumDate, maximumDate }: DateTimePickerProps): {
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
} {
    return {
        value: mode === 'date' ? toLocalDate(initialValue) : toLocalDate(TIME_REFERENCE_DATE, initialValue),
        minimumDate: minimumDate ? toLocalDate(minimumDate, '00:00') : undefined,
        maximumDate: maximumDate ? toLocalDate(maximumDate, '23:59') : undefined,
    };
}

function toPickedValue(mode: DateTimePickerProps['mode'], date: Date): string {
    return mode === 'date' ? toCalendarDate(date) : toClockTime(date);
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
    const { mode, label, onConfirm, onDismiss } = props;
    const { colorScheme, colors } = useTheme();
    const options = toPickerOptions(props);
    const [date, setDate] = useState(options.value);
    return (
        <PickerDialog
            label={label}
            onConfirm={() => onConfirm(toPickedValue(mode, date))}
            onDismiss={onDismiss}
        >
            <DateTimePicker
                {...options}
                value={date}
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                themeVariant={colorScheme}
                accentColor={colors.accent}
                onValueChange={(_event, pickedDate) => setDate(pickedDate)}
                style={{ alignSelf: 'center' }}
            />
        </PickerDialog>
    );
}

/** Uses the imperative API: the component form reopens its dialog whenever a callback's identity changes. */
function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
    const { mode, onConfirm, onDismiss } = props;
    const { clock } = useDependencies();
    const showToast = useToast();

    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...toPickerOptions(props),
            mode,
            is24Hour: clock.uses24HourFormat(),
            onValueChange: (_event, date) => onConfirm(toPickedValue(mode, date)),
            onDismiss,
            onError: () => {
                onDismiss();
                showToast(`Could not open the ${mode} picker. Please try again.`, { isError: true });
            },
        }),
    );

    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss(mode);
    }, [mode]);

    return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
