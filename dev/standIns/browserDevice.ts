import type {
    Accessibility,
    AppLifecycle,
    Clipboard,
    Clock,
    Links,
    ShareSheet,
    SystemUi,
} from '@/types/device';
import { systemClock } from '@/native/clock';
import { showSystemSheet } from './systemSheet';

export const browserClock: Clock = {
    ...systemClock,
    uses24HourFormat: () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
};

/** Hiding the tab stands in for sending the app to the background. */
export const browserAppLifecycle: AppLifecycle = {
    subscribe(listener) {
        const handleChange = (): void => listener(document.hidden ? 'background' : 'active');
        document.addEventListener('visibilitychange', handleChange);
        return () => document.removeEventListener('visibilitychange', handleChange);
    },
};

export function createBrowserAccessibility(isHighContrast: boolean): Accessibility {
    const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');
    const liveRegion = Object.assign(document.createElement('div'), { id: 'announcements', role: 'status' });
    document.body.append(liveRegion);
    return {
        getSettings: () =>
            Promise.resolve({
                isHighContrastEnabled: isHighContrast,
                isReduceMotionEnabled: reducedMotionQuery.matches,
                isScreenReaderEnabled: false,
            }),
        subscribe(listener) {
            reducedMotionQuery.addEventListener('change', listener);
            return () => reducedMotionQuery.removeEventListener('change', listener);
        },
        announce: (message) => liveRegion.replaceChildren(message),
        moveFocus(view) {
            const element = view as unknown as HTMLElement;
            // Keyboard focus and screen reader focus are one in a browser, and a text input must keep it.
            if (!document.activeElement?.matches('input, textarea')) {
                element.tabIndex = Math.max(element.tabIndex, -1);
                element.focus({ preventScroll: true });
            }
        },
    };
}

export const browserSystemUi: SystemUi = {
    setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
            colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
    setBackgroundColor(color) {
        document.documentElement.style.setProperty('--frame-background', color);
        return Promise.resolve();
    },
    hideSplashScreen: () => document.body.classList.add('started'),
};

export const browserClipboard: Clipboard = { setText: (text) => navigator.clipboard.writeText(text) };

export const browserShareSheet: ShareSheet = {
    async shareText(text) {
        await showSystemSheet({ title: 'Share sheet', body: text, buttonLabels: ['Close'] });
    },
};

export const browserLinks: Links = {
    async openUrl(url) {
        await showSystemSheet({ title: 'The phone would open', body: url, buttonLabels: ['Close'] });
    },
    async openAppSettings() {
        await showSystemSheet({
            title: 'The phone would open',
            body: 'Settings for Evenstep',
            buttonLabels: ['Close'],
        });
    },
};
