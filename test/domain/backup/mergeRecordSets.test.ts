import { createEmptyRecordSet } from '@/domain/recordSet';
import { createBackupRecords, EARLIER_INSTANT, LATER_INSTANT } from '../../fixtures/backup';
import { createMergeSides, mergeRecords } from '../../support/merge';

test('a record that is only in the file is added', () => {
    expect(mergeRecords(createEmptyRecordSet(), createBackupRecords())).toEqual(createBackupRecords());
});

test('a record that is only on the phone stays', () => {
    expect(mergeRecords(createBackupRecords(), createEmptyRecordSet())).toEqual(createBackupRecords());
});

describe.each([
    ['clients', 'displayName'],
    ['goals', 'title'],
    ['actionSteps', 'text'],
    ['wrapEntries', 'text'],
    ['checkIns', 'note'],
    ['copingTools', 'name'],
    ['resources', 'provider'],
    ['appointments', 'title'],
    ['notes', 'body'],
])('%s on both sides', (type, field) => {
    function mergeVersions(fileUpdatedAt) {
        const { phone, file } = createMergeSides();
        phone[type].at(-1)[field] = 'phone';
        file[type].at(-1)[field] = 'file';
        file[type].at(-1).updatedAt = fileUpdatedAt ?? phone[type].at(-1).updatedAt;
        return mergeRecords(phone, file)[type].at(-1)[field];
    }

    test('the file’s wins when it is later', () => expect(mergeVersions(LATER_INSTANT)).toBe('file'));
    test('the phone’s wins when it is later', () => expect(mergeVersions(EARLIER_INSTANT)).toBe('phone'));
    test('a tie keeps the phone’s', () => expect(mergeVersions(null)).toBe('phone'));
});

test('an updated appointment keeps the phone’s reminder and calendar event ids', () => {
    const { phone, file } = createMergeSides();
    Object.assign(phone.appointments[0], { reminderId: 'reminder', calendarEventId: 'event' });
    file.appointments[0].updatedAt = LATER_INSTANT;

    expect(mergeRecords(phone, file).appointments).toMatchObject([
        { updatedAt: LATER_INSTANT, reminderId: 'reminder', calendarEventId: 'event' },
    ]);
});

test('the id "__proto__" matches like any other', () => {
    const { phone, file } = createMergeSides();
    phone.resources[0].id = '__proto__';
    Object.assign(file.resources[0], { id: '__proto__', updatedAt: LATER_INSTANT });

    expect(mergeRecords(phone, file).resources).toEqual(file.resources);
});

describe('notes', () => {
    function mergeNoteVersions(phoneChanges, fileChanges = {}) {
        const { phone, file } = createMergeSides();
        phone.notes = [{ ...phone.notes[0], ...phoneChanges }];
        file.notes = [{ ...file.notes[0], ...fileChanges }];
        return { phoneNote: phone.notes[0], fileNote: file.notes[0], notes: mergeRecords(phone, file).notes };
    }
    const DRAFT = { state: 'draft', finalizedAt: null };

    test.each(['final', 'draft'])('the phone’s final note stays against a later %s', (state) => {
        const { phoneNote, notes } = mergeNoteVersions(
            {},
            { state, body: 'Edited', updatedAt: LATER_INSTANT },
        );

        expect(notes).toEqual([phoneNote]);
    });

    test('the file’s final note replaces an earlier draft', () => {
        const { fileNote, notes } = mergeNoteVersions({
            ...DRAFT,
            body: 'Rough',
            updatedAt: EARLIER_INSTANT,
        });

        expect(notes).toEqual([fileNote]);
    });

    test('the file’s final note replaces a later draft with the same content', () => {
        const { fileNote, notes } = mergeNoteVersions({ ...DRAFT, updatedAt: LATER_INSTANT });

        expect(notes).toEqual([fileNote]);
    });

    test.each([{ body: 'One more thing' }, { durationMin: 90 }])(
        'a later draft that differs by %j is kept as a new draft beside the file’s final note',
        (changes) => {
            const { phoneNote, fileNote, notes } = mergeNoteVersions({
                ...DRAFT,
                ...changes,
                updatedAt: LATER_INSTANT,
            });

            expect(notes).toEqual([fileNote, { ...phoneNote, id: 'new-id' }]);
        },
    );
});

describe('one id with a different parent or date is refused', () => {
    test.each(['goals', 'wrapPlans', 'checkIns', 'copingTools', 'resources', 'appointments', 'notes'])(
        '%s of another client',
        (type) => {
            const { phone, file } = createMergeSides();
            file[type][0].clientId = 'client-2';

            expect(() => mergeRecords(phone, file)).toThrow('of José M. has a different client in the file');
        },
    );

    test('a step of another goal', () => {
        const { phone, file } = createMergeSides();
        file.goals.push({ ...file.goals[0], id: 'goal-3' });
        file.actionSteps[0].goalId = 'goal-3';

        expect(() => mergeRecords(phone, file)).toThrow('action steps of José M. has a different goal');
    });

    test('an entry of another client’s plan', () => {
        const { phone, file } = createMergeSides();
        file.wrapPlans.push({ ...file.wrapPlans[0], id: 'plan-2', clientId: 'client-2' });
        file.wrapEntries[0].planId = 'plan-2';

        expect(() => mergeRecords(phone, file)).toThrow('WRAP entries of José M. has a different WRAP plan');
    });

    test('a check-in on another date', () => {
        const { phone, file } = createMergeSides();
        file.checkIns[0].date = '2027-01-01';

        expect(() => mergeRecords(phone, file)).toThrow('check-ins of José M. has a different date');
    });
});
