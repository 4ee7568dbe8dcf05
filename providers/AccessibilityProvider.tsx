import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
    AccessibilitySettingsContext,
    DEFAULT_ACCESSIBILITY_SETTINGS,
} from '@/hooks/useAccessibilitySettings';
import { FontScaleContext } from '@/hooks/useTextScale';
import type { Accessibility, AccessibilitySettings } from '@/types/device';

interface AccessibilityProviderProps {
    accessibility: Accessibility;
    children: ReactNode;
}

/** Renders children once the system's settings are known, and follows later changes. */
export function AccessibilityProvider({ accessibility, children }: AccessibilityProviderProps): ReactNode {
    const [settings, setSettings] = useState<AccessibilitySettings | null>(null);
    const { fontScale } = useWindowDimensions();

    useEffect(() => {
        function readSettings(): void {
            accessibility.getSettings().then(setSettings, () => setSettings(DEFAULT_ACCESSIBILITY_SETTINGS));
        }
        readSettings();
        return accessibility.subscribe(readSettings);
    }, [accessibility]);

    return (
        settings && (
            <AccessibilitySettingsContext value={settings}>
                <FontScaleContext value={fontScale}>{children}</FontScaleContext>
            </AccessibilitySettingsContext>
        )
    );
}
