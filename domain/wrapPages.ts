/** A draggable list mounts every row, so a long section shows a page of consecutive entries from any index. */
import { formatNumber } from './text';

export const WRAP_PAGE_SIZE = 20;

export interface Page {
    startIndex: number;
    /** Exclusive. */
    endIndex: number;
    entryCount: number;
}

/** Clamps requestedStartIndex so that the page is full whenever entryCount allows. */
export function getPage(requestedStartIndex: number, entryCount: number): Page {
    const startIndex = Math.max(0, Math.min(requestedStartIndex, entryCount - WRAP_PAGE_SIZE));
    return { startIndex, endIndex: Math.min(startIndex + WRAP_PAGE_SIZE, entryCount), entryCount };
}

/** The start index nearest to startIndex whose page contains entryIndex, so that a moved row stays on screen. */
export function getStartIndexContaining(startIndex: number, entryIndex: number): number {
    return Math.min(entryIndex, Math.max(startIndex, entryIndex - WRAP_PAGE_SIZE + 1));
}

/** "Entries 21 to 40 of 1,000". */
export function formatPageRange({ startIndex, endIndex, entryCount }: Page): string {
    return `Entries ${formatNumber(startIndex + 1)} to ${formatNumber(endIndex)} of ${formatNumber(entryCount)}`;
}
