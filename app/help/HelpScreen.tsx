import { Fragment, type ReactNode } from 'react';
import { CrisisLines } from '@/components/crisis/CrisisLines';
import { AboutApp } from '@/components/help/AboutApp';
import { GUIDE_ICONS } from '@/components/help/guideIcons';
import { ReferralLines } from '@/components/help/ReferralLines';
import { TutorialLinks } from '@/components/help/TutorialLinks';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { GUIDE_GROUPS, GUIDES } from '@/domain/help/guides';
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
                            <ListRow
                                key={guideId}
                                title={GUIDES[guideId].title}
                                details={[GUIDES[guideId].summary]}
                                leading={<IconTile {...GUIDE_ICONS[guideId]} />}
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
