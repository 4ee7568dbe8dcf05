import { EARLIER_INSTANT, LATER_INSTANT } from '../../fixtures/backup';
import { createMergeSides, mergeRecords } from '../../support/merge';

/** Merges two check-ins with different ids for one client and date. */
function mergeSameDay(phoneChanges, fileChanges) {
    const { phone, file } = createMergeSides();
    file.copingTools.push({ ...file.copingTools[0], id: 'tool-2' });
    phone.checkIns = [{ ...phone.checkIns[0], id: 'phone-id', ...phoneChanges }];
    file.checkIns = [{ ...file.checkIns[0], id: 'file-id', ...fileChanges }];
    return mergeRecords(phone, file).checkIns;
}

test('they become one check-in with the phone’s id and the later scores', () => {
    const laterValues = {
        mood: 5,
        energy: 4,
        sleepQuality: 3,
        stress: 1,
        sleepHours: 8,
        updatedAt: LATER_INSTANT,
    };

    expect(mergeSameDay({}, laterValues)).toMatchObject([{ id: 'phone-id', ...laterValues }]);
});

test('the phone’s scores stay when the file’s are earlier', () => {
    expect(mergeSameDay({ mood: 2 }, { mood: 5, updatedAt: EARLIER_INSTANT })).toMatchObject([{ mood: 2 }]);
});

test('sleep hours that only the earlier one has are kept', () => {
    const checkIns = mergeSameDay({ sleepHours: 0 }, { sleepHours: null, updatedAt: LATER_INSTANT });

    expect(checkIns).toMatchObject([{ sleepHours: 0 }]);
});

test('the tools of both are kept, once each', () => {
    const checkIns = mergeSameDay({ copingToolIds: ['tool-1'] }, { copingToolIds: ['tool-2', 'tool-1'] });

    expect(checkIns).toMatchObject([{ copingToolIds: ['tool-1', 'tool-2'] }]);
});

test.each([
    ['Tired.', 'Saw my sister.', 'Tired.\n\nSaw my sister.'],
    ['Tired.', 'Tired. Saw my sister.', 'Tired. Saw my sister.'],
    ['Tired. Saw my sister.', 'Saw my sister.', 'Tired. Saw my sister.'],
    [null, 'Tired.', 'Tired.'],
    ['Tired.', null, 'Tired.'],
    [null, null, null],
])('the free texts %j and %j become %j', (phoneNote, fileNote, expectedNote) => {
    expect(mergeSameDay({ note: phoneNote }, { note: fileNote })).toMatchObject([{ note: expectedNote }]);
});

test('free texts that together reach the limit are joined', () => {
    const [checkIn] = mergeSameDay({ note: '😀'.repeat(4999) }, { note: 'b'.repeat(4999) });

    expect([...checkIn.note]).toHaveLength(10_000);
});

test('free texts that together pass the limit refuse the merge and name the check-in', () => {
    expect(() => mergeSameDay({ note: 'a'.repeat(5000) }, { note: 'b'.repeat(4999) })).toThrow(
        /^José M\. has a check-in for Jan 4, 2027 .* longer than 10,000 characters/,
    );
});
