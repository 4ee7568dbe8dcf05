import type { z } from 'zod';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { copingToolSchema } from './copingTool';
import { createFormText, createRequiredFormText } from './formSchemas';

export const copingToolFormSchema = copingToolSchema.pick({ category: true, favorite: true }).extend({
    name: createRequiredFormText('Name', MAX_SINGLE_LINE_LENGTH),
    howTo: createFormText('How to do it', MAX_MULTILINE_LENGTH),
});
export type CopingToolFormValues = z.infer<typeof copingToolFormSchema>;

export const NEW_COPING_TOOL_VALUES: CopingToolFormValues = {
    name: '',
    category: 'calming',
    howTo: '',
    favorite: false,
};
