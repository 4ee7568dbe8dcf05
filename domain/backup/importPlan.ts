import type { Client } from '../client';
import { countRecords, type RecordCounts, type RecordSet } from '../recordSet';
import { copyAppointmentDeviceIds } from './appointmentDeviceIds';
import { mergeRecordSets, type MergeRefused } from './mergeRecordSets';
import { compareRecordSets, type RecordChanges } from './recordChanges';

export type ImportMode = 'replace' | 'merge';

export interface ImportSummary {
    counts: Record<keyof RecordChanges, RecordCounts>;
    addedClientNames: string[];
    removedClientNames: string[];
}

export interface ImportPlan {
    status: 'planned';
    /** Every record that the phone holds after the import. */
    records: RecordSet;
    changes: RecordChanges;
}

function createPlan(phoneRecords: RecordSet, records: RecordSet): ImportPlan {
    return { status: 'planned', records, changes: compareRecordSets(phoneRecords, records) };
}

export function planReplace(phoneRecords: RecordSet, fileRecords: RecordSet): ImportPlan {
    return createPlan(phoneRecords, copyAppointmentDeviceIds(phoneRecords, fileRecords));
}

export function planMerge(
    phoneRecords: RecordSet,
    fileRecords: RecordSet,
    createId: () => string,
): ImportPlan | MergeRefused {
    const result = mergeRecordSets(phoneRecords, fileRecords, createId);
    return result.status === 'merged' ? createPlan(phoneRecords, result.records) : result;
}

function listNames(clients: Client[]): string[] {
    return clients.map((client) => client.displayName).sort((first, second) => first.localeCompare(second));
}

export function summarizeChanges({ added, updated, kept, removed }: RecordChanges): ImportSummary {
    return {
        counts: {
            added: countRecords(added),
            updated: countRecords(updated),
            kept: countRecords(kept),
            removed: countRecords(removed),
        },
        addedClientNames: listNames(added.clients),
        removedClientNames: listNames(removed.clients),
    };
}
