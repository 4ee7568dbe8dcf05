import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ActionStep } from '@/domain/actionStep';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import type { StepEditor } from '@/hooks/useStepEditor';
import { DateTimeField } from '../forms/DateTimeField';
import { DeleteButton } from '../forms/DeleteButton';
import { TextField } from '../forms/TextField';
import { AppButton } from '../ui/AppButton';
import { ButtonRow } from '../ui/ButtonRow';

interface StepFormProps {
    editor: StepEditor;
    /** Undefined for a new step. */
    step?: ActionStep;
}

export function StepForm({ editor, step }: StepFormProps): ReactNode {
    const { control, formState } = editor.form;
    const containerRef = useRef<View>(null);
    const scrollIntoView = useScrollIntoView();

    // Focus reveals only the text field. The container is measurable one frame after mount.
    useEffect(() => {
        const frameId = requestAnimationFrame(() => scrollIntoView?.(containerRef.current));
        return () => cancelAnimationFrame(frameId);
    }, [scrollIntoView]);

    return (
        <View ref={containerRef} collapsable={false} className="gap-3 p-4">
            <TextField
                control={control}
                name="text"
                label="Step"
                hint="What is one small thing to do next?"
                autoFocus
            />
            <DateTimeField control={control} name="dueDate" label="Due date" mode="date" isOptional />
            <ButtonRow>
                <AppButton
                    label="Save step"
                    variant="secondary"
                    className="grow"
                    isBusy={formState.isSubmitting}
                    onPress={editor.saveStep}
                />
                <AppButton label="Cancel" variant="plain" className="grow" onPress={editor.closeStep} />
            </ButtonRow>
            {step && <DeleteButton label="Delete step" onPress={() => editor.confirmDelete(step)} />}
        </View>
    );
}
