import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GuideSection } from '@/domain/help/guide';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { MarkedItem } from './MarkedItem';

export function GuideSectionCard({ section }: { section: GuideSection }): ReactNode {
    const { heading, paragraphs = [], steps = [], terms = [] } = section;
    return (
        <>
            <SectionHeading title={heading} />
            <RowGroup>
                {paragraphs.map((paragraph) => (
                    <AppText key={paragraph} className="px-4 py-3">
                        {paragraph}
                    </AppText>
                ))}
                {steps.map((step, index) => (
                    <View key={step} accessible role="group" aria-label={`Step ${index + 1}. ${step}`}>
                        <MarkedItem marker={String(index + 1)} text={step} />
                    </View>
                ))}
                {terms.map(({ name, meaning }) => (
                    <View key={name} accessible role="group" aria-label={`${name}. ${meaning}`}>
                        <MarkedItem marker={name.charAt(0)} title={name} text={meaning} />
                    </View>
                ))}
            </RowGroup>
        </>
    );
}
