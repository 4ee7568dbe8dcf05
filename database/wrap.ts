import { wrapEntrySchema, wrapPlanSchema, type WrapEntry, type WrapPlan } from '@/domain/wrap';
import type { Database } from '@/types/database';
import { upsertRow } from './rows';

export function getWrapPlan(database: Database, clientId: string): WrapPlan | null {
    return database.getFirstSync<WrapPlan>('SELECT * FROM wrapPlans WHERE clientId = ?', [clientId]);
}

/** The entries of all sections, by sortOrder. */
export function listWrapEntries(database: Database, clientId: string): WrapEntry[] {
    return database.getAllSync<WrapEntry>(
        `SELECT * FROM wrapEntries WHERE planId = (SELECT id FROM wrapPlans WHERE clientId = ?)
         ORDER BY sortOrder, id`,
        [clientId],
    );
}

export function saveWrapPlan(database: Database, plan: WrapPlan): void {
    upsertRow(database, 'wrapPlans', wrapPlanSchema.parse(plan));
}

export function saveWrapEntry(database: Database, entry: WrapEntry): void {
    upsertRow(database, 'wrapEntries', wrapEntrySchema.parse(entry));
}
