/** A draggable list mounts every row, so a long section is shown one page at a time. */
import { formatNumber } from './text';

export const WRAP_PAGE_SIZE = 20;

export interface Page {
    startIndex: number;
    /** Exclusive. */
    endIndex: number;
    entryCount: number;
}

/** The page that contains entryIndex, or the last page when entryIndex >= entryCount. */
export function getPage(entryIndex: number, entryCount: number): Page {
    const clampedIndex = Math.max(0, Math.min(entryIndex, entryCount - 1));
    const startIndex = clampedIndex - (clampedIndex % WRAP_PAGE_SIZE);
    return { startIndex, endIndex: Math.min(startIndex + WRAP_PAGE_SIZE, entryCount), entryCount };
}

/** "Entries 21 to 40 of 1,000", or "Entry 21 of 21". */
export function formatPageRange({ startIndex, endIndex, entryCount }: Page): string {
    const range =
        endIndex - startIndex === 1
            ? `Entry ${formatNumber(endIndex)}`
            : `Entries ${formatNumber(startIndex + 1)} to ${formatNumber(endIndex)}`;
    return `${range} of ${formatNumber(entryCount)}`;
}
