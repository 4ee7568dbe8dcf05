import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatDayInSentence } from '@/domain/dateFormat';
import {
    NEED_AREA_LABELS,
    NEED_AREAS,
    RESOURCE_STATUS_LABELS,
    RESOURCE_STATUSES,
    type ResourceStatus,
} from '@/domain/resource';
import type { ResourceFormValues } from '@/domain/resourceForm';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToday } from '@/hooks/useTime';
import { DateTimeField } from '../forms/DateTimeField';
import { FieldFrame } from '../forms/FieldFrame';
import { OptionPicker } from '../forms/OptionPicker';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Card } from '../ui/Card';

interface ResourceFieldsProps {
    control: Control<ResourceFormValues, unknown, unknown>;
}

/** Changing the status to connected offers to clear followUpDate, which would otherwise become overdue. */
function StatusField({ control }: ResourceFieldsProps): ReactNode {
    const today = useToday();
    const { requestConfirmation } = useConfirmation();
    const statusField = useController({ control, name: 'status' }).field;
    const dateField = useController({ control, name: 'followUpDate' }).field;

    async function offerToClearDate(followUpDate: string): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Clear the follow-up date?',
            message: `It is set for ${formatDayInSentence(followUpDate, today)}. A connected resource still counts as overdue after its follow-up date.`,
            confirmLabel: 'Clear date',
            cancelLabel: 'Keep date',
        });
        if (isConfirmed) {
            dateField.onChange(null);
        }
    }

    function changeStatus(status: ResourceStatus): void {
        if (status === 'connected' && statusField.value !== status && dateField.value !== null) {
            void offerToClearDate(dateField.value);
        }
        statusField.onChange(status);
    }

    return (
        <FieldFrame label="Status">
            <OptionPicker
                label="Status"
                options={RESOURCE_STATUSES}
                optionLabels={RESOURCE_STATUS_LABELS}
                value={statusField.value}
                onChange={changeStatus}
            />
        </FieldFrame>
    );
}

export function ResourceFields({ control }: ResourceFieldsProps): ReactNode {
    return (
        <>
            <Card className="gap-4 p-4">
                <PickerField
                    control={control}
                    name="needArea"
                    label="Need area"
                    options={NEED_AREAS}
                    optionLabels={NEED_AREA_LABELS}
                />
                <TextField
                    control={control}
                    name="provider"
                    label="Provider"
                    hint="The program, agency or person who can help."
                    autoCapitalize="words"
                />
                <TextField
                    control={control}
                    name="contact"
                    label="Contact"
                    hint="Include the area code to call with one tap."
                    autoCorrect={false}
                    multiline
                />
            </Card>
            <Card className="gap-4 p-4">
                <TextField
                    control={control}
                    name="nextStep"
                    label="Next step"
                    hint="What happens next, and who does it?"
                    multiline
                />
                <StatusField control={control} />
                <DateTimeField
                    control={control}
                    name="followUpDate"
                    label="Follow-up date"
                    mode="date"
                    isOptional
                />
            </Card>
        </>
    );
}
