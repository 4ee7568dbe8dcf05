import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useFontScale } from '@/hooks/useTextScale';
import { useTheme, type ColorName } from '@/hooks/useTheme';

const MAX_ICON_SCALE = 1.5;

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'muted', isFilled = false }: IconProps): ReactNode {
    const { colors } = useTheme();
    const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
    return (
        <Glyph
            aria-hidden
            size={size * scale}
            color={colors[color]}
            fill={isFilled ? colors[color] : 'none'}
        />
    );
}
