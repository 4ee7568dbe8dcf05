import type { ReactNode } from 'react';
import type { CheckInFormData } from '@/database/checkIns';
import {
    checkInFormSchema,
    createCheckInFormInput,
    formatCheckInQuestion,
    type CheckInFormValues,
} from '@/domain/checkInForm';
import { getAddressName } from '@/domain/clientName';
import { formatDay, formatDayInSentence } from '@/domain/dateFormat';
import { joinDetails } from '@/domain/text';
import { useCheckInDate } from '@/hooks/useCheckInDate';
import { useDeleteCheckIn, useSaveCheckIn } from '@/hooks/useCheckIns';
import type { WithClient } from '@/hooks/useClientQuery';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useDependencies } from '@/hooks/useDependencies';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useIsClientView } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useTime';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { usePickerState } from '../forms/usePickerState';
import { AppText } from '../ui/AppText';
import { CheckInFields } from './CheckInFields';

const DATE_LABEL = 'Check-in date';

interface CheckInFormProps extends WithClient<CheckInFormData> {
    initialDate: string;
    onOpenDate: (date: string) => void;
}

export function CheckInForm({ client, checkIn, copingTools, ...dateProps }: CheckInFormProps): ReactNode {
    const { DateTimePicker } = useDependencies();
    const showToast = useToast();
    const today = useToday();
    const isClientView = useIsClientView();
    const form = useValidatedForm(checkInFormSchema, createCheckInFormInput(checkIn));
    const hasUnsavedChanges = form.formState.isDirty;
    const leaveScreen = useLeaveGuard(hasUnsavedChanges);
    const saveMutation = useSaveCheckIn();
    const deleteAfterConfirmation = useConfirmedDelete(useDeleteCheckIn(), leaveScreen);
    const { isOpen: isPickerOpen, openPicker, closePicker } = usePickerState();
    const isSaved = checkIn !== null;
    const clientId = client.id;
    const { date, selectDate } = useCheckInDate({ ...dateProps, clientId, isSaved, hasUnsavedChanges });

    async function saveChanges(values: CheckInFormValues): Promise<void> {
        await saveMutation.mutateAsync({ ...values, clientId, date });
        showToast('Check-in saved');
        leaveScreen();
    }

    function confirmDelete(checkInId: string): Promise<void> {
        return deleteAfterConfirmation(checkInId, {
            title: `Delete the check-in for ${formatDayInSentence(date, today)}?`,
            message: 'Its scores and anything written in it go with it. It cannot be undone.',
            confirmLabel: 'Delete check-in',
            successMessage: 'Check-in deleted',
        });
    }

    const dateActionLabel = isSaved ? 'Other day' : formatDay(date, today);
    const dateAction = {
        label: dateActionLabel,
        accessibilityLabel: `${dateActionLabel}, ${DATE_LABEL}`,
        onPress: openPicker,
    };

    return (
        <FormScreen
            form={form}
            subtitle={joinDetails([client.displayName, isSaved && 'Editing a saved check-in'])}
            headerActions={isClientView ? [] : [dateAction]}
            saveLabel="Save check-in"
            onSave={saveChanges}
        >
            <AppText isHeading variant="title" className="-mt-1 px-1">
                {formatCheckInQuestion(getAddressName(client), date, today)}
            </AppText>
            <CheckInFields control={form.control} clientId={clientId} copingTools={copingTools} />
            {checkIn && <DeleteButton label="Delete check-in" onPress={() => confirmDelete(checkIn.id)} />}
            {isPickerOpen && (
                <DateTimePicker
                    mode="date"
                    label={DATE_LABEL}
                    initialValue={date}
                    maximumDate={today}
                    onConfirm={(selectedDate) => {
                        closePicker();
                        void selectDate(selectedDate);
                    }}
                    onDismiss={closePicker}
                />
            )}
        </FormScreen>
    );
}
