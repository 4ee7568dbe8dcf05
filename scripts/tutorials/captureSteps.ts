import type { Browser } from '@playwright/test';
import { TOAST_DURATION_MS } from '@/constants/timeouts';
import { SCALE_FACTOR, SCREEN_SIZE } from './frameLayout';
import { ScreenRecorder } from './ScreenRecorder';
import type { Frame, Storyboard } from './types';

const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';
/** Tuesday, 12 January 2027, 09:41 in Los Angeles. */
const RECORDING_TIME_MS = Date.parse('2027-01-12T17:41:00Z');
const LOAD_TIMEOUT_MS = 240_000;

/** Performs the storyboard on the sample caseload and returns the frames of each step. */
export async function captureSteps(browser: Browser, { steps }: Storyboard): Promise<Frame[][]> {
    const page = await browser.newPage({
        viewport: SCREEN_SIZE,
        deviceScaleFactor: SCALE_FACTOR,
        colorScheme: 'light',
        reducedMotion: 'reduce',
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    // A hot reload would restart the app in the middle of the recording.
    await page.routeWebSocket(/./, () => {});
    await page.clock.install({ time: RECORDING_TIME_MS - 2 * LOAD_TIMEOUT_MS });
    await page.goto(`${PREVIEW_URL}/?dataset=sample`, { timeout: LOAD_TIMEOUT_MS });
    await page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
    await page.clock.pauseAt(RECORDING_TIME_MS);
    await page.addStyleTag({ content: ':focus-visible { outline: none }' });

    const recorder = new ScreenRecorder(page);
    const stepFrames: Frame[][] = [];
    for (const step of steps) {
        try {
            await step.perform(recorder);
        } catch (error) {
            const screen = await page.locator('body').ariaSnapshot();
            throw new Error(`Step "${step.caption}" failed on this screen:\n${screen}`, { cause: error });
        }
        stepFrames.push(recorder.takeFrames());
        // Ends the step's toast and runs pending autosaves.
        await page.clock.runFor(TOAST_DURATION_MS);
    }
    await page.close();
    return stepFrames;
}
