import { createContext, useContext } from 'react';
import type { View } from 'react-native';

export type ScrollIntoView = (view: View | null) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns null outside a ScrollScreen, such as in a dialog. */
export function useScrollIntoView(): ScrollIntoView | null {
    return useContext(ScrollIntoViewContext);
}
