/** The user messages that describe the effect of each import mode. */
import { sumRecordCounts, type RecordCounts } from '../recordSet';
import { formatCount, formatList } from '../text';
import type { ImportSummary } from './importPlan';
import { formatCountsByType } from './recordNames';

/** Turns `{ adds, updates }` into "adds 3 records and updates 1 record", skipping a total of 0. */
function formatTotals(countsByVerb: Record<string, RecordCounts>): string {
    return formatList(
        Object.entries(countsByVerb).flatMap(([verb, counts]) => {
            const total = sumRecordCounts(counts);
            return total > 0 ? [`${verb} ${formatCount(total, 'record')}`] : [];
        }),
    );
}

export function describeMerge({ counts, addedClientNames }: ImportSummary): string[] {
    const totals = formatTotals({ adds: counts.added, updates: counts.updated });
    if (!totals) {
        return ['The backup has nothing newer than this phone, so nothing will change.'];
    }
    return [
        `This ${totals}. Records that you deleted since this backup was made will return.`,
        addedClientNames.length > 0
            ? `Clients added: ${formatList(addedClientNames)}`
            : 'No clients will be added.',
    ];
}

/** One line for each kind of loss. Empty when the phone has nothing that the backup lacks. */
export function describeReplaceLosses({ counts, removedClientNames }: ImportSummary): string[] {
    const removedCounts = formatCountsByType(counts.removed);
    const updatedCounts = formatCountsByType(counts.updated);
    const removedNames = formatList(removedClientNames);
    return [
        removedCounts && `Removes ${removedCounts} from this phone.`,
        updatedCounts && `Overwrites ${updatedCounts} with the backup’s version, even if it is older.`,
        removedNames && `Clients removed: ${removedNames}`,
    ].filter(Boolean);
}

/** Null when replacing loses nothing. */
export function formatReplaceWarning({ counts }: ImportSummary): string | null {
    const totals = formatTotals({ removes: counts.removed, overwrites: counts.updated });
    return totals ? `This ${totals} on this phone. It cannot be undone.` : null;
}
