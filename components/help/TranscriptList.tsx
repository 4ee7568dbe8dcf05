import type { ReactNode } from 'react';
import type { TutorialStep } from '@/domain/help/tutorial';
import { RowGroup } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { Touchable } from '../ui/Touchable';
import { MarkedItem } from './MarkedItem';

interface TranscriptListProps {
    steps: TutorialStep[];
    currentIndex: number;
    onPressStep: (step: TutorialStep) => void;
}

export function TranscriptList({ steps, currentIndex, onPressStep }: TranscriptListProps): ReactNode {
    return (
        <>
            <SectionHeading title="Transcript" />
            <RowGroup>
                {steps.map((step, index) => (
                    <Touchable
                        key={step.caption}
                        label={`${step.caption}. ${step.description}`}
                        accessibilityHint={`Plays the video from step ${index + 1}`}
                        onPress={() => onPressStep(step)}
                    >
                        <MarkedItem
                            marker={String(index + 1)}
                            title={step.caption}
                            text={step.description}
                            isHighlighted={index === currentIndex}
                        />
                    </Touchable>
                ))}
            </RowGroup>
        </>
    );
}
