import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COPING_CATEGORIES, COPING_CATEGORY_LABELS, type CopingCategory } from '@/domain/copingTool';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Touchable } from '../ui/Touchable';

interface CategoryFilterProps {
    /** Null selects all categories. */
    value: CopingCategory | null;
    onChange: (category: CopingCategory | null) => void;
}

/** Wrapping chips, because six segments do not fit a phone's width. */
export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactNode {
    return (
        <View role="radiogroup" aria-label="Category filter" className="-mx-1 flex-row flex-wrap">
            {[null, ...COPING_CATEGORIES].map((category) => {
                const label = category === null ? 'All' : COPING_CATEGORY_LABELS[category];
                const isSelected = category === value;
                return (
                    <Touchable
                        key={label}
                        role="radio"
                        label={label}
                        aria-checked={isSelected}
                        onPress={() => onChange(category)}
                        className="max-w-full grow p-1"
                        style={{ minWidth: '33%' }}
                    >
                        <View
                            className={joinClassNames(
                                'grow justify-center rounded-3xl border px-2 py-1.5',
                                isSelected
                                    ? 'border-accent bg-accent'
                                    : 'border-outline bg-surface-secondary',
                            )}
                        >
                            <AppText
                                variant="detail"
                                weight={isSelected ? 'bold' : 'medium'}
                                color={isSelected ? 'accent-foreground' : 'muted'}
                                className="text-center"
                            >
                                {label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
