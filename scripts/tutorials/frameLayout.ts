/** The HTML that frames a screenshot as a video frame or as a poster. */
import { readFileSync } from 'node:fs';
import { TUTORIAL_FRAME_SIZE } from '@/domain/help/tutorial';
import type { Storyboard } from './types';

export const SCALE_FACTOR = 2;
const BORDER_WIDTH = 10;
const CAPTION_HEIGHT = 84;
export const SCREEN_SIZE = {
    width: TUTORIAL_FRAME_SIZE.width - 2 * BORDER_WIDTH,
    height: TUTORIAL_FRAME_SIZE.height - BORDER_WIDTH - CAPTION_HEIGHT,
};

const FONT_PATH = require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');

export const VIDEO_FRAME_HTML = `
<style>
    @font-face { font-family: Figtree; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
    body { margin: 0; overflow: hidden; background: #12477f }
    main { position: relative; margin: ${BORDER_WIDTH}px ${BORDER_WIDTH}px 0 }
    img { display: block; width: 100%; border-radius: 18px }
    #marker {
        position: absolute; translate: -50% -50%; aspect-ratio: 1; border-radius: 50%;
        border: 4px solid #ffb02e; background: #ffb02e26; box-shadow: 0 0 0 1.5px #17202b, 0 4px 14px #17202b66;
    }
    #caption {
        display: grid; place-items: center; height: ${CAPTION_HEIGHT}px; padding: 0 18px;
        font: 24px / 29px Figtree; color: #fff; text-align: center; text-wrap: balance;
    }
</style>
<main><img><div id="marker"></div></main>
<div id="caption"></div>`;

export function createPosterHtml(screenshot: Buffer, [top, bottom]: Storyboard['posterColors']): string {
    return `
<style>
    body { height: 100vh; margin: 0; overflow: hidden; background: linear-gradient(${top}, ${bottom}) }
    img {
        position: absolute; top: 50%; left: 50%; width: 300px; translate: -50% -50%; rotate: -4deg;
        border: 8px solid #fff; border-radius: 32px; box-shadow: 0 20px 50px #0b162266;
    }
</style>
<img src="data:image/png;base64,${screenshot.toString('base64')}">`;
}
