import { createContext, useContext } from 'react';
import type { AccessibilitySettings } from '@/types/device';

export const DEFAULT_ACCESSIBILITY_SETTINGS: AccessibilitySettings = {
    isHighContrastEnabled: false,
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
};

export const AccessibilitySettingsContext = createContext(DEFAULT_ACCESSIBILITY_SETTINGS);

export function useAccessibilitySettings(): AccessibilitySettings {
    return useContext(AccessibilitySettingsContext);
}
