import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { REMINDER_LEAD_LABELS, REMINDER_LEADS } from '@/domain/appointment';
import type { AppointmentFormValues } from '@/domain/appointmentForm';
import { toInstant } from '@/domain/dates';
import { formatCalendarEventTitle, formatReminderTitle, getReminderState } from '@/domain/reminder';
import { useSettings } from '@/hooks/useSettings';
import { useDateFormatContext, useNow } from '@/hooks/useTime';
import { DateTimeField } from '../forms/DateTimeField';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

interface AppointmentFieldsProps {
    control: Control<AppointmentFormValues, unknown, unknown>;
}

function useEnteredTitle(control: AppointmentFieldsProps['control']): string {
    return useWatch({ control, name: 'title' }).trim() || '(title)';
}

function ReminderField({ control }: AppointmentFieldsProps): ReactNode {
    const [date, time, reminderLead] = useWatch({ control, name: ['date', 'time', 'reminderLead'] });
    const source = { title: useEnteredTitle(control), startsAt: toInstant(date, time), reminderLead };
    const isTitleShown = useSettings().showAppointmentDetails;
    const { is24Hour } = useDateFormatContext();
    const state = getReminderState(source, useNow());
    return (
        <View className="gap-1.5 p-4">
            <PickerField
                control={control}
                name="reminderLead"
                label="Reminder"
                options={REMINDER_LEADS}
                optionLabels={REMINDER_LEAD_LABELS}
            />
            {state === 'upcoming' && (
                <AppText variant="detail" color="muted">
                    {`Your lock screen will show:\n“${formatReminderTitle(source, { isTitleShown, is24Hour })}”`}
                </AppText>
            )}
            {state === 'passed' && (
                <AppText variant="detail" color="warning">
                    The time for this reminder has passed.
                </AppText>
            )}
        </View>
    );
}

function CalendarField({ control }: AppointmentFieldsProps): ReactNode {
    const { value, onChange } = useController({ control, name: 'isInCalendar' }).field;
    const eventTitle = formatCalendarEventTitle(
        useEnteredTitle(control),
        useSettings().showAppointmentDetails,
    );
    return (
        <SwitchRow
            label="Add to device calendar"
            description={`Shows only “${eventTitle}” for one hour. Your calendar may sync to other devices.`}
            isOn={value}
            onChange={onChange}
        />
    );
}

export function AppointmentFields({ control }: AppointmentFieldsProps): ReactNode {
    return (
        <>
            <Card className="gap-4 p-4">
                <TextField
                    control={control}
                    name="title"
                    label="Title"
                    hint="Such as “Weekly visit” or “Housing interview”."
                />
                <DateTimeField control={control} name="date" label="Date" mode="date" />
                <DateTimeField control={control} name="time" label="Time" mode="time" />
                <TextField control={control} name="location" label="Location" hint="Optional." />
            </Card>
            <RowGroup>
                <ReminderField control={control} />
                <CalendarField control={control} />
            </RowGroup>
            <Card className="p-4">
                <TextField
                    control={control}
                    name="notes"
                    label="Notes"
                    hint="Optional. Left out when you share the appointment."
                    multiline
                />
            </Card>
        </>
    );
}
