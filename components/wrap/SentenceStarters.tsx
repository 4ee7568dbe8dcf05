import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface SentenceStartersProps {
    starters: string[];
    onSelect: (starter: string) => void;
}

export function SentenceStarters({ starters, onSelect }: SentenceStartersProps): ReactNode {
    return (
        <View>
            <AppText variant="detail" color="muted">
                Start with one of these, if it helps
            </AppText>
            <View className="flex-row flex-wrap gap-x-1.5">
                {starters.map((starter) => (
                    <Touchable
                        key={starter}
                        label={`${starter}…`}
                        accessibilityHint="Adds these words to the new entry"
                        onPress={() => onSelect(starter)}
                        className="max-w-full justify-center py-1"
                    >
                        <View className="rounded-[20px] border border-outline bg-surface-secondary px-3 py-2">
                            <AppText variant="detail" weight="medium">
                                {`${starter}…`}
                            </AppText>
                        </View>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}
