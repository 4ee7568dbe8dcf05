import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TUTORIAL_FRAME_SIZE, TUTORIAL_IDS } from '@/domain/help/tutorial';
import { formatCount, joinAccessibilityLabel } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { TutorialPoster } from './TutorialPoster';
import { TUTORIALS } from './tutorials';

/** The posters side by side, or plain rows at large text. */
export function TutorialLinks(): ReactNode {
    const navigation = useNavigation();
    const links = TUTORIAL_IDS.map((tutorialId) => ({
        ...TUTORIALS[tutorialId],
        duration: formatCount(Math.floor(TUTORIALS[tutorialId].durationSeconds), 'second'),
        onPress: () => navigation.navigate('Tutorial', { tutorialId }),
    }));

    if (useIsLargeText()) {
        return (
            <RowGroup>
                {links.map(({ title, duration, onPress }) => (
                    <ListRow key={title} title={title} details={[duration]} onPress={onPress} />
                ))}
            </RowGroup>
        );
    }
    return (
        <View className="flex-row gap-2.5">
            {links.map(({ title, duration, poster, onPress }) => (
                <Touchable
                    key={title}
                    label={joinAccessibilityLabel([title, duration])}
                    onPress={onPress}
                    className="flex-1 gap-0.5"
                >
                    <View
                        className="overflow-hidden rounded-2xl border border-outline"
                        style={{ aspectRatio: TUTORIAL_FRAME_SIZE.width / TUTORIAL_FRAME_SIZE.height }}
                    >
                        <TutorialPoster source={poster} playIconSize={16} />
                    </View>
                    <AppText variant="detail" weight="semibold" className="px-1 pt-1.5">
                        {title}
                    </AppText>
                    <AppText variant="caption" color="muted" className="px-1">
                        {duration}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
