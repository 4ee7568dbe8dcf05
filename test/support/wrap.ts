import { listSectionEntries } from '@/database/wrap';
import type { Database } from '@/types/database';
import { createFakeDependencies } from '../fakes/dependencies';
import {
    DEFAULT_PLAN_ID,
    insertTestClient,
    insertTestWrapEntry,
    insertTestWrapPlan,
} from '../fixtures/records';
import { pressButton } from './interactions';
import { openClient } from './renderApp';

export const INITIAL_VERSION_DATE = '2027-01-08T20:00:00.000Z';

/** One client whose Triggers section holds texts. Each entry's id is its text. */
export function createDependenciesWithTriggers(texts = ['Payday', 'Arguments', 'Holidays']) {
    const dependencies = createFakeDependencies();
    const { database } = dependencies;
    insertTestClient(database);
    insertTestWrapPlan(database, { versionDate: INITIAL_VERSION_DATE });
    const entries = texts.map((text, sortOrder) =>
        insertTestWrapEntry(database, { id: text, text, sortOrder, updatedAt: INITIAL_VERSION_DATE }),
    );
    return { ...dependencies, entries };
}

export async function openTriggers(texts?: string[]) {
    const dependencies = createDependenciesWithTriggers(texts);
    await openClient(dependencies, 'WRAP');
    await pressButton(/^Triggers,/);
    return dependencies;
}

export function listTriggerTexts(database: Database) {
    return listSectionEntries(database, DEFAULT_PLAN_ID, 'triggers').map((entry) => entry.text);
}
