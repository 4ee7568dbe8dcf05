import fc from 'fast-check';
import { getRecordSet, saveRecordSet } from '@/database/recordSet';
import { RECORD_TYPES } from '@/domain/recordSet';
import { commitImport } from '@/services/commitImport';
import { createFakeDependencies } from '../../fakes/dependencies';
import { parseValidBackup } from '../../fixtures/backup';
import { recordSetArbitrary } from '../../fixtures/recordSetArbitrary';
import { MINUTE_MS } from '../../fixtures/time';
import { exportJson, getPhoneState } from '../../support/backup';

const PARAMETERS = { seed: 20270112, numRuns: 100 };

/** Runs check on a phone that holds one generated record set, with a backup of another. */
function assertForAllPhones(check) {
    const property = fc.asyncProperty(
        recordSetArbitrary,
        recordSetArbitrary,
        async (phoneRecords, fileRecords) => {
            const dependencies = createFakeDependencies();
            saveRecordSet(dependencies.database, phoneRecords);
            try {
                await check({
                    dependencies,
                    phoneRecords,
                    backup: { ...parseValidBackup(), records: fileRecords },
                });
            } finally {
                dependencies.database.close();
            }
        },
    );
    return fc.assert(property, PARAMETERS);
}

test('a round trip changes nothing, whatever the phone held in between', () =>
    assertForAllPhones(async ({ dependencies, phoneRecords, backup }) => {
        const json = await exportJson(dependencies);
        commitImport(dependencies, backup, 'replace');

        commitImport(dependencies, parseValidBackup(json), 'replace');

        expect(getRecordSet(dependencies.database)).toEqual(phoneRecords);
    }));

test('a second merge changes nothing', () =>
    assertForAllPhones(({ dependencies, backup }) => {
        expect(commitImport(dependencies, backup, 'merge').status).toBe('committed');
        const expectedState = getPhoneState(dependencies);
        dependencies.clock.advance(MINUTE_MS);

        expect(commitImport(dependencies, backup, 'merge').status).toBe('committed');

        expect(getPhoneState(dependencies)).toEqual(expectedState);
    }));

test('a merge deletes no record', () =>
    assertForAllPhones(({ dependencies, phoneRecords, backup }) => {
        commitImport(dependencies, backup, 'merge');

        const mergedRecords = getRecordSet(dependencies.database);
        for (const type of RECORD_TYPES) {
            expect(mergedRecords[type].map(({ id }) => id)).toEqual(
                expect.arrayContaining(phoneRecords[type].map(({ id }) => id)),
            );
        }
    }));

test('merged records can be exported', () =>
    assertForAllPhones(async ({ dependencies, backup }) => {
        commitImport(dependencies, backup, 'merge');

        const { records } = parseValidBackup(await exportJson(dependencies));

        expect(records).toEqual(getRecordSet(dependencies.database));
    }));
