/** Captures the README's pictures from the running preview. Run with `npx tsx scripts/captureReadmeScreens.ts`. */
import { chromium, type Browser } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';
const CAPTURE_TIME = '2027-01-12T09:41:00Z';
const SETTLE_MS = 800;

const PICTURES = [
    { name: 'caseload', colorScheme: 'light', buttonNames: [] },
    { name: 'client-hub', colorScheme: 'light', buttonNames: [/^Marcus T\./] },
    { name: 'goals', colorScheme: 'light', buttonNames: [/^Marcus T\./, /^Goals,/] },
    { name: 'check-ins-dark', colorScheme: 'dark', buttonNames: [/^Marcus T\./, /^Check-ins,/] },
] as const;

async function capturePicture(
    browser: Browser,
    { name, colorScheme, buttonNames }: (typeof PICTURES)[number],
): Promise<void> {
    const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        colorScheme,
        locale: 'en-US',
        timezoneId: 'UTC',
    });
    await page.clock.install({ time: CAPTURE_TIME });
    await page.goto(`${PREVIEW_URL}/?dataset=sample`, { timeout: 180_000 });
    await page.getByRole('heading', { name: 'Caseload' }).waitFor();
    for (const buttonName of buttonNames) {
        await page.getByRole('button', { name: buttonName }).click();
    }
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
    await page.close();
}

async function capturePictures(): Promise<void> {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const picture of PICTURES) {
        await capturePicture(browser, picture);
    }
    await browser.close();
}

void capturePictures();
