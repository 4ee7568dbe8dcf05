/** The browser preview's entry point: the real app, with stand-ins for everything that needs a phone. */
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import type { DeviceDependencies } from '@/types/dependencies';
import './preview.css';
import { loadPreviewDatabase } from './previewDatabase';
import { consumePreviewOptions } from './previewOptions';
import { simulatePhone } from './simulatePhone';
import { browserAuthentication, browserScreenPrivacy } from './standIns/browserAuthentication';
import { createBrowserBackupFiles } from './standIns/browserBackupFiles';
import { createBrowserCalendar } from './standIns/browserCalendar';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import {
    browserAppLifecycle,
    browserClipboard,
    browserClock,
    browserLinks,
    browserShareSheet,
    browserSystemUi,
    createBrowserAccessibility,
} from './standIns/browserDevice';
import { createBrowserPrinter } from './standIns/browserPrinter';
import { createBrowserReminders } from './standIns/browserReminders';

async function startPreview(): Promise<void> {
    const options = consumePreviewOptions();
    const database = await loadPreviewDatabase(options);
    const dependencies: DeviceDependencies = {
        openDatabase: () => database,
        createId: () => crypto.randomUUID(),
        clock: browserClock,
        appLifecycle: browserAppLifecycle,
        accessibility: createBrowserAccessibility(options.isHighContrast),
        systemUi: browserSystemUi,
        clipboard: browserClipboard,
        shareSheet: browserShareSheet,
        links: browserLinks,
        reminders: createBrowserReminders(browserClock, options.arePermissionsDenied),
        calendar: createBrowserCalendar(options.arePermissionsDenied),
        backupFiles: createBrowserBackupFiles(),
        printer: createBrowserPrinter(),
        authentication: browserAuthentication,
        screenPrivacy: browserScreenPrivacy,
        DateTimePicker: BrowserDateTimePicker,
    };
    simulatePhone(document.getElementById('root') as HTMLElement, options.fontScale);
    registerRootComponent(() => <App dependencies={dependencies} />);
}

void startPreview();
