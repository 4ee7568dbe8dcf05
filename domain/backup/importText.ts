/** What the import screen says that each mode will do. */
import { sumRecordCounts } from '../recordSet';
import { formatCount, formatList } from '../text';
import type { ImportSummary } from './importPlan';
import { formatCountsByType } from './recordNames';

export function describeMerge({ counts, addedClientNames }: ImportSummary): string[] {
    const addedCount = sumRecordCounts(counts.added);
    const updatedCount = sumRecordCounts(counts.updated);
    if (addedCount + updatedCount === 0) {
        return ['The backup has nothing newer than this phone, so nothing will change.'];
    }
    return [
        `Adds ${formatCount(addedCount, 'record')} and updates ${formatCount(updatedCount, 'record')}.`,
        addedClientNames.length > 0
            ? `Clients added: ${formatList(addedClientNames)}`
            : 'No clients will be added.',
        'Records that you deleted since this backup was made will return.',
    ];
}

/** One line for each kind of loss. Empty when the phone has nothing that the backup lacks. */
export function describeReplaceLosses({ counts, removedClientNames }: ImportSummary): string[] {
    const removedCounts = formatCountsByType(counts.removed);
    const updatedCounts = formatCountsByType(counts.updated);
    return [
        removedCounts && `Removes ${removedCounts} from this phone.`,
        updatedCounts && `Overwrites ${updatedCounts} with the backup’s version, even if it is older.`,
        removedClientNames.length > 0 ? `Clients removed: ${formatList(removedClientNames)}` : '',
    ].filter(Boolean);
}
