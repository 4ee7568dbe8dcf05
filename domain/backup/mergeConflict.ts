/** The conflicts that prevent merging a valid backup, and their user messages. */
import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { checkInSchema } from '../checkIn';
import { formatFullDate } from '../dateFormat';
import { indexById, RECORD_TYPES, type AnyRecord, type RecordSet, type RecordType } from '../recordSet';
import { formatNumber } from '../text';
import { RECORD_NAMES } from './recordNames';

/** The fields that the app never changes on a stored record. */
const IDENTITY_FIELD_NAMES = { clientId: 'client', goalId: 'goal', planId: 'WRAP plan', date: 'date' };
type IdentityField = keyof typeof IDENTITY_FIELD_NAMES;
type IdentityFields = Partial<Record<IdentityField, string>> & { id: string };
const IDENTITY_FIELDS = Object.keys(IDENTITY_FIELD_NAMES) as IdentityField[];

export type MergeConflict =
    | { cause: 'differentIdentity'; type: RecordType; field: IdentityField; clientName: string }
    | { cause: 'combinedNoteTooLong'; date: string; clientName: string };

function getClientName(records: RecordSet, { clientId, planId }: IdentityFields): string {
    const ownerId = clientId ?? records.wrapPlans.find((plan) => plan.id === planId)?.clientId;
    return records.clients.find((client) => client.id === ownerId)?.displayName ?? '';
}

export function findIdentityConflict(phoneRecords: RecordSet, fileRecords: RecordSet): MergeConflict | null {
    for (const type of RECORD_TYPES) {
        const phoneRecordsById: Map<string, IdentityFields> = indexById<AnyRecord>(phoneRecords[type]);
        for (const fileRecord of fileRecords[type] as IdentityFields[]) {
            const phoneRecord = phoneRecordsById.get(fileRecord.id);
            const field =
                phoneRecord && IDENTITY_FIELDS.find((name) => phoneRecord[name] !== fileRecord[name]);
            if (field) {
                return {
                    cause: 'differentIdentity',
                    type,
                    field,
                    clientName: getClientName(phoneRecords, phoneRecord),
                };
            }
        }
    }
    return null;
}

/** Truncating the note would lose text, and storing it whole would make every later export fail. */
export function findNoteLengthConflict(mergedRecords: RecordSet): MergeConflict | null {
    const checkIn = mergedRecords.checkIns.find(
        ({ note }) => !checkInSchema.shape.note.safeParse(note).success,
    );
    return checkIn
        ? {
              cause: 'combinedNoteTooLong',
              date: checkIn.date,
              clientName: getClientName(mergedRecords, checkIn),
          }
        : null;
}

export function formatMergeConflict(conflict: MergeConflict): string {
    if (conflict.cause === 'combinedNoteTooLong') {
        return `${conflict.clientName} has a check-in for ${formatFullDate(conflict.date)} on this phone and another in the file. Together their texts are longer than ${formatNumber(MAX_MULTILINE_LENGTH)} characters. Shorten the one on this phone, then import again.`;
    }
    return `One of the ${RECORD_NAMES[conflict.type].plural} of ${conflict.clientName} has a different ${IDENTITY_FIELD_NAMES[conflict.field]} in the file than on this phone, so merging could mix up records.`;
}
