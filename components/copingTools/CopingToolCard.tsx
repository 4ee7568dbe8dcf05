import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COPING_CATEGORY_LABELS, formatUsageCount, type CopingToolWithUsage } from '@/domain/copingTool';
import { createMultilineExcerpt, joinAccessibilityLabel, joinDetails } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CopingToolTitle } from './CopingToolTitle';

const MAX_HOW_TO_EXCERPT_LENGTH = 280;

interface CopingToolCardProps {
    tool: CopingToolWithUsage;
    onPress: () => void;
    onToggleFavorite: () => void;
}

/** A star in the card's corner or, at large text, a labeled row under its text. */
function FavoriteToggle({ tool, onToggleFavorite }: Omit<CopingToolCardProps, 'onPress'>): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <Touchable
            role="checkbox"
            label={`Favorite, ${tool.name}`}
            aria-checked={tool.favorite}
            onPress={onToggleFavorite}
            className={
                isLargeText
                    ? 'flex-row items-center gap-2 px-4 pb-4'
                    : 'absolute top-3 right-1 items-center justify-center'
            }
        >
            <Icon icon={Star} size={22} color={tool.favorite ? 'teal' : 'muted'} isFilled={tool.favorite} />
            {isLargeText && (
                <AppText
                    variant="detail"
                    weight="semibold"
                    color={tool.favorite ? 'teal' : 'muted'}
                    className="shrink"
                >
                    Favorite
                </AppText>
            )}
        </Touchable>
    );
}

export function CopingToolCard({ tool, onPress, onToggleFavorite }: CopingToolCardProps): ReactNode {
    const isLargeText = useIsLargeText();
    const detail = joinDetails([COPING_CATEGORY_LABELS[tool.category], formatUsageCount(tool.usageCount)]);
    const howToExcerpt = createMultilineExcerpt(tool.howTo, MAX_HOW_TO_EXCERPT_LENGTH);
    return (
        <Card>
            <Touchable
                label={joinAccessibilityLabel([tool.name, detail, howToExcerpt])}
                onPress={onPress}
                className="gap-2.5 p-4"
            >
                <View className={isLargeText ? undefined : 'pr-9'}>
                    <CopingToolTitle tool={tool} detail={detail} />
                </View>
                {howToExcerpt !== '' && <AppText>{howToExcerpt}</AppText>}
            </Touchable>
            <FavoriteToggle tool={tool} onToggleFavorite={onToggleFavorite} />
        </Card>
    );
}
