import type { ReactNode } from 'react';
import { formatDuration } from '@/domain/noteDetails';
import { durationFormSchema } from '@/domain/noteDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { AppDialog } from '../feedback/AppDialog';
import { TextField } from '../forms/TextField';
import { AppButton } from '../ui/AppButton';
import { ButtonRow } from '../ui/ButtonRow';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 90, 120];

interface DurationDialogProps {
    durationMin: number;
    onConfirm: (durationMin: number) => void;
    onDismiss: () => void;
}

function DurationForm({ durationMin, onConfirm, onDismiss }: DurationDialogProps): ReactNode {
    const form = useValidatedForm(durationFormSchema, { durationMin: String(durationMin) });
    const submitForm = (): Promise<void> => form.submit((values) => onConfirm(values.durationMin));
    return (
        <>
            <ButtonRow>
                {PRESET_DURATIONS_MIN.map((presetMin) => (
                    <AppButton
                        key={presetMin}
                        label={formatDuration(presetMin)}
                        variant="secondary"
                        onPress={() => onConfirm(presetMin)}
                        className="min-w-[30%] grow"
                    />
                ))}
            </ButtonRow>
            <TextField
                control={form.control}
                name="durationMin"
                label="Minutes"
                inputMode="numeric"
                selectTextOnFocus
                onSubmitEditing={submitForm}
            />
            <AppButton label="Done" onPress={submitForm} />
            <AppButton label="Cancel" variant="plain" onPress={onDismiss} />
        </>
    );
}

export function DurationDialog(props: DurationDialogProps): ReactNode {
    return (
        <AppDialog title="How long was the session?" onDismiss={props.onDismiss}>
            <DurationForm {...props} />
        </AppDialog>
    );
}
