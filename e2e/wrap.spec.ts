import type { Locator, Page } from '@playwright/test';
import { expect, test, type Preview } from './support/preview';

const HANDLE_OFFSET = 24;
const HOLD_MS = 600;

async function openCrisisPlan(preview: Preview, parameters?: Record<string, string>) {
    await preview.open(parameters);
    await preview.openClient('Jo P.', 'WRAP');
    await preview.pressButton(/^Crisis Plan,/);
}

async function createCrisisPlan(preview: Preview, entryCount: number) {
    await openCrisisPlan(preview);
    await preview.pressButton('Add entry');
    for (let entryNumber = 1; entryNumber <= entryCount; entryNumber++) {
        await preview.enterText('New entry', `Step ${entryNumber}`);
        await preview.pressButton('Add entry');
        await expect(preview.getControl('textbox', 'New entry')).toHaveValue('');
    }
    await preview.pressButton('Done');
}

function getRows(preview: Preview) {
    return preview.getControl('button', /^Step \d+$/);
}

async function getRowTop(row: Locator) {
    return (await row.boundingBox()).y;
}

/** Presses the handle, which is to the right of row, and holds it until the drag starts. */
async function holdHandle(page: Page, row: Locator) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const position = { x: x + width + HANDLE_OFFSET, y: y + height / 2 };
    await page.mouse.move(position.x, position.y);
    await page.mouse.down();
    await page.waitForTimeout(HOLD_MS);
    return { ...position, rowHeight: height };
}

test('the order set by dragging in the scrolled screen survives a reload', async ({ page, preview }) => {
    await page.setViewportSize({ width: 390, height: 600 });
    await createCrisisPlan(preview, 3);
    await expect(preview.getControl('button', /^Wellness Toolbox,/)).not.toBeInViewport();

    const { x, y, rowHeight } = await holdHandle(page, getRows(preview).first());
    await page.mouse.move(x, y + 2.3 * rowHeight, { steps: 20 });
    await expect.poll(() => getRowTop(getRows(preview).last())).toBeLessThan(y + rowHeight);
    await page.mouse.up();

    await expect(getRows(preview)).toHaveText(['Step 2', 'Step 3', 'Step 1']);
    await openCrisisPlan(preview, {});
    await expect(getRows(preview)).toHaveText(['Step 2', 'Step 3', 'Step 1']);
});

test('dragging to the top edge scrolls the screen to the first entry', async ({ page, preview }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await createCrisisPlan(preview, 12);
    const firstRow = preview.getControl('button', 'Step 1');
    await preview.getControl('button', /^Post-Crisis Plan,/).scrollIntoViewIfNeeded();

    const { x } = await holdHandle(page, getRows(preview).last());
    await expect(firstRow).not.toBeInViewport();
    await page.mouse.move(x, 70, { steps: 20 });
    await expect(firstRow).toBeInViewport({ ratio: 1 });
    await page.waitForTimeout(HOLD_MS);
    await page.mouse.up();

    await expect(getRows(preview).first()).toHaveText('Step 12');
});

test('the order set by Move up and Move down survives a reload', async ({ preview }) => {
    await createCrisisPlan(preview, 4);

    await preview.pressButton('Step 2');
    await preview.pressButton('Move up');
    await preview.pressButton('Step 3');
    await preview.pressButton('Move down');

    await expect(getRows(preview)).toHaveText(['Step 2', 'Step 1', 'Step 4', 'Step 3']);
    await openCrisisPlan(preview, {});
    await expect(getRows(preview)).toHaveText(['Step 2', 'Step 1', 'Step 4', 'Step 3']);
});

test('a displaced row does not animate after reduced motion is turned on', async ({ page, preview }) => {
    await createCrisisPlan(preview, 2);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const displacedRow = preview.getControl('button', 'Step 2');
    const { x, y, rowHeight } = await holdHandle(page, getRows(preview).first());
    const observedTops = await displacedRow.evaluateHandle((element) => {
        const tops = new Set<number>();
        const recordTop = () => tops.add(Math.round(element.getBoundingClientRect().top));
        recordTop();
        new MutationObserver(recordTop).observe(document.body, { attributes: true, subtree: true });
        return tops;
    });

    await page.mouse.move(x, y + 1.3 * rowHeight, { steps: 10 });
    await expect.poll(() => getRowTop(displacedRow)).toBeLessThan(y);

    expect(await observedTops.evaluate((tops) => tops.size)).toBe(2);
});
