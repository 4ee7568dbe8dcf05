import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { CLIENT_STATUS_LABELS, CLIENT_STATUSES, PROGRAM_LABELS, PROGRAMS } from '@/domain/client';
import type { ClientFormValues } from '@/domain/clientForm';
import { DateTimeField } from '../forms/DateTimeField';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Card } from '../ui/Card';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function ClientFields({
    control,
}: {
    control: Control<ClientFormValues, unknown, unknown>;
}): ReactNode {
    return (
        <>
            <Card className="gap-4 p-4">
                <TextField
                    control={control}
                    name="displayName"
                    label="Display name"
                    hint="A first name and initial is enough."
                    {...NAME_INPUT_PROPS}
                />
                <TextField
                    control={control}
                    name="preferredName"
                    label="Preferred name"
                    hint="Optional. What they like to be called."
                    {...NAME_INPUT_PROPS}
                />
                <TextField
                    control={control}
                    name="pronouns"
                    label="Pronouns"
                    hint="Optional."
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            </Card>
            <Card className="gap-4 p-4">
                <PickerField
                    control={control}
                    name="program"
                    label="Program"
                    options={PROGRAMS}
                    optionLabels={PROGRAM_LABELS}
                />
                <PickerField
                    control={control}
                    name="status"
                    label="Status"
                    options={CLIENT_STATUSES}
                    optionLabels={CLIENT_STATUS_LABELS}
                />
                <DateTimeField control={control} name="intakeDate" label="Intake date" mode="date" />
            </Card>
        </>
    );
}
