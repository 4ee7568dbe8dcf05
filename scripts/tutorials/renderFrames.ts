import type { Page } from '@playwright/test';
import { createPosterHtml, VIDEO_FRAME_HTML } from './frameLayout';
import type { TimedStep } from './timeline';
import type { Storyboard } from './types';

export interface FrameFile {
    path: string;
    durationSeconds: number;
}

/** Draws each frame with its tap marker and caption, as a PNG file whose path begins with pathPrefix. */
export async function renderFrames(page: Page, steps: TimedStep[], pathPrefix: string): Promise<FrameFile[]> {
    await page.setContent(VIDEO_FRAME_HTML);
    const captionElement = page.locator('#caption');
    const frameFiles: FrameFile[] = [];
    for (const { caption, frames } of steps) {
        const isOverflowing = await captionElement.evaluate(async (element, text) => {
            element.textContent = text;
            await document.fonts.load('24px Figtree');
            return element.scrollHeight > element.clientHeight;
        }, caption);
        if (isOverflowing) {
            throw new Error(`Caption "${caption}" is longer than two lines`);
        }
        for (const { screenshot, tapMarker, durationSeconds } of frames) {
            const markerStyle = tapMarker
                ? `left: ${tapMarker.x}px; top: ${tapMarker.y}px; width: ${2 * tapMarker.radius}px`
                : 'display: none';
            await page.evaluate(
                ({ source, style }) => {
                    document.getElementById('marker')?.setAttribute('style', style);
                    document.images[0]?.setAttribute('src', source);
                    return document.images[0]?.decode();
                },
                { source: `data:image/png;base64,${screenshot.toString('base64')}`, style: markerStyle },
            );
            const path = `${pathPrefix}-${frameFiles.length}.png`;
            await page.screenshot({ path });
            frameFiles.push({ path, durationSeconds });
        }
    }
    return frameFiles;
}

export async function renderPoster(
    page: Page,
    steps: TimedStep[],
    colors: Storyboard['posterColors'],
    path: string,
): Promise<void> {
    const frame = steps.find((step) => step.isPoster)?.frames.at(-1);
    if (!frame) {
        throw new Error(`No step sets isPoster for ${path}`);
    }
    await page.setContent(createPosterHtml(frame.screenshot, colors));
    await page.screenshot({ path });
}
