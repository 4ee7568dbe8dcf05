/** Walks every tour in e2e/screens. Set SCREENSHOT_DIRECTORY to also save each state as a picture. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';
import { findLayoutFaults } from './support/layoutFaults';
import { expect, test } from './support/preview';
import { AREAS, loadTour } from './support/tours';

const SETTLE_MS = 300;

async function findAxeFaults(page: Page) {
    const { violations } = await new AxeBuilder({ page }).include('#root').setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

const THEME_VARIANTS = [
    { name: 'light', colorScheme: 'light', parameters: {} },
    { name: 'dark', colorScheme: 'dark', parameters: {} },
    { name: 'light-contrast', colorScheme: 'light', parameters: { contrast: 'high' } },
    { name: 'dark-contrast', colorScheme: 'dark', parameters: { contrast: 'high' } },
].map((variant) => ({ ...variant, width: 390, claim: 'no serious axe finding', findFaults: findAxeFaults }));

const SIZE_VARIANTS = ['1', '2', '3.57'].map((fontScale) => ({
    name: `narrow-${fontScale}x`,
    colorScheme: 'light',
    parameters: { fontScale },
    width: 320,
    claim: 'nothing clipped or overlapped',
    findFaults: (page: Page) => page.evaluate(findLayoutFaults),
}));

for (const area of AREAS) {
    for (const { name, colorScheme, parameters, width, claim, findFaults } of [
        ...THEME_VARIANTS,
        ...SIZE_VARIANTS,
    ]) {
        test(`${area} in ${name}: ${claim}`, async ({ page, preview }) => {
            await page.setViewportSize({ width, height: 844 });
            await page.emulateMedia({ colorScheme });
            preview.baseParameters = parameters;
            preview.inspect = async (stateName) => {
                await page.waitForTimeout(SETTLE_MS);
                if (process.env.SCREENSHOT_DIRECTORY) {
                    await page.screenshot({
                        path: path.join(process.env.SCREENSHOT_DIRECTORY, name, `${stateName}.png`),
                    });
                }
                expect.soft(await findFaults(page), stateName).toEqual([]);
            };

            await preview.open();
            await loadTour(area)(preview);
        });
    }
}
