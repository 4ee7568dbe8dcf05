import { Fragment, type ReactNode } from 'react';
import { CrisisLines } from '@/components/crisis/CrisisLines';
import { AboutApp } from '@/components/help/AboutApp';
import { GuideRow } from '@/components/help/GuideRow';
import { ReferralLines } from '@/components/help/ReferralLines';
import { TutorialLinks } from '@/components/help/TutorialLinks';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { GUIDE_GROUPS } from '@/domain/help/guides';
import type { ScreenProps } from '@/types/routes';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
    return (
        <ScrollScreen>
            <SectionHeading title="Videos" />
            <TutorialLinks />
            {GUIDE_GROUPS.map(({ heading, guideIds }) => (
                <Fragment key={heading}>
                    <SectionHeading title={heading} />
                    <RowGroup>
                        {guideIds.map((guideId) => (
                            <GuideRow
                                key={guideId}
                                guideId={guideId}
                                onPress={() => navigation.navigate('HelpGuide', { guideId })}
                            />
                        ))}
                    </RowGroup>
                </Fragment>
            ))}
            <SectionHeading title="Someone to call" />
            <CrisisLines />
            <ReferralLines />
            <AboutApp />
        </ScrollScreen>
    );
}
