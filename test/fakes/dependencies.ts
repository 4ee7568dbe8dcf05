import type { AppStatus } from '@/types/device';
import { TEST_NOW } from '../fixtures/time';
import { createTestDatabase } from '../support/database';
import { createFakeAccessibility } from './accessibility';
import { createFakeAuthentication } from './authentication';
import { createFakeBackupFiles } from './backupFiles';
import { createFakeCalendar } from './calendar';
import { createFakeClock } from './clock';
import { createEmitter } from './emitter';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakePrinter } from './printer';
import { createFakeReminders } from './reminders';

/** A phone with an empty, migrated database. Pass it to renderApp, or to a service as its dependencies. */
export function createFakeDependencies(now = TEST_NOW) {
    const database = createTestDatabase();
    const clock = createFakeClock(now);
    let idCount = 0;
    return {
        database,
        openDatabase: () => database,
        createId: () => `id-${++idCount}`,
        clock,
        appLifecycle: createEmitter<AppStatus>(),
        accessibility: createFakeAccessibility(),
        systemUi: {
            setColorScheme: jest.fn(),
            setBackgroundColor: jest.fn(async () => {}),
            hideSplashScreen: jest.fn(),
        },
        clipboard: { setText: jest.fn(async (_text: string) => {}) },
        shareSheet: { shareText: jest.fn(async (_text: string) => {}) },
        links: { openUrl: jest.fn(async (_url: string) => {}), openAppSettings: jest.fn(async () => {}) },
        reminders: createFakeReminders(clock),
        calendar: createFakeCalendar(),
        backupFiles: createFakeBackupFiles(clock),
        printer: createFakePrinter(),
        authentication: createFakeAuthentication(),
        screenPrivacy: { setEnabled: jest.fn(async (_isEnabled: boolean) => {}) },
        DateTimePicker: FakeDateTimePicker,
    };
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
