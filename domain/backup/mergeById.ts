import { indexById } from '../recordSet';

/** A tie returns phoneRecord. */
export function selectLaterRecord<Item extends { updatedAt: string }>(
    phoneRecord: Item,
    fileRecord: Item,
): Item {
    return fileRecord.updatedAt > phoneRecord.updatedAt ? fileRecord : phoneRecord;
}

/** The records of both sides. resolveMatch returns the record to store for an id that both have. */
export function mergeById<Item extends { id: string }>(
    phoneRecords: Item[],
    fileRecords: Item[],
    resolveMatch: (phoneRecord: Item, fileRecord: Item) => Item,
): Item[] {
    const recordsById = indexById(phoneRecords);
    for (const fileRecord of fileRecords) {
        const phoneRecord = recordsById.get(fileRecord.id);
        recordsById.set(fileRecord.id, phoneRecord ? resolveMatch(phoneRecord, fileRecord) : fileRecord);
    }
    return [...recordsById.values()];
}
