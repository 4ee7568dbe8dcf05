import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** The tokens of global.css that props outside className need: icons, charts and native controls. */
export const COLOR_NAMES = [
    'background',
    'surface',
    'separator',
    'field-border',
    'foreground',
    'muted',
    'accent',
    'accent-foreground',
    'agenda',
    'agenda-foreground',
    'agenda-muted',
    'danger',
    'warning',
    'success',
    'violet',
    'teal',
    'rose',
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

export interface Theme {
    colorScheme: 'light' | 'dark';
    colors: Record<ColorName, string>;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
    return useRequiredContext(ThemeContext, 'ThemeContext');
}
