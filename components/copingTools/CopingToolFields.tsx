import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { COPING_CATEGORIES, COPING_CATEGORY_LABELS } from '@/domain/copingTool';
import type { CopingToolFormValues } from '@/domain/copingToolForm';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export function CopingToolFields({
    control,
}: {
    control: Control<CopingToolFormValues, unknown, unknown>;
}): ReactNode {
    const { value: isFavorite, onChange: setIsFavorite } = useController({ control, name: 'favorite' }).field;
    return (
        <>
            <Card className="gap-4 p-4">
                <TextField control={control} name="name" label="Name" hint="Short and easy to remember." />
                <PickerField
                    control={control}
                    name="category"
                    label="Category"
                    options={COPING_CATEGORIES}
                    optionLabels={COPING_CATEGORY_LABELS}
                />
                <TextField
                    control={control}
                    name="howTo"
                    label="How to do it"
                    hint="Optional. Simple steps that are easy to follow on a hard day."
                    multiline
                    className="min-h-36"
                />
            </Card>
            <Card>
                <SwitchRow
                    label="Favorite"
                    description="Listed first, and shown in Crisis support."
                    isOn={isFavorite}
                    onChange={setIsFavorite}
                />
            </Card>
        </>
    );
}
