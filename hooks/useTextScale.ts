import { createContext, useContext } from 'react';
import { LARGE_TEXT_FONT_SCALE } from '@/constants/layout';

export const FontScaleContext = createContext(1);

export function useFontScale(): number {
    return useContext(FontScaleContext);
}

export function useIsLargeText(): boolean {
    return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
