import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { SMART_FIELD_LABELS, SMART_FIELD_QUESTIONS, SMART_FIELDS } from '@/domain/goal';
import type { GoalFormValues } from '@/domain/goalForm';
import { useIsLargeText } from '@/hooks/useTextScale';
import { DateTimeField } from '../forms/DateTimeField';
import { TextField } from '../forms/TextField';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function LetterTile({ letter }: { letter: string }): ReactNode {
    return (
        <View
            aria-hidden
            className="min-h-7 min-w-7 items-center justify-center self-start rounded-lg bg-accent-tint"
        >
            <AppText variant="detail" weight="bold" color="accent">
                {letter}
            </AppText>
        </View>
    );
}

export function SmartFields({ control }: { control: Control<GoalFormValues> }): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <Card className="gap-4 p-4">
            {SMART_FIELDS.map((name) => {
                const fieldProps = {
                    control,
                    label: SMART_FIELD_LABELS[name],
                    hint: SMART_FIELD_QUESTIONS[name],
                };
                return (
                    <View key={name} className="flex-row gap-2.5">
                        {!isLargeText && <LetterTile letter={fieldProps.label.charAt(0)} />}
                        <View className="flex-1 pt-0.5">
                            {name === 'targetDate' ? (
                                <DateTimeField {...fieldProps} name={name} mode="date" isOptional />
                            ) : (
                                <TextField {...fieldProps} name={name} multiline />
                            )}
                        </View>
                    </View>
                );
            })}
        </Card>
    );
}
