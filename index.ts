import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseSync } from 'expo-sqlite';
import { createElement } from 'react';
import { App } from '@/app/App';
import { nativeAccessibility } from '@/native/accessibility';
import { nativeAppLifecycle } from '@/native/appLifecycle';
import { nativeAuthentication } from '@/native/authentication';
import { nativeBackupFiles } from '@/native/backupFiles';
import { nativeCalendar } from '@/native/calendar';
import { systemClock } from '@/native/clock';
import { nativeLinks } from '@/native/links';
import { NativeDateTimePicker } from '@/native/NativeDateTimePicker';
import { nativePrinter } from '@/native/printer';
import { nativeReminders } from '@/native/reminders';
import { nativeScreenPrivacy } from '@/native/screenPrivacy';
import { nativeSystemUi } from '@/native/systemUi';
import { nativeClipboard, nativeShareSheet } from '@/native/textOutput';
import type { DeviceDependencies } from '@/types/dependencies';

const dependencies: DeviceDependencies = {
    openDatabase: () => openDatabaseSync('evenstep.db'),
    createId: randomUUID,
    clock: systemClock,
    appLifecycle: nativeAppLifecycle,
    accessibility: nativeAccessibility,
    systemUi: nativeSystemUi,
    clipboard: nativeClipboard,
    shareSheet: nativeShareSheet,
    links: nativeLinks,
    reminders: nativeReminders,
    calendar: nativeCalendar,
    backupFiles: nativeBackupFiles,
    printer: nativePrinter,
    authentication: nativeAuthentication,
    screenPrivacy: nativeScreenPrivacy,
    DateTimePicker: NativeDateTimePicker,
};

// The splash screen stays until the stored appearance has been applied.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
