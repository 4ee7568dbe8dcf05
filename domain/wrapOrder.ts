import type { WrapEntry } from './wrap';

/**
 * Moves entryId to targetIndex among sortedEntries and returns only the entries whose sortOrder changes.
 * The existing sortOrder values are reused, so entries outside the moved range keep theirs. Equal values,
 * which a merged backup can contain, are made distinct.
 */
export function getReorderedEntries(
    sortedEntries: WrapEntry[],
    entryId: string,
    targetIndex: number,
): WrapEntry[] {
    const reorderedEntries = sortedEntries.filter((entry) => entry.id !== entryId);
    reorderedEntries.splice(targetIndex, 0, ...sortedEntries.filter((entry) => entry.id === entryId));

    let sortOrder = -Infinity;
    return reorderedEntries.flatMap((entry, index) => {
        sortOrder = Math.max(sortOrder + 1, sortedEntries[index]?.sortOrder ?? 0);
        return sortOrder === entry.sortOrder ? [] : [{ ...entry, sortOrder }];
    });
}
