import { readFileSync } from 'node:fs';
import { hex as getContrastRatio } from 'wcag-contrast';

const TONES = ['accent', 'danger', 'warning', 'success', 'violet', 'teal', 'rose'];
const SURFACES = ['background', 'surface', 'surface-secondary'];

/** Text token and background token, for each combination that the components draw. */
const TEXT_PAIRS = [
    ...['foreground', 'muted', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
    ...TONES.flatMap((tone) => [tone, 'foreground', 'muted'].map((text) => [text, `${tone}-tint`])),
    ['accent-foreground', 'accent'],
    ['accent-foreground', 'danger'],
    ['agenda-foreground', 'agenda'],
    ['agenda-muted', 'agenda'],
];

function readTokens(themeName) {
    const [, declarations] = readFileSync('global.css', 'utf8').match(
        new RegExp(`@variant ${themeName} {([^}]*)}`),
    );
    return Object.fromEntries(
        [...declarations.matchAll(/--([\w-]+): (#\w+);/g)].map(([, name, color]) => [name, color]),
    );
}

function findPairsBelow(themeName, pairs, minRatio) {
    const tokens = readTokens(themeName);
    return pairs.filter(([first, second]) => getContrastRatio(tokens[first], tokens[second]) < minRatio);
}

describe.each([
    ['light', 4.5],
    ['dark', 4.5],
    ['light-contrast', 7],
    ['dark-contrast', 7],
])('the %s theme', (themeName, minTextRatio) => {
    test(`text has a contrast of ${minTextRatio}:1`, () => {
        expect(findPairsBelow(themeName, TEXT_PAIRS, minTextRatio)).toEqual([]);
    });

    test('field borders have a contrast of 3:1', () => {
        const borderPairs = SURFACES.map((surface) => ['field-border', surface]);

        expect(findPairsBelow(themeName, borderPairs, 3)).toEqual([]);
    });
});
