import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUIDES, type GuideId } from '@/domain/help/guides';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { GUIDE_ICONS } from './guideIcons';

export function GuideHeading({ guideId }: { guideId: GuideId }): ReactNode {
    const { title, summary } = GUIDES[guideId];
    return (
        <View className="flex-row items-center gap-3 px-1">
            {!useIsLargeText() && <IconTile {...GUIDE_ICONS[guideId]} />}
            <View className="flex-1">
                <AppText isHeading variant="title">
                    {title}
                </AppText>
                <AppText variant="detail" color="muted">
                    {summary}
                </AppText>
            </View>
        </View>
    );
}
