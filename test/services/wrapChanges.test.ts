import { getWrapContent, getWrapPlan, saveWrapEntry } from '@/database/wrap';
import {
    addWrapEntry,
    moveWrapEntry,
    removeWrapEntry,
    restoreWrapEntry,
    updateWrapEntry,
} from '@/services/wrapChanges';
import { DEFAULT_CLIENT_ID, insertTestClient, insertTestWrapEntry } from '../fixtures/records';
import { TEST_NOW } from '../fixtures/time';
import { createDependenciesWithTriggers, INITIAL_VERSION_DATE, listTriggerTexts } from '../support/wrap';

const NEW_ENTRY = { clientId: DEFAULT_CLIENT_ID, section: 'triggers', text: 'New' } as const;

function createPlan() {
    const { database, createId, entries } = createDependenciesWithTriggers(['A', 'B', 'C', 'D']);
    return { database, entries, context: { database, createId, now: TEST_NOW } };
}

test('a client’s first entry creates their plan', () => {
    const { database, context } = createPlan();
    insertTestClient(database, { id: 'other' });

    addWrapEntry(context, { ...NEW_ENTRY, clientId: 'other' });

    expect(getWrapContent(database, 'other')).toMatchObject({
        plan: { clientId: 'other', versionDate: TEST_NOW },
        entries: [{ section: 'triggers', text: 'New' }],
    });
});

test('a new entry is last in its section', () => {
    const { database, context } = createPlan();

    addWrapEntry(context, NEW_ENTRY);

    expect(listTriggerTexts(database)).toEqual(['A', 'B', 'C', 'D', 'New']);
});

test.each([
    [0, 3, ['B', 'C', 'D', 'A']],
    [3, 0, ['D', 'A', 'B', 'C']],
    [1, 2, ['A', 'C', 'B', 'D']],
])('moving index %i to %i gives %j', (index, targetIndex, expectedTexts) => {
    const { database, context, entries } = createPlan();

    moveWrapEntry(context, { entry: entries[index], targetIndex });

    expect(listTriggerTexts(database)).toEqual(expectedTexts);
});

test('a move changes only the entries that it passes', () => {
    const { database, context, entries } = createPlan();
    insertTestWrapEntry(database, { section: 'crisisPlan', sortOrder: 1, updatedAt: INITIAL_VERSION_DATE });

    moveWrapEntry(context, { entry: entries[1], targetIndex: 2 });

    const changedEntries = getWrapContent(database, DEFAULT_CLIENT_ID).entries.filter(
        (entry) => entry.updatedAt === TEST_NOW,
    );
    expect(changedEntries.map((entry) => entry.text)).toEqual(['C', 'B']);
});

test('a move orders entries that share one sortOrder', () => {
    const { database, context, entries } = createPlan();
    entries.forEach((entry) => saveWrapEntry(database, { ...entry, sortOrder: 5 }));

    moveWrapEntry(context, { entry: entries[2], targetIndex: 1 });

    expect(listTriggerTexts(database)).toEqual(['A', 'C', 'B', 'D']);
});

test('moving a removed entry does not restore it', () => {
    const { database, context, entries } = createPlan();
    removeWrapEntry(context, entries[1]);

    moveWrapEntry(context, { entry: entries[1], targetIndex: 0 });

    expect(listTriggerTexts(database)).toEqual(['A', 'C', 'D']);
});

test('a restored entry returns to its index after a new entry took its sortOrder', () => {
    const { database, context, entries } = createPlan();
    removeWrapEntry(context, entries[3]);
    addWrapEntry({ ...context, createId: () => '0' }, NEW_ENTRY);

    restoreWrapEntry(context, { entry: entries[3], targetIndex: 3 });

    expect(listTriggerTexts(database)).toEqual(['A', 'B', 'C', 'D', 'New']);
});

test.each([
    ['adding', (context) => addWrapEntry(context, NEW_ENTRY)],
    ['editing', (context, entry) => updateWrapEntry(context, { ...entry, text: 'Edited' })],
    ['moving', (context, entry) => moveWrapEntry(context, { entry, targetIndex: 1 })],
    ['removing', (context, entry) => removeWrapEntry(context, entry)],
    ['restoring', (context, entry) => restoreWrapEntry(context, { entry, targetIndex: 0 })],
])('%s an entry sets the version date', (_name, applyChange) => {
    const { database, context, entries } = createPlan();

    applyChange(context, entries[0]);

    expect(getWrapPlan(database, DEFAULT_CLIENT_ID).versionDate).toBe(TEST_NOW);
});

test('moving an entry to its own index keeps the version date', () => {
    const { database, context, entries } = createPlan();

    moveWrapEntry(context, { entry: entries[1], targetIndex: 1 });

    expect(getWrapPlan(database, DEFAULT_CLIENT_ID).versionDate).toBe(INITIAL_VERSION_DATE);
});
