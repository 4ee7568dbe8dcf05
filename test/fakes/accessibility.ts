import type { HostInstance } from 'react-native';
import { DEFAULT_ACCESSIBILITY_SETTINGS } from '@/hooks/useAccessibilitySettings';
import type { Accessibility, AccessibilitySettings } from '@/types/device';
import { createEmitter } from './emitter';

export interface FakeAccessibility extends Accessibility {
    announcements: string[];
    focusedViews: HostInstance[];
    changeSettings(changes: Partial<AccessibilitySettings>): void;
}

export function createFakeAccessibility(): FakeAccessibility {
    const changeEvents = createEmitter();
    const announcements: string[] = [];
    const focusedViews: HostInstance[] = [];
    let settings = DEFAULT_ACCESSIBILITY_SETTINGS;
    return {
        announcements,
        focusedViews,
        getSettings: () => Promise.resolve(settings),
        subscribe: changeEvents.subscribe,
        announce: (message) => void announcements.push(message),
        moveFocus: (view) => void focusedViews.push(view),
        changeSettings(changes) {
            settings = { ...settings, ...changes };
            changeEvents.emit();
        },
    };
}
