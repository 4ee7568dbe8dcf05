/** The browser preview's entry point: the real app, with stand-ins for everything that needs a phone. */
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import type { DeviceDependencies } from '@/types/dependencies';
import './preview.css';
import { loadPreviewDatabase } from './previewDatabase';
import { consumePreviewOptions } from './previewOptions';
import { simulatePhone } from './simulatePhone';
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

async function startPreview(): Promise<void> {
    const options = consumePreviewOptions();
    const database = await loadPreviewDatabase(options.dataset);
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
        DateTimePicker: BrowserDateTimePicker,
    };
    simulatePhone(document.getElementById('root') as HTMLElement, options.fontScale);
    registerRootComponent(() => <App dependencies={dependencies} />);
}

void startPreview();
