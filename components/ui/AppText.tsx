import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useFontScale } from '@/hooks/useTextScale';
import { joinClassNames } from './classNames';
import { TEXT_COLOR_CLASSES, type TextColor } from './tones';

const WEIGHT_CLASSES = {
    regular: 'font-normal',
    medium: 'font-medium',
    semibold: 'font-semibold',
    bold: 'font-bold',
};

const VARIANTS = {
    display: { sizeClass: 'text-3xl', weight: 'bold' },
    title: { sizeClass: 'text-2xl', weight: 'bold' },
    headline: { sizeClass: 'text-lg', weight: 'semibold' },
    body: { sizeClass: 'text-base', weight: 'regular' },
    detail: { sizeClass: 'text-sm', weight: 'regular' },
    caption: { sizeClass: 'text-xs', weight: 'medium' },
} as const;

// From this fontScale, titles scale from the headline size, as the system's do, so that words still fit a line.
const COMPACT_TITLE_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
    variant?: keyof typeof VARIANTS;
    weight?: keyof typeof WEIGHT_CLASSES;
    color?: TextColor;
    isHeading?: boolean;
    ref?: Ref<Text>;
}

export function AppText({
    variant = 'body',
    weight,
    color = 'foreground',
    isHeading = false,
    className,
    ...textProps
}: AppTextProps): ReactNode {
    const fontScale = useFontScale();
    const isCompactTitle =
        (variant === 'display' || variant === 'title') && fontScale >= COMPACT_TITLE_FONT_SCALE;
    return (
        <Text
            role={isHeading ? 'heading' : undefined}
            className={joinClassNames(
                'min-w-0',
                VARIANTS[isCompactTitle ? 'headline' : variant].sizeClass,
                WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight],
                TEXT_COLOR_CLASSES[color],
                className,
            )}
            {...textProps}
        />
    );
}
