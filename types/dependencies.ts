import type { ComponentType } from 'react';
import type { Authentication, ScreenPrivacy } from './authentication';
import type { BackupFiles } from './backupFiles';
import type { Calendar } from './calendar';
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
import type { Printer } from './printer';
import type { Reminders } from './reminders';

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
    reminders: Reminders;
    calendar: Calendar;
    backupFiles: BackupFiles;
    printer: Printer;
    authentication: Authentication;
    screenPrivacy: ScreenPrivacy;
    /** Open for as long as it is mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** What screens and services receive once the database is open and migrated. */
export interface Dependencies extends DeviceDependencies {
    database: Database;
}
