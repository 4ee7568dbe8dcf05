import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { TUTORIALS } from '@/components/help/tutorials';
import { TUTORIAL_IDS } from '@/domain/help/tutorial';
import { STORYBOARDS } from '@/scripts/tutorials/storyboards';

const ASSET_DIRECTORY = join(__dirname, '../../assets/tutorials');

function getWords({ title, steps }) {
    return [title, ...steps.flatMap((step) => [step.caption, step.description])];
}

test('the tutorials take less than 6 MB together', () => {
    const byteCounts = readdirSync(ASSET_DIRECTORY).map((name) => statSync(join(ASSET_DIRECTORY, name)).size);

    expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(6_000_000);
});

describe.each(TUTORIAL_IDS)('%s', (tutorialId) => {
    test('lasts 30 to 60 seconds', () => {
        expect(TUTORIALS[tutorialId].durationSeconds).toBeGreaterThanOrEqual(30);
        expect(TUTORIALS[tutorialId].durationSeconds).toBeLessThanOrEqual(60);
    });

    test('was recorded from the current words of its storyboard', () => {
        expect(getWords(TUTORIALS[tutorialId])).toEqual(getWords(STORYBOARDS[tutorialId]));
    });

    test('is H.264 with its index before its data', () => {
        const video = readFileSync(join(ASSET_DIRECTORY, `${tutorialId}.mp4`), 'latin1');

        expect(video.match(/moov|avcC|mdat/g).slice(0, 3)).toEqual(['moov', 'avcC', 'mdat']);
    });
});
