import { indexById, type RecordSet } from '../recordSet';
import type { WrapEntry } from '../wrap';

function getSectionKey({ section, planId }: WrapEntry): string {
    return `${section}:${planId}`;
}

/** Each of fileEntries keeps the sortOrder that it has on the phone or, if new, goes to the end of its section. */
function appendEntries(phoneEntries: WrapEntry[], fileEntries: WrapEntry[]): WrapEntry[] {
    const phoneEntriesById = indexById(phoneEntries);
    const lastSortOrders = new Map<string, number>();
    for (const entry of phoneEntries) {
        const key = getSectionKey(entry);
        lastSortOrders.set(key, Math.max(entry.sortOrder, lastSortOrders.get(key) ?? entry.sortOrder));
    }
    return [...fileEntries]
        .sort((first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1))
        .map((entry) => {
            const phoneEntry = phoneEntriesById.get(entry.id);
            if (phoneEntry?.section === entry.section) {
                return { ...entry, sortOrder: phoneEntry.sortOrder };
            }
            const sortOrder = (lastSortOrders.get(getSectionKey(entry)) ?? -1) + 1;
            lastSortOrders.set(getSectionKey(entry), sortOrder);
            return { ...entry, sortOrder };
        });
}

/**
 * Returns fileRecords with each WRAP plan renamed to the id of the same client's plan on the phone, so that
 * plans and entries can then be merged by id.
 */
export function remapPlanIds(phoneRecords: RecordSet, fileRecords: RecordSet): RecordSet {
    const phonePlanIdsByClient = new Map(phoneRecords.wrapPlans.map((plan) => [plan.clientId, plan.id]));
    const renamedPlanIds = new Map<string, string>();
    const wrapPlans = fileRecords.wrapPlans.map((plan) => {
        const id = phonePlanIdsByClient.get(plan.clientId) ?? plan.id;
        if (id !== plan.id) {
            renamedPlanIds.set(plan.id, id);
        }
        return { ...plan, id };
    });
    const unchangedEntries = fileRecords.wrapEntries.filter((entry) => !renamedPlanIds.has(entry.planId));
    const movedEntries = fileRecords.wrapEntries.flatMap((entry) => {
        const planId = renamedPlanIds.get(entry.planId);
        return planId === undefined ? [] : [{ ...entry, planId }];
    });
    return {
        ...fileRecords,
        wrapPlans,
        wrapEntries: [...unchangedEntries, ...appendEntries(phoneRecords.wrapEntries, movedEntries)],
    };
}
