import { AccessibilityInfo } from 'react-native';
import type { Accessibility } from '@/types/device';

const CHANGE_EVENTS = [
    'darkerSystemColorsChanged',
    'highTextContrastChanged',
    'reduceMotionChanged',
    'screenReaderChanged',
] as const;

export const nativeAccessibility: Accessibility = {
    async getSettings() {
        // The first query is iOS's and the second Android's. Each resolves false on the other platform.
        const [hasDarkerColors, hasHighTextContrast, isReduceMotionEnabled, isScreenReaderEnabled] =
            await Promise.all([
                AccessibilityInfo.isDarkerSystemColorsEnabled(),
                AccessibilityInfo.isHighTextContrastEnabled(),
                AccessibilityInfo.isReduceMotionEnabled(),
                AccessibilityInfo.isScreenReaderEnabled(),
            ]);
        return {
            isHighContrastEnabled: hasDarkerColors || hasHighTextContrast,
            isReduceMotionEnabled,
            isScreenReaderEnabled,
        };
    },
    subscribe(listener) {
        const subscriptions = CHANGE_EVENTS.map((event) =>
            AccessibilityInfo.addEventListener(event, listener),
        );
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
