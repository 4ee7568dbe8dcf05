import { fireEvent, screen } from '@testing-library/react-native';
import { deleteGoal } from '@/database/goals';
import { updateDeviceState } from '@/database/settings';
import { DEFAULT_CLIENT_ID, DEFAULT_GOAL_ID } from '../../fixtures/records';
import { DAY_MS, TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows, simulateFullDisk } from '../../support/database';
import { getOnlyGoal, openGoalEditor, openGoalList } from '../../support/goals';
import {
    applyExternalChange,
    enterText,
    flushUpdates,
    goBack,
    pressButton,
} from '../../support/interactions';
import { restartApp } from '../../support/renderApp';

test('a goal with only a title is saved as a draft and listed', async () => {
    const { database } = await openGoalEditor(null);
    await enterText('Title', ' Walk more ');

    await pressButton('Save goal');

    expect(getOnlyGoal(database)).toMatchObject({ title: 'Walk more', status: 'draft', targetDate: null });
    expect(screen.getByRole('button', { name: 'Walk more, No steps yet' })).toBeOnTheScreen();
});

test('a goal without a title is not saved', async () => {
    const { database } = await openGoalEditor(null);

    await pressButton('Save goal');

    expect(screen.getByText('Title is missing')).toBeOnTheScreen();
    expect(countRows(database, 'goals')).toBe(0);
});

test('a double tap on Save adds one goal', async () => {
    const { database } = await openGoalEditor(null);
    await enterText('Title', 'Walk more');
    const saveButton = screen.getByRole('button', { name: 'Save goal' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(countRows(database, 'goals')).toBe(1);
});

test('saving changes keeps createdAt and the steps', async () => {
    const createdAt = '2026-10-01T16:00:00.000Z';
    const { database } = await openGoalEditor({ createdAt }, [{}]);
    await enterText('Specific', 'Go to the Broadway DMV');

    await pressButton('Save goal');

    expect(getOnlyGoal(database)).toMatchObject({ specific: 'Go to the Broadway DMV', createdAt });
    expect(countRows(database, 'actionSteps')).toBe(1);
});

test('on a full disk the editor names the cause and keeps what was typed', async () => {
    const { database } = await openGoalEditor(null);
    await enterText('Title', 'Walk more');
    simulateFullDisk(database);

    await pressButton('Save goal');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Walk more');
});

test('Back asks before discarding typed text', async () => {
    await openGoalEditor();
    await enterText('Specific', 'Go to the Broadway DMV');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a new day updates the steps and keeps what was typed', async () => {
    const { clock } = await openGoalEditor({}, [{ dueDate: TEST_TODAY }]);
    await enterText('Title', 'Get my ID');

    await applyExternalChange(() => clock.advance(DAY_MS));

    expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Get my ID');
});

test('the delete confirmation counts the steps, with accessible controls', async () => {
    await openGoalEditor({}, [{}, {}]);

    await pressButton('Delete goal');

    expect(screen.getByText(/This deletes “Get my state ID” and its 2 steps/)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('deleting the goal returns to the list without it', async () => {
    await openGoalEditor({}, [{}]);
    await pressButton('Delete goal');

    await pressButton('Delete goal');

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
});

test('opening a goal that was deleted says that it is gone', async () => {
    const { database } = await openGoalList();
    deleteGoal(database, DEFAULT_GOAL_ID);

    await pressButton(/^Get my state ID/);

    expect(screen.getByText('This goal is gone')).toBeOnTheScreen();
});

test('in client view neither the goal nor a step can be deleted', async () => {
    const dependencies = await openGoalList({}, [{}]);
    updateDeviceState(dependencies.database, { clientViewClientId: DEFAULT_CLIENT_ID });
    await restartApp(dependencies);
    await pressButton(/^Goals/);
    await pressButton(/^Get my state ID/);

    await pressButton('Edit Order my birth certificate');

    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

test.each([
    ['empty', null, []],
    ['full', {}, [{ dueDate: TEST_YESTERDAY }, {}]],
])('the %s editor has accessible controls', async (_stateName, goal, steps) => {
    await openGoalEditor(goal, steps);

    expect(findInaccessibleControls()).toEqual([]);
});
