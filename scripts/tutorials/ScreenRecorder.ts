import type { Locator, Page } from '@playwright/test';
import type { Frame } from './types';

const TICK_MS = 50;
const SETTLE_TICK_COUNT = 6;
const MAX_WAIT_TICK_COUNT = 200;
const MOTION_FRAME_SECONDS = 0.04;
const TYPING_FRAME_SECONDS = 0.08;
const MAX_TYPING_FRAME_COUNT = 8;
const SCROLL_FRAME_COUNT = 8;
const TAP_MARKER_RADII = [34, 27, 22];
/** A control nearer than this to the top or bottom of its scroll view is scrolled to the middle. */
const SCROLL_MARGIN = 24;

type Role = Parameters<Page['getByRole']>[0];

/**
 * Performs user actions and collects a screenshot for each visible change. The page's clock must be paused:
 * only this class advances it, so toasts and autosaves do not depend on the machine's speed.
 */
export class ScreenRecorder {
    private frames: Frame[] = [];

    constructor(readonly page: Page) {}

    /** A string name must match whole. */
    getControl(role: Role, name: string | RegExp): Locator {
        return this.page.getByRole(role, { name, exact: true }).first();
    }

    /** Returns the frames collected since the previous call. */
    takeFrames(): Frame[] {
        return this.frames.splice(0);
    }

    /** Shows the screen as it is now. */
    async holdScreen(durationSeconds = 0.5): Promise<void> {
        await this.advanceClock(SETTLE_TICK_COUNT);
        await this.captureFrame(durationSeconds, true);
    }

    async waitForControl(locator: Locator): Promise<void> {
        for (let tickCount = 0; !(await locator.isVisible()); tickCount++) {
            if (tickCount === MAX_WAIT_TICK_COUNT) {
                throw new Error(`${locator.toString()} is not visible after ${tickCount * TICK_MS} ms`);
            }
            await this.advanceClock(1);
        }
    }

    async scrollTo(locator: Locator): Promise<void> {
        await this.waitForControl(locator);
        const scrollView = await locator.evaluateHandle((element) => {
            let ancestor = element.parentElement;
            while (ancestor && getComputedStyle(ancestor).overflowY !== 'auto') {
                ancestor = ancestor.parentElement;
            }
            return ancestor ?? document.body;
        });
        const { startTop, endTop } = await locator.evaluate(
            (element, { view, margin }) => {
                const box = element.getBoundingClientRect();
                const viewBox = view.getBoundingClientRect();
                const isInView = box.top >= viewBox.top + margin && box.bottom <= viewBox.bottom - margin;
                const offset = isInView ? 0 : (box.top + box.bottom - viewBox.top - viewBox.bottom) / 2;
                const maxTop = view.scrollHeight - view.clientHeight;
                return {
                    startTop: view.scrollTop,
                    endTop: Math.max(0, Math.min(maxTop, view.scrollTop + offset)),
                };
            },
            { view: scrollView, margin: SCROLL_MARGIN },
        );
        for (let index = 1; index <= SCROLL_FRAME_COUNT && Math.abs(endTop - startTop) >= 1; index++) {
            const easedFraction = (1 - Math.cos((Math.PI * index) / SCROLL_FRAME_COUNT)) / 2;
            const top = startTop + (endTop - startTop) * easedFraction;
            await scrollView.evaluate((view, scrollTop) => void (view.scrollTop = scrollTop), top);
            await this.captureFrame(MOTION_FRAME_SECONDS, false);
        }
    }

    async tap(locator: Locator): Promise<void> {
        await this.markTap(locator);
        await locator.click();
        await this.holdScreen(0.35);
    }

    tapButton(name: string | RegExp): Promise<void> {
        return this.tap(this.getControl('button', name));
    }

    /** Taps the named field and types text into it. */
    async enterText(label: string, text: string): Promise<void> {
        const field = this.getControl('textbox', label);
        await this.markTap(field);
        await field.focus();
        await this.typeText(text);
    }

    async moveCursorAfter(label: string, precedingText: string): Promise<void> {
        await this.getControl('textbox', label).evaluate((input: HTMLTextAreaElement, searchText) => {
            const cursorIndex = input.value.indexOf(searchText) + searchText.length;
            input.focus();
            input.setSelectionRange(cursorIndex, cursorIndex);
        }, precedingText);
        await this.holdScreen(0.35);
    }

    /** Types text at the cursor, a few characters a frame. */
    async typeText(text: string): Promise<void> {
        const chunkLength = Math.ceil(text.length / MAX_TYPING_FRAME_COUNT);
        for (let index = 0; index < text.length; index += chunkLength) {
            await this.page.keyboard.insertText(text.slice(index, index + chunkLength));
            await this.captureFrame(TYPING_FRAME_SECONDS, false);
        }
        await this.holdScreen(0.35);
    }

    /** Leaves the picker itself out of the video, because the preview's is not the phone's. */
    async pickDate(label: string, date: string): Promise<void> {
        const field = this.getControl('button', new RegExp(`, ${label}$`));
        const input = this.page.locator('.date-time-input');
        await this.markTap(field);
        await field.click();
        await this.waitForControl(input);
        await input.fill(date);
        await this.getControl('button', 'Done').click();
        await this.holdScreen();
    }

    private async markTap(locator: Locator): Promise<void> {
        await this.advanceClock(SETTLE_TICK_COUNT);
        await this.scrollTo(locator);
        const { x, y, width, height } = await locator.evaluate(
            (element) => element.getBoundingClientRect().toJSON() as DOMRect,
        );
        const screenshot = await this.page.screenshot({ animations: 'disabled' });
        TAP_MARKER_RADII.forEach((radius, index) => {
            const isLast = index === TAP_MARKER_RADII.length - 1;
            this.frames.push({
                screenshot,
                tapMarker: { x: x + width / 2, y: y + height / 2, radius },
                durationSeconds: isLast ? 0.45 : MOTION_FRAME_SECONDS,
                isStretchable: isLast,
            });
        });
    }

    private async captureFrame(durationSeconds: number, isStretchable: boolean): Promise<void> {
        await this.advanceClock(1);
        const screenshot = await this.page.screenshot({ animations: 'disabled' });
        this.frames.push({ screenshot, durationSeconds, isStretchable });
    }

    /** Each tick is its own round trip, so that React renders between the timers. */
    private async advanceClock(tickCount: number): Promise<void> {
        for (let index = 0; index < tickCount; index++) {
            await this.page.clock.runFor(TICK_MS);
        }
    }
}
