/** Renders the app's icons from assets/mark.svg. Run with `npx tsx scripts/renderIcons.ts`. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getChromiumLaunchOptions } from './chromium';

const HIDE_BACKGROUND = 'rect { display: none }';
const WHITE_GLYPH = `${HIDE_BACKGROUND} circle { fill: #fff }`;
// Android masks an adaptive icon down to its central 66 percent.
const ADAPTIVE_SAFE_ZONE = 'svg { scale: 0.66 }';

const ICONS = [
    { name: 'mark', size: 384, css: '' },
    { name: 'icon', size: 1024, css: 'rect { rx: 0 }' },
    { name: 'splash-icon', size: 1024, css: '' },
    { name: 'adaptive-icon', size: 1024, css: `${HIDE_BACKGROUND} ${ADAPTIVE_SAFE_ZONE}` },
    { name: 'monochrome-icon', size: 1024, css: `${WHITE_GLYPH} ${ADAPTIVE_SAFE_ZONE}` },
    { name: 'notification-icon', size: 96, css: WHITE_GLYPH },
];

async function renderIcons(): Promise<void> {
    const svg = readFileSync('assets/mark.svg', 'utf8');
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const page = await browser.newPage();
    for (const { name, size, css } of ICONS) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
