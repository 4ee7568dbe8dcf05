import type { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { clientSchema } from './client';
import { createOptionalFormText, createRequiredFormText } from './formSchemas';

export const clientFormSchema = clientSchema.pick({ program: true, status: true, intakeDate: true }).extend({
    displayName: createRequiredFormText('Display name', MAX_DISPLAY_NAME_LENGTH),
    preferredName: createOptionalFormText('Preferred name', MAX_SINGLE_LINE_LENGTH),
    pronouns: createOptionalFormText('Pronouns', MAX_SINGLE_LINE_LENGTH),
});
export type ClientFormValues = z.infer<typeof clientFormSchema>;

export function createClientFormValues(today: string): ClientFormValues {
    return {
        displayName: '',
        preferredName: null,
        pronouns: null,
        program: 'peer',
        status: 'active',
        intakeDate: today,
    };
}
