import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ListedActionStep } from '@/database/actionSteps';
import { formatCount } from '@/domain/text';
import type { StepEditor } from '@/hooks/useStepEditor';
import type { ToggleStep } from '@/hooks/useStepToggle';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useTime';
import { AddRow } from '../ui/AddRow';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SectionHeading } from '../ui/SectionHeading';
import { GoalProgress } from './GoalProgress';
import { StepCheckbox } from './StepCheckbox';
import { StepForm } from './StepForm';

const STEP_PAGE_SIZE = 30;

interface StepListProps {
    steps: ListedActionStep[];
    editor: StepEditor;
    onToggleStep: ToggleStep;
    onAddStep: () => void;
}

function EditStepButton({ stepText, onPress }: { stepText: string; onPress: () => void }): ReactNode {
    const label = `Edit ${stepText}`;
    return useIsLargeText() ? (
        <AppButton label="Edit" accessibilityLabel={label} variant="secondary" onPress={onPress} />
    ) : (
        <IconButton label={label} icon={Pencil} color="muted" onPress={onPress} />
    );
}

/** The goal editor's steps. The one being edited is replaced by its form. */
export function StepList({ steps, editor, onToggleStep, onAddStep }: StepListProps): ReactNode {
    const today = useToday();
    const isLargeText = useIsLargeText();
    const [rowLimit, setRowLimit] = useState(STEP_PAGE_SIZE);
    const nextPageSize = Math.min(steps.length - rowLimit, STEP_PAGE_SIZE);
    const { editedStep } = editor;

    function renderStep(step: ListedActionStep): ReactNode {
        if (step.id === editedStep?.id && !editedStep.isNew) {
            return <StepForm key={step.id} editor={editor} step={step} />;
        }
        return (
            <View key={step.id} className={isLargeText ? 'px-4 pb-4' : 'flex-row items-center pr-1.5 pl-4'}>
                <View className="shrink grow">
                    <StepCheckbox step={step} today={today} onToggle={onToggleStep} />
                </View>
                <EditStepButton stepText={step.text} onPress={() => editor.openStep(step)} />
            </View>
        );
    }

    return (
        <>
            <SectionHeading title="Action steps" />
            <RowGroup>
                <View className="gap-0.5 p-4">
                    <GoalProgress steps={steps} />
                    {steps.length === 0 && (
                        <AppText variant="detail" color="muted">
                            Small steps make a goal easier to start.
                        </AppText>
                    )}
                </View>
                {steps.slice(0, rowLimit).map(renderStep)}
                {nextPageSize > 0 && (
                    <AppButton
                        label={`Show ${formatCount(nextPageSize, 'more step')}`}
                        variant="plain"
                        className="mx-4 my-1"
                        onPress={() => setRowLimit(rowLimit + STEP_PAGE_SIZE)}
                    />
                )}
                {editedStep?.isNew ? (
                    <StepForm editor={editor} />
                ) : (
                    <AddRow label="Add step" className="gap-3.5 px-5" onPress={onAddStep} />
                )}
            </RowGroup>
        </>
    );
}
