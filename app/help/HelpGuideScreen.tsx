import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { GuideHeading } from '@/components/help/GuideHeading';
import { GuideRow } from '@/components/help/GuideRow';
import { GuideSectionCard } from '@/components/help/GuideSectionCard';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getNextGuideId, GUIDES } from '@/domain/help/guides';
import type { ScreenProps } from '@/types/routes';

export function HelpGuideScreen({ navigation, route }: ScreenProps<'HelpGuide'>): ReactNode {
    const { guideId } = route.params;
    const { sections, tutorialId } = GUIDES[guideId];
    const nextGuideId = getNextGuideId(guideId);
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
            <SectionHeading title="Read next" />
            <Card>
                <GuideRow
                    guideId={nextGuideId}
                    onPress={() => navigation.replace('HelpGuide', { guideId: nextGuideId })}
                />
            </Card>
        </ScrollScreen>
    );
}
