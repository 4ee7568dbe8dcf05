import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { joinClassNames } from './classNames';
import { Touchable } from './Touchable';

export interface OptionControlProps<Value extends string> {
    label: string;
    options: readonly Value[];
    optionLabels: Record<Value, string>;
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    optionLabels,
    value,
    onChange,
}: OptionControlProps<Value>): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className={joinClassNames(
                'rounded-[26px] border border-outline bg-surface-secondary',
                !isLargeText && 'flex-row flex-wrap',
            )}
        >
            {options.map((option) => {
                const isSelected = option === value;
                return (
                    <Touchable
                        key={option}
                        role="radio"
                        label={optionLabels[option]}
                        aria-checked={isSelected}
                        onPress={() => onChange(option)}
                        className="grow p-0.5"
                    >
                        <View
                            className={joinClassNames(
                                'grow justify-center rounded-3xl border px-0.5 py-1.5',
                                isSelected ? 'border-field-border bg-surface' : 'border-transparent',
                            )}
                        >
                            <AppText
                                weight={isSelected ? 'bold' : 'medium'}
                                color={isSelected ? 'foreground' : 'muted'}
                                className="text-center"
                            >
                                {optionLabels[option]}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
