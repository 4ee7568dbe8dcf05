/**
 * Records the tutorial videos from the running preview into assets/tutorials.
 * Run with `npx tsx scripts/recordTutorials.ts [tutorialId...]`. See docs/developer/tutorial-videos.md.
 */
import { chromium, type Browser } from '@playwright/test';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { TUTORIAL_FRAME_SIZE, TUTORIAL_IDS, type Transcript } from '@/domain/help/tutorial';
import { getChromiumLaunchOptions } from './chromium';
import { captureSteps } from './tutorials/captureSteps';
import { encodeDescriptionTrack, encodeVideo } from './tutorials/encodeMedia';
import { SCALE_FACTOR } from './tutorials/frameLayout';
import { renderFrames, renderPoster } from './tutorials/renderFrames';
import { synthesizeSpeech } from './tutorials/speech';
import { STORYBOARDS } from './tutorials/storyboards';
import { createTimeline } from './tutorials/timeline';
import type { Storyboard } from './tutorials/types';

const OUTPUT_DIRECTORY = 'assets/tutorials';
const OUTPUT_EXTENSIONS = ['mp4', 'm4a', 'png', 'json'];

/** Writes one file per OUTPUT_EXTENSIONS, and the intermediate files, to paths that begin with pathPrefix. */
async function recordTutorial(browser: Browser, storyboard: Storyboard, pathPrefix: string): Promise<void> {
    const stepFrames = await captureSteps(browser, storyboard);
    const { steps, durationSeconds } = createTimeline(
        storyboard.steps.map((step, index) => ({
            ...step,
            frames: stepFrames[index] ?? [],
            speech: synthesizeSpeech(step.description, `${pathPrefix}-${index}.wav`),
        })),
    );

    const page = await browser.newPage({ viewport: TUTORIAL_FRAME_SIZE, deviceScaleFactor: SCALE_FACTOR });
    const frameFiles = await renderFrames(page, steps, pathPrefix);
    await renderPoster(page, steps, storyboard.posterColors, `${pathPrefix}.png`);
    await page.close();

    encodeVideo(frameFiles, steps, durationSeconds, `${pathPrefix}.mp4`);
    encodeDescriptionTrack(steps, durationSeconds, `${pathPrefix}.m4a`);
    const transcript: Transcript = {
        title: storyboard.title,
        durationSeconds,
        steps: steps.map(({ startSeconds, caption, description }) => ({
            startSeconds,
            caption,
            description,
        })),
    };
    writeFileSync(`${pathPrefix}.json`, `${JSON.stringify(transcript, null, 4)}\n`);
    console.log(`${storyboard.title}: ${steps.length} steps, ${durationSeconds} s`);
}

async function recordTutorials(requestedIds: string[]): Promise<void> {
    const tutorialIds =
        requestedIds.length > 0 ? z.enum(TUTORIAL_IDS).array().parse(requestedIds) : TUTORIAL_IDS;
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const workDirectory = mkdtempSync(join(tmpdir(), 'evenstep-tutorials-'));
    try {
        for (const tutorialId of tutorialIds) {
            await recordTutorial(browser, STORYBOARDS[tutorialId], join(workDirectory, tutorialId));
            // Copied last, so that a failed recording leaves the tutorial's previous files together.
            for (const fileName of OUTPUT_EXTENSIONS.map((extension) => `${tutorialId}.${extension}`)) {
                copyFileSync(join(workDirectory, fileName), join(OUTPUT_DIRECTORY, fileName));
            }
        }
    } finally {
        await browser.close();
        rmSync(workDirectory, { recursive: true });
    }
}

void recordTutorials(process.argv.slice(2));
