import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = 8082;

/** Serves the preview's production build, unless PREVIEW_URL names a preview that is already running. */
export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: Math.max(2, availableParallelism() - 1),
    timeout: 300_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
        launchOptions: getChromiumLaunchOptions(),
        actionTimeout: 20_000,
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        viewport: { width: 390, height: 844 },
        permissions: ['clipboard-read', 'clipboard-write'],
    },
    webServer: process.env.PREVIEW_URL
        ? undefined
        : { command: `npx sirv dev/dist --port ${PREVIEW_PORT} --quiet`, port: PREVIEW_PORT },
});
