import {
    wrapEntrySchema,
    wrapPlanSchema,
    type WrapContent,
    type WrapEntry,
    type WrapPlan,
    type WrapSection,
} from '@/domain/wrap';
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

export function getWrapContent(database: Database, clientId: string): WrapContent {
    return { plan: getWrapPlan(database, clientId), entries: listWrapEntries(database, clientId) };
}

export function listSectionEntries(database: Database, planId: string, section: WrapSection): WrapEntry[] {
    return database.getAllSync<WrapEntry>(
        'SELECT * FROM wrapEntries WHERE planId = ? AND section = ? ORDER BY sortOrder, id',
        [planId, section],
    );
}

/** Greater than every sortOrder in the plan, so an entry that takes it is last in its section. */
export function getNextWrapSortOrder(database: Database, planId: string): number {
    const lastEntry = database.getFirstSync<Pick<WrapEntry, 'sortOrder'>>(
        'SELECT sortOrder FROM wrapEntries WHERE planId = ? ORDER BY sortOrder DESC LIMIT 1',
        [planId],
    );
    return lastEntry ? lastEntry.sortOrder + 1 : 0;
}

export function updateWrapVersionDate(database: Database, planId: string, versionDate: string): void {
    database.runSync('UPDATE wrapPlans SET versionDate = ? WHERE id = ?', [versionDate, planId]);
}

export function saveWrapPlan(database: Database, plan: WrapPlan): void {
    upsertRow(database, 'wrapPlans', wrapPlanSchema.parse(plan));
}

export function saveWrapEntry(database: Database, entry: WrapEntry): void {
    upsertRow(database, 'wrapEntries', wrapEntrySchema.parse(entry));
}

export function deleteWrapEntry(database: Database, entryId: string): void {
    database.runSync('DELETE FROM wrapEntries WHERE id = ?', [entryId]);
}
