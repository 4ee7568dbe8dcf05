import type { ColorName } from '@/hooks/useTheme';

/** A color that has a matching tint to sit on. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'violet' | 'teal' | 'rose' | 'muted';

// Tailwind generates only the classes that it finds spelled out in the source.
export const TINT_CLASSES: Record<Tone, string> = {
    accent: 'bg-accent-tint',
    danger: 'bg-danger-tint',
    warning: 'bg-warning-tint',
    success: 'bg-success-tint',
    violet: 'bg-violet-tint',
    teal: 'bg-teal-tint',
    rose: 'bg-rose-tint',
    muted: 'bg-surface-secondary',
};

export type TextColor = Exclude<ColorName, 'surface' | 'separator' | 'field-border'>;

export const TEXT_COLOR_CLASSES: Record<TextColor, string> = {
    foreground: 'text-foreground',
    background: 'text-background',
    muted: 'text-muted',
    accent: 'text-accent',
    'accent-foreground': 'text-accent-foreground',
    agenda: 'text-agenda',
    'agenda-foreground': 'text-agenda-foreground',
    'agenda-muted': 'text-agenda-muted',
    danger: 'text-danger',
    warning: 'text-warning',
    success: 'text-success',
    violet: 'text-violet',
    teal: 'text-teal',
    rose: 'text-rose',
};
