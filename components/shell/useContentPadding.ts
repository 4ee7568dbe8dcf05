import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BUTTON_CLEARANCE, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/layout';

/** Clears a notch in landscape, and centers the content on a tablet. */
export function useHorizontalPadding(): number {
    const { left, right } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    return Math.max(SCREEN_PADDING + Math.max(left, right), (width - MAX_CONTENT_WIDTH) / 2);
}

export function useContentPadding(hasFloatingButton: boolean): {
    paddingHorizontal: number;
    paddingBottom: number;
} {
    const { bottom } = useSafeAreaInsets();
    return {
        paddingHorizontal: useHorizontalPadding(),
        paddingBottom: bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SCREEN_PADDING),
    };
}
