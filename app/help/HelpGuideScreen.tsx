import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { GuideHeading } from '@/components/help/GuideHeading';
import { GuideSectionCard } from '@/components/help/GuideSectionCard';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { GUIDES } from '@/domain/help/guides';
import type { ScreenProps } from '@/types/routes';

export function HelpGuideScreen({ navigation, route }: ScreenProps<'HelpGuide'>): ReactNode {
    const { guideId } = route.params;
    const { sections, tutorialId } = GUIDES[guideId];
    return (
        <ScrollScreen heading={<GuideHeading guideId={guideId} />}>
            {tutorialId && (
                <AppButton
                    label="Watch the video"
                    icon={CirclePlay}
                    variant="secondary"
                    onPress={() => navigation.navigate('Tutorial', { tutorialId })}
                />
            )}
            {sections.map((section) => (
                <GuideSectionCard key={section.heading} section={section} />
            ))}
        </ScrollScreen>
    );
}
