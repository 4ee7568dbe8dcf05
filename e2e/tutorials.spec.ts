import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { TUTORIAL_IDS, type Transcript } from '@/domain/help/tutorial';
import { expect, test, type Preview } from './support/preview';

const MAX_DRIFT_SECONDS = 0.5;

function readTranscript(tutorialId: string): Transcript {
    return JSON.parse(readFileSync(`assets/tutorials/${tutorialId}.json`, 'utf8'));
}

/** expo-audio keeps its element out of the document, so the page records the last one created. */
async function openTutorial(preview: Preview, title: string) {
    await preview.page.addInitScript(() => {
        window.Audio = new Proxy(Audio, {
            construct: (target, [source]) => (window.descriptionElement = new target(source)),
        });
    });
    await preview.open();
    await preview.pressButton('Help');
    await preview.pressButton(new RegExp(`^${title}, \\d+ seconds`));
    await preview.pressControl('switch', 'Audio descriptions');
    await preview.page.waitForFunction(() =>
        [document.querySelector('video'), window.descriptionElement].every((media) => media.readyState === 4),
    );
}

function getMediaState(page: Page) {
    return page.evaluate(() => {
        const [video, description] = [document.querySelector('video'), window.descriptionElement].map(
            (media) => ({
                isPlaying: !media.paused && !media.seeking,
                isMuted: media.muted,
                time: media.currentTime,
                duration: media.duration,
                decodedByteCount: media.webkitVideoDecodedByteCount + media.webkitAudioDecodedByteCount,
            }),
        );
        return { video, description };
    });
}

/** Waits until both players have the expected state, in step, at a time within the range. */
async function expectPlayback(page: Page, isPlaying: boolean, [minSeconds, maxSeconds]: number[]) {
    await expect(async () => {
        const { video, description } = await getMediaState(page);
        expect([video.isPlaying, description.isPlaying]).toEqual([isPlaying, isPlaying]);
        expect(video.time).toBeGreaterThanOrEqual(minSeconds);
        expect(video.time).toBeLessThanOrEqual(maxSeconds);
        expect(Math.abs(video.time - description.time)).toBeLessThan(MAX_DRIFT_SECONDS);
    }).toPass({ intervals: [100], timeout: 20_000 });
}

for (const { title, steps, durationSeconds } of TUTORIAL_IDS.map(readTranscript)) {
    test(`"${title}" plays with its description in step through pause, seek and replay`, async ({
        preview,
        page,
    }) => {
        await openTutorial(preview, title);
        await expectPlayback(page, false, [0, 0]);

        await preview.pressButton('Play');
        await expectPlayback(page, true, [1, durationSeconds]);
        const { video, description } = await getMediaState(page);
        expect([video.isMuted, description.isMuted]).toEqual([true, false]);
        expect(Math.min(video.decodedByteCount, description.decodedByteCount)).toBeGreaterThan(0);
        expect(video.duration).toBeCloseTo(durationSeconds, 0);
        expect(description.duration).toBeCloseTo(durationSeconds, 0);

        await preview.pressButton(`${steps[4].caption}. ${steps[4].description}`);
        await expectPlayback(page, true, [steps[4].startSeconds + 0.5, steps[6].startSeconds]);

        await preview.pressButton('Replay');
        await expectPlayback(page, true, [0.5, steps[2].startSeconds]);

        await preview.pressButton('Pause');
        await expectPlayback(page, false, [0.5, steps[4].startSeconds]);

        const pausedSeconds = (await getMediaState(page)).video.time;
        const { startSeconds } = steps.find((step) => step.startSeconds > pausedSeconds);
        await preview.pressButton('Forward one step');
        await expectPlayback(page, false, [startSeconds - 0.01, startSeconds + 0.01]);

        await preview.pressButton('Play');
        await expectPlayback(page, true, [startSeconds + 0.5, durationSeconds]);
    });
}

test('at its end, a video stops and returns to the start', async ({ preview, page }) => {
    const { title, steps, durationSeconds } = readTranscript('wrap-plan');
    const lastStep = steps.at(-1);
    await openTutorial(preview, title);

    await preview.pressButton(`${lastStep.caption}. ${lastStep.description}`);
    await expectPlayback(page, true, [lastStep.startSeconds, durationSeconds]);

    await expectPlayback(page, false, [0, 0]);
});

test('leaving the screen stops the description', async ({ preview, page }) => {
    await openTutorial(preview, readTranscript('wrap-plan').title);
    await preview.pressButton('Play');
    await expectPlayback(page, true, [0.5, Infinity]);

    await preview.goBack();

    await expect.poll(() => page.evaluate(() => window.descriptionElement.paused)).toBe(true);
});
