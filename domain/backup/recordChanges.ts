import { createRecordSet, indexById, mapRecordTypes, type AnyRecord, type RecordSet } from '../recordSet';

/** removed holds old records; the others hold new ones. */
export type RecordChanges = Record<'added' | 'updated' | 'kept' | 'removed', RecordSet>;

/** Compares two records of one type, whatever the order of their keys. */
export function areRecordsEqual(first: AnyRecord, second: AnyRecord): boolean {
    return (Object.keys(first) as (keyof AnyRecord)[]).every(
        (field) =>
            first[field] === second[field] || JSON.stringify(first[field]) === JSON.stringify(second[field]),
    );
}

function compareRecords(
    oldRecords: AnyRecord[],
    newRecords: AnyRecord[],
): Record<keyof RecordChanges, AnyRecord[]> {
    const unmatchedRecords = indexById(oldRecords);
    const added: AnyRecord[] = [];
    const updated: AnyRecord[] = [];
    const kept: AnyRecord[] = [];
    for (const record of newRecords) {
        const oldRecord = unmatchedRecords.get(record.id);
        unmatchedRecords.delete(record.id);
        if (!oldRecord) {
            added.push(record);
        } else {
            (areRecordsEqual(oldRecord, record) ? kept : updated).push(record);
        }
    }
    return { added, updated, kept, removed: [...unmatchedRecords.values()] };
}

/** Matches records by id. */
export function compareRecordSets(oldRecords: RecordSet, newRecords: RecordSet): RecordChanges {
    const changes = mapRecordTypes((type) => compareRecords(oldRecords[type], newRecords[type]));
    return {
        added: createRecordSet((type) => changes[type].added),
        updated: createRecordSet((type) => changes[type].updated),
        kept: createRecordSet((type) => changes[type].kept),
        removed: createRecordSet((type) => changes[type].removed),
    };
}
