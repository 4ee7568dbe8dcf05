import { parseBackup } from '@/domain/backup/parseBackup';
import { formatRejection } from '@/domain/backup/rejection';
import { RECORD_TYPES } from '@/domain/recordSet';
import { createBackupJson, parseValidBackup } from '../../fixtures/backup';

function getRejectionMessage(json) {
    const result = parseBackup(json);
    return result.status === 'rejected' ? formatRejection(result.rejection) : null;
}

function editBackup(edit) {
    const json = createBackupJson();
    edit(json);
    return json;
}

describe('accepted', () => {
    test('an absent optional field means null', () => {
        const json = editBackup((file) => delete file.clients[0].pronouns);

        expect(parseValidBackup(json).records.clients[0].pronouns).toBeNull();
    });

    test('unknown keys are ignored', () => {
        const json = editBackup((file) => {
            file.comment = 'From my old phone';
            file.clients[0].color = 'blue';
        });

        expect(parseValidBackup(json)).toEqual(parseValidBackup());
    });

    test('an instant with an offset is converted to UTC', () => {
        const json = editBackup((file) => (file.appointments[0].startsAt = '2027-03-14T09:00:00-07:00'));

        expect(parseValidBackup(json).records.appointments[0].startsAt).toBe('2027-03-14T16:00:00.000Z');
    });

    test('the fields that belong to one phone are ignored, whatever they hold', () => {
        const json = editBackup((file) => {
            Object.assign(file.appointments[0], { reminderId: 'reminder', calendarEventId: 42 });
            Object.assign(file.settings, { lockEnabled: true, lastBackupAt: 'never' });
        });

        expect(parseValidBackup(json)).toEqual(parseValidBackup());
    });

    test('length is counted in code points', () => {
        const json = editBackup((file) => (file.clients[0].displayName = '😀'.repeat(60)));

        expect(getRejectionMessage(json)).toBeNull();
    });

    test('records of different types may share an id', () => {
        const json = editBackup((file) => (file.notes[0].id = 'client-1'));

        expect(getRejectionMessage(json)).toBeNull();
    });
});

describe('rejected', () => {
    test.each([[null], [[]], ['text'], [{}], [{ format: 'other-app' }]])('%j is not a backup', (json) => {
        expect(getRejectionMessage(json)).toMatch(/^The file is not an Evenstep backup/);
    });

    test('a newer schemaVersion asks for an update, whatever else the file holds', () => {
        expect(getRejectionMessage({ format: 'evenstep-backup', schemaVersion: 2 })).toMatch(
            /Update the app/,
        );
    });

    test.each(RECORD_TYPES)('a missing %s array is named', (type) => {
        const json = editBackup((file) => delete file[type]);

        expect(getRejectionMessage(json)).toContain(`(“${type}”) is missing`);
    });

    test.each([
        ['schemaVersion', 0, '“schemaVersion” must be 1'],
        ['settings', undefined, '“settings” is missing'],
        ['settings', { appearance: 'sepia' }, '“settings.appearance” must be one of system, light, dark'],
        ['exportedAt', '9999-12-31T23:59:59-08:00', '“exportedAt” is'],
    ])('an invalid %s (%j) is named', (field, value, expectedText) => {
        expect(getRejectionMessage({ ...createBackupJson(), [field]: value })).toContain(expectedText);
    });

    test.each([
        ['mood', 6, 'must be 5 or less'],
        ['mood', 0, 'must be 1 or more'],
        ['mood', 2.5, 'must be a whole number'],
        ['mood', '4', 'must be a number'],
        ['mood', undefined, 'is missing'],
        ['sleepHours', 7.25, 'must be in steps of 0.5'],
        ['date', '2027-02-29', 'is not a real date written like 2027-01-31'],
        ['updatedAt', '2027-01-05T18:00:00', 'is not a real date and time written like 2027-01-31T17:00:00Z'],
        ['id', '', 'is empty'],
        ['id', '\ud800', 'has a character that cannot be stored'],
        ['note', 'before\0after', 'has a character that cannot be stored'],
        ['copingToolIds', [7], 'must be text'],
    ])('a check-in with %s %j is named by type, number and field', (field, value, expectedFault) => {
        const json = editBackup((file) => (file.checkIns[1][field] = value));

        expect(getRejectionMessage(json)).toBe(`In check-in number 2, “${field}” ${expectedFault}.`);
    });

    test('a text over its limit names the limit', () => {
        const json = editBackup((file) => (file.notes[0].body = 'a'.repeat(10_001)));

        expect(getRejectionMessage(json)).toBe('In note number 1, “body” is longer than 10,000 characters.');
    });

    test('a record that is not an object is named', () => {
        const json = editBackup((file) => file.goals.push(null));

        expect(getRejectionMessage(json)).toBe('In goal number 3, the record must be a set of fields.');
    });

    test('a repeated id names both records', () => {
        const json = editBackup((file) => (file.notes[1].id = 'note-1'));

        expect(getRejectionMessage(json)).toBe('The file’s note number 2 has the same id as number 1.');
    });

    test.each([
        ['notes', 'clientId', 'constructor', 'note number 1 refers to a client'],
        ['actionSteps', 'goalId', '__proto__', 'action step number 1 refers to a goal'],
        ['wrapEntries', 'planId', 'absent', 'WRAP entry number 1 refers to a WRAP plan'],
        ['checkIns', 'copingToolIds', ['absent'], 'check-in number 1 refers to a coping tool'],
    ])('%s with a %s that is not in the file', (type, field, value, expectedText) => {
        const json = editBackup((file) => (file[type][0][field] = value));

        expect(getRejectionMessage(json)).toBe(`The file’s ${expectedText} that is not in the file.`);
    });

    test.each([
        ['actionSteps', 'action step number 1 refers to a goal'],
        ['checkIns', 'check-in number 1 refers to a coping tool'],
    ])('%s that refer to another client’s record', (type, expectedText) => {
        const json = editBackup((file) => (file[type][0].clientId = 'client-2'));

        expect(getRejectionMessage(json)).toBe(`The file’s ${expectedText} that belongs to another client.`);
    });

    test('two check-ins for one client and date', () => {
        const json = editBackup((file) => (file.checkIns[1].date = file.checkIns[0].date));

        expect(getRejectionMessage(json)).toBe(
            'The file’s check-in number 2 is for the same client and date as number 1.',
        );
    });

    test('two plans for one client', () => {
        const json = editBackup((file) => file.wrapPlans.push({ ...file.wrapPlans[0], id: 'plan-2' }));

        expect(getRejectionMessage(json)).toBe(
            'The file’s WRAP plan number 2 is for the same client as number 1.',
        );
    });
});
