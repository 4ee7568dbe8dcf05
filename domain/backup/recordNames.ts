import { SECTION_RECORD_NAMES } from '../clientSummary';
import { RECORD_TYPES, type RecordCounts, type RecordType } from '../recordSet';
import { formatCount, formatList } from '../text';

export const RECORD_NAMES: Record<RecordType, { singular: string; plural: string }> = {
    ...SECTION_RECORD_NAMES,
    clients: { singular: 'client', plural: 'clients' },
    actionSteps: { singular: 'action step', plural: 'action steps' },
    wrapPlans: { singular: 'WRAP plan', plural: 'WRAP plans' },
};

/** "3 goals". */
export function formatRecordCount(type: RecordType, count: number): string {
    return formatCount(count, RECORD_NAMES[type].singular, RECORD_NAMES[type].plural);
}

/** "2 clients and 14 notes", or "" when every count is 0. */
export function formatCountsByType(counts: RecordCounts): string {
    return formatList(
        RECORD_TYPES.filter((type) => counts[type] > 0).map((type) => formatRecordCount(type, counts[type])),
    );
}
