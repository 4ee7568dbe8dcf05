import type { ReactNode } from 'react';
import type { ListedActionStep } from '@/database/actionSteps';
import { formatDueState } from '@/domain/actionStep';
import { joinAccessibilityLabel } from '@/domain/text';
import type { ToggleStep } from '@/hooks/useStepToggle';
import { AppText } from '../ui/AppText';
import { Checkbox } from '../ui/Checkbox';
import { DueStateLabel } from './DueStateLabel';

interface StepCheckboxProps {
    step: ListedActionStep;
    today: string;
    onToggle: ToggleStep;
}

export function StepCheckbox({ step, today, onToggle }: StepCheckboxProps): ReactNode {
    const dueText = formatDueState(step, today);
    return (
        <Checkbox
            label={joinAccessibilityLabel([step.text, dueText])}
            isChecked={step.done}
            onChange={() => onToggle(step)}
        >
            <AppText weight="medium">{step.text}</AppText>
            {dueText && <DueStateLabel text={dueText} isOverdue={step.isOverdue} />}
        </Checkbox>
    );
}
