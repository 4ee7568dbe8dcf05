import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { workerProfileFormSchema, type WorkerProfileFormValues } from '@/domain/workerProfileForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { useValidatedForm } from '@/hooks/useValidatedForm';

export function WorkerProfileScreen(): ReactNode {
    const { workerName, workerCredential } = useSettings();
    const form = useValidatedForm(workerProfileFormSchema, { workerName, workerCredential });
    const leaveScreen = useLeaveGuard(form.formState.isDirty);
    const settingsMutation = useUpdateSettings();
    const showToast = useToast();

    async function saveProfile(values: WorkerProfileFormValues): Promise<void> {
        await settingsMutation.mutateAsync(values);
        showToast('Saved');
        leaveScreen();
    }

    return (
        <FormScreen form={form} saveLabel="Save" onSave={saveProfile}>
            <AppText color="muted" className="px-1">
                Both are optional. “Copy with details” puts them above a note.
            </AppText>
            <Card className="gap-4 p-4">
                <TextField
                    control={form.control}
                    name="workerName"
                    label="Your name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <TextField
                    control={form.control}
                    name="workerCredential"
                    label="Credential"
                    hint="For example, CPSS."
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
            </Card>
        </FormScreen>
    );
}
