import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    insertTestActionStep,
    insertTestAppointment,
    insertTestClient,
    insertTestGoal,
    insertTestNote,
    insertTestResource,
} from '../../fixtures/records';
import { DAY_MS, HOUR_MS, TEST_TODAY, TEST_TOMORROW, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { getOnlyGoal, listStepRows } from '../../support/goals';
import { applyExternalChange, goBack, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function insertOneOfEach(database) {
    insertTestAppointment(database, { location: 'Library' });
    insertTestActionStep(database, { dueDate: TEST_YESTERDAY });
    insertTestActionStep(database, { text: 'Go to the DMV' });
    insertTestResource(database, { followUpDate: TEST_TOMORROW, nextStep: 'Bring pay stubs' });
    insertTestNote(database, { sessionDate: '2027-01-09' });
}

async function openCaseload(insertRecords = insertOneOfEach) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    insertTestGoal(dependencies.database);
    insertRecords(dependencies.database);
    await renderApp(dependencies);
    return dependencies;
}

async function openAgenda(insertRecords?) {
    const dependencies = await openCaseload(insertRecords);
    await pressButton('Agenda');
    return dependencies;
}

test('the card shows the next appointment and the counts', async () => {
    await openCaseload();

    expect(screen.getByText('Next today · 2:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('1 appointment today · 1 overdue')).toBeOnTheScreen();
});

test('the card changes when the last appointment of the day has started', async () => {
    const { clock } = await openCaseload();

    await applyExternalChange(() => clock.advance(6 * HOUR_MS));

    expect(screen.getByText('No more appointments today')).toBeOnTheScreen();
});

test('the card no longer counts a step that was checked in the agenda', async () => {
    await openAgenda();
    await pressControl('checkbox', /^Order my birth/);

    await goBack();

    expect(screen.getByText('1 appointment today · Nothing overdue')).toBeOnTheScreen();
});

test('sections with items appear in order, with their counts', async () => {
    await openAgenda();

    const titles = screen.getAllByRole('heading', { name: / · / }).map((heading) => heading.props.children);

    expect(titles).toEqual(['Today · 1', 'Overdue · 1', 'Due soon · 1', 'Draft notes · 1']);
});

test('an appointment row opens the appointment', async () => {
    await openAgenda();

    await pressButton('Marcus T., Today 2:00 PM, Weekly visit, Library, Next');

    expect(screen.getByRole('button', { name: 'Repeat next week' })).toBeOnTheScreen();
});

test.each([
    ['Order my birth certificate, Marcus T., Overdue since yesterday', 'Get my state ID'],
    ['Follow up with Harbor Housing, Marcus T., Due tomorrow', 'Bring pay stubs'],
    ['Marcus T., Jan 9, Narrative, 3 days old', 'We talked about bus passes.'],
])('the row %j opens its record', async (rowName, expectedValue) => {
    await openAgenda();

    await pressButton(rowName);

    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
});

test('Note log opens the note log', async () => {
    await openAgenda();

    await pressButton('Note log');

    expect(screen.getByRole('radio', { name: /^This week/ })).toBeOnTheScreen();
});

test('a checked step stays listed as done', async () => {
    await openAgenda();

    await pressControl('checkbox', /^Order my birth/);

    expect(screen.getByRole('checkbox', { name: /^Order my birth/ })).toBeChecked();
    expect(screen.getByText('Done today')).toBeOnTheScreen();
});

test('a second tap reopens a checked step', async () => {
    const { database } = await openAgenda();
    await pressControl('checkbox', /^Order my birth/);

    await pressControl('checkbox', /^Order my birth/);

    expect(listStepRows(database)[0]).toMatchObject({ done: 0, doneAt: null });
    expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen();
});

test('checking the last open step of a goal offers Mark achieved', async () => {
    const { database } = await openAgenda((database) =>
        insertTestActionStep(database, { dueDate: TEST_TODAY }),
    );
    await pressControl('checkbox', /^Order my birth/);

    await pressButton('Mark achieved');

    expect(getOnlyGoal(database).status).toBe('achieved');
});

test('a step due today moves to Overdue on the next day', async () => {
    const { clock } = await openAgenda((database) => insertTestActionStep(database, { dueDate: TEST_TODAY }));

    await applyExternalChange(() => clock.advance(DAY_MS));

    expect(screen.getByRole('heading', { name: 'Overdue · 1' })).toBeOnTheScreen();
});

test('rows past the limit are shown on request', async () => {
    await openAgenda((database) => {
        for (let day = 1; day <= 6; day++) {
            insertTestNote(database, { sessionDate: `2027-01-0${day}` });
        }
    });

    await pressButton('Show 1 more, Draft notes');

    expect(screen.getByRole('button', { name: /^Marcus T\., Jan 6,/ })).toBeOnTheScreen();
});

test('a filter shows its section alone', async () => {
    await openAgenda();

    await pressControl('radio', 'Overdue 1');

    expect(screen.getByRole('heading', { name: / · / })).toHaveTextContent('Overdue · 1');
});

test('a filter without items says so', async () => {
    await openAgenda((database) => insertTestNote(database));

    await pressControl('radio', 'Overdue 0');

    expect(screen.getByRole('heading', { name: 'Nothing overdue' })).toBeOnTheScreen();
});

test('the empty agenda explains itself with accessible controls', async () => {
    await openAgenda(() => {});

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the card and the full agenda have accessible controls', async () => {
    await openCaseload();
    expect(findInaccessibleControls()).toEqual([]);

    await pressButton('Agenda');
    expect(findInaccessibleControls()).toEqual([]);
});

test('a read error offers Retry with accessible controls', async () => {
    const { database } = await openCaseload();
    simulateReadFailure(database);

    await pressButton('Agenda');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
