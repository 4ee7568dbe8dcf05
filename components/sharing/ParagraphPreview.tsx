import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HandoutParagraph } from '@/domain/handoutText';
import { AppText } from '../ui/AppText';

const HEADING_PROPS = {
    1: { variant: 'title' },
    2: { variant: 'detail', weight: 'bold', color: 'accent' },
    3: { variant: 'headline' },
} as const;

export function ParagraphPreview({ paragraph }: { paragraph: HandoutParagraph }): ReactNode {
    const { headingLevel, heading, lines } = paragraph;
    return (
        <View className="gap-1.5 px-4 py-3">
            {heading !== null && (
                <AppText isHeading {...HEADING_PROPS[headingLevel]}>
                    {heading}
                </AppText>
            )}
            {lines.map(({ prefix, text }, index) => (
                <AppText key={index} color={headingLevel === 3 ? 'foreground' : 'muted'}>
                    <AppText weight="semibold" color="muted">
                        {prefix}
                    </AppText>
                    {text}
                </AppText>
            ))}
        </View>
    );
}
