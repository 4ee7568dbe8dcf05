import { z } from 'zod';
import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { createOptionalFormText } from './formSchemas';

export const workerProfileFormSchema = z.object({
    workerName: createOptionalFormText('Your name', MAX_SINGLE_LINE_LENGTH),
    workerCredential: createOptionalFormText('Credential', MAX_SINGLE_LINE_LENGTH),
});
export type WorkerProfileFormValues = z.infer<typeof workerProfileFormSchema>;
