import { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/constants/timeouts';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

/** The entering animation of dialogs and toasts, or undefined under reduced motion. */
export function useFadeAnimation(): FadeIn | undefined {
    return useAccessibilitySettings().isReduceMotionEnabled ? undefined : FADE_IN;
}
