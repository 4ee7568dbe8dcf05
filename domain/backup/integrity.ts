/** The rules that span records: unique keys and references. */
import type { CheckIn } from '../checkIn';
import {
    indexById,
    RECORD_SCHEMAS,
    RECORD_TYPES,
    type AnyRecord,
    type RecordSet,
    type RecordType,
} from '../recordSet';
import type { BackupRejection } from './rejection';

const REFERENCE_FIELDS = [
    { field: 'clientId', referencedType: 'clients' },
    { field: 'goalId', referencedType: 'goals' },
    { field: 'planId', referencedType: 'wrapPlans' },
    { field: 'copingToolIds', referencedType: 'copingTools' },
] as const;

type ReferenceFields = Partial<Record<'clientId' | 'goalId' | 'planId', string>> & {
    id: string;
    copingToolIds?: string[];
};

/** Unique per check-in. date has a fixed length, so no two pairs give one key. */
export function getCheckInKey({ date, clientId }: CheckIn): string {
    return date + clientId;
}

function findRepeatedKey(
    cause: 'repeatedId' | 'repeatedCheckIn' | 'repeatedPlan',
    type: RecordType,
    keys: string[],
): BackupRejection | null {
    const seenKeys = new Set<string>();
    for (const [index, key] of keys.entries()) {
        if (seenKeys.has(key)) {
            return { cause, location: { type, index }, firstIndex: keys.indexOf(key) };
        }
        seenKeys.add(key);
    }
    return null;
}

function findRepeatedId(records: RecordSet): BackupRejection | null {
    for (const type of RECORD_TYPES) {
        const ids = records[type].map((record) => record.id);
        const rejection = findRepeatedKey('repeatedId', type, ids);
        if (rejection) {
            return rejection;
        }
    }
    return null;
}

function listReferencedIds(value: string | string[] | undefined): string[] {
    return typeof value === 'string' ? [value] : (value ?? []);
}

function belongToDifferentClients(first: AnyRecord, second: AnyRecord): boolean {
    return 'clientId' in first && 'clientId' in second && first.clientId !== second.clientId;
}

function findInvalidReference(
    records: RecordSet,
    { field, referencedType }: (typeof REFERENCE_FIELDS)[number],
): BackupRejection | null {
    const targetsById = indexById<AnyRecord>(records[referencedType]);
    const referencingTypes = RECORD_TYPES.filter((type) => field in RECORD_SCHEMAS[type].shape);
    for (const type of referencingTypes) {
        for (const [index, record] of records[type].entries()) {
            for (const targetId of listReferencedIds((record as ReferenceFields)[field])) {
                const target = targetsById.get(targetId);
                if (!target || belongToDifferentClients(record, target)) {
                    const cause = target ? 'otherClientReference' : 'missingReference';
                    return { cause, location: { type, index }, referencedType };
                }
            }
        }
    }
    return null;
}

export function findIntegrityViolation(records: RecordSet): BackupRejection | null {
    const planClientIds = records.wrapPlans.map((plan) => plan.clientId);
    return (
        findRepeatedId(records) ??
        REFERENCE_FIELDS.map((reference) => findInvalidReference(records, reference)).find(Boolean) ??
        findRepeatedKey('repeatedCheckIn', 'checkIns', records.checkIns.map(getCheckInKey)) ??
        findRepeatedKey('repeatedPlan', 'wrapPlans', planClientIds)
    );
}
