import { getCheckInByDate } from '@/database/checkIns';
import {
    deleteCopingTool,
    getCopingToolFormData,
    listCopingTools,
    listCopingToolsWithUsage,
} from '@/database/copingTools';
import {
    DEFAULT_CLIENT_ID,
    insertTestCheckIn,
    insertTestClient,
    insertTestCopingTool,
} from '../fixtures/records';
import { TEST_TODAY, TEST_YESTERDAY } from '../fixtures/time';
import { createTestDatabase } from '../support/database';

let database;

beforeEach(() => {
    database = createTestDatabase();
    insertTestClient(database);
    insertTestCopingTool(database, { id: 'tool', name: 'Music' });
    insertTestCopingTool(database, { id: 'tool-2', name: 'breathing' });
    insertTestCopingTool(database, { id: 'tool-3', name: 'Walk', favorite: true });
});

function getToolIds(date: string) {
    return getCheckInByDate(database, DEFAULT_CLIENT_ID, date).copingToolIds;
}

test('favorites come first, then names without regard to case', () => {
    expect(listCopingTools(database, DEFAULT_CLIENT_ID).map((tool) => tool.name)).toEqual([
        'Walk',
        'breathing',
        'Music',
    ]);
});

test('usageCount is the number of check-ins that list the whole id', () => {
    insertTestCheckIn(database, { date: TEST_YESTERDAY, copingToolIds: ['tool-2'] });
    insertTestCheckIn(database, { date: TEST_TODAY, copingToolIds: ['tool', 'tool-2'] });

    expect(listCopingToolsWithUsage(database, DEFAULT_CLIENT_ID)).toMatchObject([
        { id: 'tool-3', usageCount: 0 },
        { id: 'tool-2', usageCount: 2 },
        { id: 'tool', usageCount: 1 },
    ]);
});

test('deleting a tool removes its id, and no other, from past check-ins', () => {
    insertTestCheckIn(database, { date: TEST_YESTERDAY, copingToolIds: ['tool'] });
    insertTestCheckIn(database, { date: TEST_TODAY, copingToolIds: ['tool-3', 'tool', 'tool-2'] });

    deleteCopingTool(database, DEFAULT_CLIENT_ID, 'tool');

    expect([getToolIds(TEST_YESTERDAY), getToolIds(TEST_TODAY)]).toEqual([[], ['tool-3', 'tool-2']]);
});

test('a failed delete leaves the tool in its check-ins', () => {
    insertTestCheckIn(database, { copingToolIds: ['tool'] });
    database.execSync(
        "CREATE TRIGGER failDelete BEFORE DELETE ON copingTools BEGIN SELECT RAISE(ABORT, 'failed'); END",
    );

    expect(() => deleteCopingTool(database, DEFAULT_CLIENT_ID, 'tool')).toThrow('failed');

    expect(getToolIds(TEST_TODAY)).toEqual(['tool']);
});

test('the form data of a deleted tool is null', () => {
    deleteCopingTool(database, DEFAULT_CLIENT_ID, 'tool');

    expect(getCopingToolFormData(database, DEFAULT_CLIENT_ID, 'tool')).toBeNull();
});
