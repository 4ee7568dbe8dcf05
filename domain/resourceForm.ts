import type { z } from 'zod';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { createFormText, createRequiredFormText } from './formSchemas';
import { resourceSchema } from './resource';

export const resourceFormSchema = resourceSchema.pick({ needArea: true, status: true }).extend({
    provider: createRequiredFormText('Provider', MAX_SINGLE_LINE_LENGTH),
    contact: createFormText('Contact', MAX_MULTILINE_LENGTH),
    nextStep: createFormText('Next step', MAX_MULTILINE_LENGTH),
    followUpDate: resourceSchema.shape.followUpDate.unwrap(),
});
export type ResourceFormValues = z.infer<typeof resourceFormSchema>;

export const NEW_RESOURCE_VALUES: ResourceFormValues = {
    needArea: 'housing',
    provider: '',
    contact: '',
    nextStep: '',
    status: 'identified',
    followUpDate: null,
};
