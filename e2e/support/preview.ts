import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

/** Tuesday, 12 January 2027, 09:41 in Los Angeles. The page's clock runs on from here. */
const PREVIEW_NOW = '2027-01-12T17:41:00.000Z';

const SCROLL_STEP = 500;
const MAX_SCROLL_STEP_COUNT = 80;

/** Visits an area's screens and dialogs, starting on the sample caseload, and calls inspect on each. */
export type Tour = (preview: Preview) => Promise<void>;

/** Drives the preview as a user does, by role and name. A string name must match whole. */
export class Preview {
    /** Called by tours with a name for what is on screen. The running test decides what it checks. */
    inspect: (stateName: string) => Promise<void> = async () => {};
    /** URL parameters that every call of open keeps, such as fontScale. */
    baseParameters: Record<string, string> = {};

    constructor(readonly page: Page) {}

    /** Starts the app on its first screen. Without a dataset parameter it keeps the stored records. */
    async open(parameters: Record<string, string> = { dataset: 'sample' }) {
        await this.page.goto(`/?${new URLSearchParams({ ...this.baseParameters, ...parameters })}`, {
            timeout: 240_000,
        });
        await this.page.getByRole('heading').first().waitFor({ timeout: 120_000 });
    }

    getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Scrolls the screen from the top until a virtualized list has mounted locator, then brings it into view. */
    async scrollTo(locator: Locator) {
        await locator
            .first()
            .waitFor({ timeout: 1500 })
            .catch(() => {});
        for (let step = 0; step < MAX_SCROLL_STEP_COUNT && (await locator.count()) === 0; step++) {
            await this.page.evaluate(
                (top) =>
                    document
                        .querySelectorAll('#root div')
                        .forEach(
                            (element) =>
                                getComputedStyle(element).overflowY === 'auto' && (element.scrollTop = top),
                        ),
                step * SCROLL_STEP,
            );
            await this.page.waitForTimeout(100);
        }
        await locator.first().scrollIntoViewIfNeeded();
    }

    /** Presses the first match. */
    async pressControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
        const control = this.getControl(role, name);
        await this.scrollTo(control);
        await control.first().click();
    }

    pressButton(name: string | RegExp) {
        return this.pressControl('button', name);
    }

    enterText(label: string, text: string) {
        return this.getControl('textbox', label).fill(text);
    }

    /** value is `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(label: string, value: string) {
        await this.pressButton(new RegExp(`, ${label}$`));
        await this.page.locator('.date-time-input').fill(value);
        await this.pressButton('Done');
    }

    async pickOption(label: string, value: string) {
        await this.getControl('combobox', label).selectOption(value);
    }

    goBack() {
        return this.page
            .getByLabel(/(^Go|,) back$/)
            .filter({ visible: true })
            .last()
            .click();
    }

    /** From the caseload, opens the client's hub, then the row or button whose name begins with controlName. */
    async openClient(displayName: string, controlName?: string) {
        await this.pressButton(new RegExp(`^${displayName},`));
        if (controlName) {
            await this.pressButton(new RegExp(`^${controlName}`));
        }
    }
}

/** Provides `preview`, not yet opened. The test fails on any console error, page error or outside request. */
export const test = baseTest.extend<{ preview: Preview }>({
    preview: async ({ page, baseURL }, runTest) => {
        const faults: string[] = [];
        const allowedUrlPrefixes = [`${baseURL}/`, 'data:', 'blob:', 'about:'];
        page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
        page.on('pageerror', (error) => faults.push(error.message));
        page.on('request', (request) => {
            if (!allowedUrlPrefixes.some((prefix) => request.url().startsWith(prefix))) {
                faults.push(`Request to ${request.url()}`);
            }
        });
        // The development server's hot reloads would restart the app in the middle of a test.
        await page.routeWebSocket(/\/\/localhost[:/]/, () => {});
        await page.clock.install({ time: PREVIEW_NOW });

        await runTest(new Preview(page));

        expect(faults).toEqual([]);
    },
});

export { expect };
