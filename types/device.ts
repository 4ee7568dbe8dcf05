import type { HostInstance } from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
    getNow(): Date;
    /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
    getMonotonicMs(): number;
    uses24HourFormat(): boolean;
    /** Calls listener at the start of each minute. */
    subscribe(listener: () => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface AccessibilitySettings {
    isHighContrastEnabled: boolean;
    isReduceMotionEnabled: boolean;
    isScreenReaderEnabled: boolean;
}

export interface Accessibility {
    getSettings(): Promise<AccessibilitySettings>;
    /** Calls listener when any of the settings may have changed. */
    subscribe(listener: () => void): Unsubscribe;
    announce(message: string): void;
    moveFocus(view: HostInstance): void;
}

export interface SystemUi {
    /** Applies to native pickers, the keyboard and system bars. */
    setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
    setBackgroundColor(color: string): Promise<void>;
    hideSplashScreen(): void;
}

export interface Clipboard {
    setText(text: string): Promise<void>;
}

export interface ShareSheet {
    /** Resolves whether the user shares or cancels: Android does not report which. */
    shareText(text: string): Promise<void>;
}

export interface Links {
    /** Rejects when no app handles url. */
    openUrl(url: string): Promise<void>;
    openAppSettings(): Promise<void>;
}

export interface DateTimePickerProps {
    mode: 'date' | 'time';
    label: string;
    /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
    initialValue: string;
    minimumDate?: string;
    maximumDate?: string;
    onConfirm: (value: string) => void;
    onDismiss: () => void;
}
