/** The changes that a user can make to a WRAP. Each one sets the plan's versionDate. */
import {
    deleteWrapEntry,
    getNextWrapSortOrder,
    getWrapPlan,
    listSectionEntries,
    saveWrapEntry,
    saveWrapPlan,
    updateWrapVersionDate,
} from '@/database/wrap';
import type { WrapEntry, WrapSection } from '@/domain/wrap';
import { getReorderedEntries } from '@/domain/wrapOrder';
import type { WriteContext } from './commitRecordChange';

interface NewWrapEntry {
    clientId: string;
    section: WrapSection;
    text: string;
}

export interface WrapEntryMove {
    entry: WrapEntry;
    /** The index within the entry's section. */
    targetIndex: number;
}

/** Appends the entry to its section. The client's first entry creates the plan. */
export function addWrapEntry(
    { database, now, createId }: WriteContext,
    { clientId, section, text }: NewWrapEntry,
): void {
    const planId = getWrapPlan(database, clientId)?.id ?? createId();
    saveWrapPlan(database, { id: planId, clientId, versionDate: now });
    const sortOrder = getNextWrapSortOrder(database, planId);
    saveWrapEntry(database, { id: createId(), planId, section, text, sortOrder, updatedAt: now });
}

export function updateWrapEntry({ database, now }: WriteContext, entry: WrapEntry): void {
    saveWrapEntry(database, { ...entry, updatedAt: now });
    updateWrapVersionDate(database, entry.planId, now);
}

export function moveWrapEntry(context: WriteContext, { entry, targetIndex }: WrapEntryMove): void {
    const sectionEntries = listSectionEntries(context.database, entry.planId, entry.section);
    for (const changedEntry of getReorderedEntries(sectionEntries, entry.id, targetIndex)) {
        updateWrapEntry(context, changedEntry);
    }
}

export function removeWrapEntry({ database, now }: WriteContext, entry: WrapEntry): void {
    deleteWrapEntry(database, entry.id);
    updateWrapVersionDate(database, entry.planId, now);
}

/** Puts a removed entry back at targetIndex, also when the section has changed since the removal. */
export function restoreWrapEntry(context: WriteContext, move: WrapEntryMove): void {
    updateWrapEntry(context, move.entry);
    moveWrapEntry(context, move);
}
