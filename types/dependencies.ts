import type { ComponentType } from 'react';
import type { Database } from './database';
import type {
    Accessibility,
    AppLifecycle,
    Clipboard,
    Clock,
    DateTimePickerProps,
    Links,
    ShareSheet,
    SystemUi,
} from './device';

/** Everything that needs a phone. index.ts passes Expo adapters, the preview stand-ins, and tests fakes. */
export interface DeviceDependencies {
    openDatabase: () => Database;
    createId: () => string;
    clock: Clock;
    appLifecycle: AppLifecycle;
    accessibility: Accessibility;
    systemUi: SystemUi;
    clipboard: Clipboard;
    shareSheet: ShareSheet;
    links: Links;
    /** Open for as long as it is mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** What screens and services receive once the database is open and migrated. */
export interface Dependencies extends DeviceDependencies {
    database: Database;
}
