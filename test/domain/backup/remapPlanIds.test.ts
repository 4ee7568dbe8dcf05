import { EARLIER_INSTANT, LATER_INSTANT } from '../../fixtures/backup';
import { createMergeSides, mergeRecords } from '../../support/merge';

/** The file holds a second plan for the phone's client, with two triggers of its own. */
function createSidesWithTwoPlans(versionDate = LATER_INSTANT) {
    const { phone, file } = createMergeSides();
    const entry = { ...file.wrapEntries[0], planId: 'file-plan' };
    phone.wrapEntries[0].sortOrder = 7;
    file.wrapPlans = [{ ...file.wrapPlans[0], id: 'file-plan', versionDate }];
    file.wrapEntries = [
        { ...entry, id: 'file-second', sortOrder: 1 },
        { ...entry, id: 'file-first', sortOrder: 0 },
    ];
    return { phone, file };
}

function listTriggerIds({ wrapEntries }) {
    return wrapEntries
        .filter((entry) => entry.section === 'triggers' && entry.planId === 'plan-1')
        .sort((first, second) => first.sortOrder - second.sortOrder)
        .map((entry) => entry.id);
}

test('two plans for one client become the phone’s, with the later versionDate', () => {
    const { phone, file } = createSidesWithTwoPlans();

    expect(mergeRecords(phone, file).wrapPlans).toEqual([
        { ...phone.wrapPlans[0], versionDate: LATER_INSTANT },
    ]);
});

test('the phone’s versionDate stays when it is later', () => {
    const { phone, file } = createSidesWithTwoPlans(EARLIER_INSTANT);

    expect(mergeRecords(phone, file).wrapPlans).toEqual(phone.wrapPlans);
});

test('the file’s entries follow the phone’s, in their own order', () => {
    const { phone, file } = createSidesWithTwoPlans();

    expect(listTriggerIds(mergeRecords(phone, file))).toEqual(['entry-1', 'file-first', 'file-second']);
});

test('a later backup of the other plan updates its entries without moving them', () => {
    const { phone, file } = createSidesWithTwoPlans();
    const mergedRecords = mergeRecords(phone, file);
    Object.assign(file.wrapEntries[1], { text: 'Edited', updatedAt: LATER_INSTANT });

    expect(mergeRecords(mergedRecords, file).wrapEntries).toContainEqual(
        expect.objectContaining({ id: 'file-first', text: 'Edited', planId: 'plan-1', sortOrder: 8 }),
    );
});
