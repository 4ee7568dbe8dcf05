import type { z } from 'zod';
import { actionStepSchema } from './actionStep';
import { appointmentSchema } from './appointment';
import { checkInSchema } from './checkIn';
import { clientSchema } from './client';
import { copingToolSchema } from './copingTool';
import { goalSchema } from './goal';
import { noteSchema } from './note';
import { resourceSchema } from './resource';
import { wrapEntrySchema, wrapPlanSchema } from './wrap';

/** Keyed by table name. A parent's type comes before its children's. */
export const RECORD_SCHEMAS = {
    clients: clientSchema,
    goals: goalSchema,
    actionSteps: actionStepSchema,
    wrapPlans: wrapPlanSchema,
    wrapEntries: wrapEntrySchema,
    checkIns: checkInSchema,
    copingTools: copingToolSchema,
    resources: resourceSchema,
    appointments: appointmentSchema,
    notes: noteSchema,
};
export type RecordType = keyof typeof RECORD_SCHEMAS;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type RecordSet = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]>[] };
export type AnyRecord = RecordSet[RecordType][number];
export type RecordCounts = Record<RecordType, number>;

export function mapRecordTypes<Value>(getValue: (type: RecordType) => Value): Record<RecordType, Value> {
    return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Record<
        RecordType,
        Value
    >;
}

/** listRecords must return records of the type that it receives. */
export function createRecordSet(listRecords: (type: RecordType) => AnyRecord[]): RecordSet {
    return mapRecordTypes(listRecords) as RecordSet;
}

export function createEmptyRecordSet(): RecordSet {
    return createRecordSet(() => []);
}

export function countRecords(records: RecordSet): RecordCounts {
    return mapRecordTypes((type) => records[type].length);
}

export function sumRecordCounts(counts: RecordCounts): number {
    return RECORD_TYPES.reduce((total, type) => total + counts[type], 0);
}

/** A Map, because an id is any string, "__proto__" included. */
export function indexById<Item extends { id: string }>(records: Item[]): Map<string, Item> {
    return new Map(records.map((record) => [record.id, record]));
}
