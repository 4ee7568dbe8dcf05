import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Tour } from './preview';

const TOUR_DIRECTORY = path.join(__dirname, '../screens');

/** Each file in e2e/screens is named after its area and exports `<area>Tour`. */
export const AREAS = readdirSync(TOUR_DIRECTORY).map((fileName) => path.parse(fileName).name);

export function loadTour(area: string): Tour {
    return createRequire(__filename)(path.join(TOUR_DIRECTORY, area))[`${area}Tour`];
}
