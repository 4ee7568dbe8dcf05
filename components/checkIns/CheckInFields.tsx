import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { CheckInFormInput } from '@/domain/checkInForm';
import type { CopingTool } from '@/domain/copingTool';
import { METRICS } from '@/domain/scores';
import { useIsClientView } from '@/hooks/useSettings';
import { TextField } from '../forms/TextField';
import { Card } from '../ui/Card';
import { CopingToolsField } from './CopingToolsField';
import { ScoreField } from './ScoreField';
import { SleepHoursField } from './SleepHoursField';

interface CheckInFieldsProps {
    control: Control<CheckInFormInput, unknown, unknown>;
    clientId: string;
    copingTools: CopingTool[];
}

export function CheckInFields({ control, clientId, copingTools }: CheckInFieldsProps): ReactNode {
    const visibilityText = useIsClientView()
        ? 'Your worker can read this.'
        : 'The client can read today’s check-in when you hand them the phone.';
    return (
        <>
            <Card className="gap-4 p-4">
                {METRICS.map((metric) => (
                    <ScoreField key={metric} control={control} metric={metric} />
                ))}
            </Card>
            <Card className="px-4 py-2.5">
                <SleepHoursField control={control} />
            </Card>
            <CopingToolsField control={control} clientId={clientId} copingTools={copingTools} />
            <Card className="p-4">
                <TextField
                    control={control}
                    name="note"
                    label="Anything else?"
                    hint={`Optional. What went well, or what was hard. ${visibilityText}`}
                    multiline
                    className="min-h-24"
                />
            </Card>
        </>
    );
}
