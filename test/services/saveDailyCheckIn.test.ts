import { saveDailyCheckIn } from '@/services/saveDailyCheckIn';
import {
    DEFAULT_CLIENT_ID,
    insertTestCheckIn,
    insertTestClient,
    insertTestCopingTool,
} from '../fixtures/records';
import { TEST_NOW, TEST_TODAY } from '../fixtures/time';
import { createTestDatabase } from '../support/database';

const VALUES = {
    clientId: DEFAULT_CLIENT_ID,
    date: TEST_TODAY,
    mood: 1,
    energy: 2,
    sleepQuality: 3,
    stress: 4,
    sleepHours: null,
    note: null,
    copingToolIds: [],
};

function createContext() {
    const database = createTestDatabase();
    insertTestClient(database);
    insertTestClient(database, { id: 'otherClient' });
    return { database, now: TEST_NOW, createId: () => 'newId' };
}

test('another client’s check-in on the same date is not changed', () => {
    const context = createContext();
    insertTestCheckIn(context.database, { clientId: 'otherClient', mood: 5 });

    saveDailyCheckIn(context, VALUES);

    expect(context.database.getAllSync('SELECT clientId, mood FROM checkIns ORDER BY mood', [])).toEqual([
        { clientId: DEFAULT_CLIENT_ID, mood: 1 },
        { clientId: 'otherClient', mood: 5 },
    ]);
});

test('only the ids of the client’s own existing tools are stored', () => {
    const context = createContext();
    insertTestCopingTool(context.database, { id: 'ownTool' });
    insertTestCopingTool(context.database, { id: 'otherTool', clientId: 'otherClient' });

    saveDailyCheckIn(context, { ...VALUES, copingToolIds: ['deletedTool', 'ownTool', 'otherTool'] });

    expect(context.database.getFirstSync('SELECT copingToolIds FROM checkIns', [])).toEqual({
        copingToolIds: '["ownTool"]',
    });
});

test('a save reads no check-in but the one for its client and date', () => {
    const context = createContext();
    const spies = [jest.spyOn(context.database, 'getFirstSync'), jest.spyOn(context.database, 'getAllSync')];

    saveDailyCheckIn(context, VALUES);

    const checkInReads = spies.flatMap((spy) => spy.mock.calls).filter(([sql]) => sql.includes('checkIns'));
    expect(checkInReads.map(([, parameters]) => parameters)).toEqual([[DEFAULT_CLIENT_ID, TEST_TODAY]]);
});
