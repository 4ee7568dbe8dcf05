import { screen } from '@testing-library/react-native';
import { getSchemaVersion } from '@/database/migrate';
import { createFakeDependencies } from '../fakes/dependencies';
import { openSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { insertTestClient } from '../fixtures/records';
import { findInaccessibleControls } from '../support/accessibility';
import { countRows } from '../support/database';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a database from a newer version is explained and left unchanged', async () => {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    dependencies.database.execSync('PRAGMA user_version = 99');

    await renderApp(dependencies);

    expect(screen.getByText('Update Evenstep')).toBeOnTheScreen();
    expect(getSchemaVersion(dependencies.database)).toBe(99);
    expect(countRows(dependencies.database, 'clients')).toBe(1);
});

test('a damaged database file is explained and not reset', async () => {
    const database = openSqlJsDatabase(new Uint8Array(4096).fill(7));
    const writeSpies = [jest.spyOn(database, 'execSync'), jest.spyOn(database, 'runSync')];

    await renderApp({ ...createFakeDependencies(), openDatabase: () => database });

    expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
    expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('when the first attempt to open the database fails', () => {
    beforeEach(async () => {
        const dependencies = createFakeDependencies();
        jest.spyOn(dependencies, 'openDatabase').mockImplementationOnce(() => {
            throw new Error('unable to open database file');
        });
        await renderApp(dependencies);
    });

    test('Try again opens the caseload', async () => {
        await pressButton('Try again');

        expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
    });

    test('every control has a role and a name', () => {
        expect(findInaccessibleControls()).toEqual([]);
    });
});

test('a render error shows the recovery screen, from which the app starts again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const dependencies = createFakeDependencies();
    dependencies.DateTimePicker = () => {
        throw new Error('DateTimePicker failed to render');
    };
    await renderApp(dependencies);
    await pressButton('Add Client');
    await pressButton(/, Intake date$/);

    await pressButton('Try again');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});
