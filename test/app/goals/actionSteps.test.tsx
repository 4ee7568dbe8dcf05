import { screen } from '@testing-library/react-native';
import { TEST_TOMORROW } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { countRows, simulateFullDisk } from '../../support/database';
import { getOnlyGoal, listStepRows, openGoalEditor } from '../../support/goals';
import { enterText, goBack, pickDateTime, pressButton } from '../../support/interactions';

async function startStep(text) {
    await pressButton('Add step');
    await enterText('Step', text);
}

test('a step is stored without saving the goal', async () => {
    const { database } = await openGoalEditor();
    await startStep(' Call the DMV ');
    await pickDateTime('Due date', TEST_TOMORROW);

    await pressButton('Save step');

    expect(listStepRows(database)).toMatchObject([{ text: 'Call the DMV', dueDate: TEST_TOMORROW, done: 0 }]);
    expect(screen.getByRole('checkbox', { name: 'Call the DMV, Due tomorrow' })).toBeOnTheScreen();
});

test('a second step starts with an empty form', async () => {
    await openGoalEditor();
    await startStep('Call the DMV');
    await pressButton('Save step');

    await pressButton('Add step');

    expect(screen.getByLabelText('Step')).toHaveDisplayValue('');
});

test('adding a step keeps unsaved changes to the goal', async () => {
    await openGoalEditor();
    await enterText('Title', 'Get my ID');
    await startStep('Call the DMV');

    await pressButton('Save step');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Get my ID');
});

test('on a new goal, Add step validates the form first', async () => {
    await openGoalEditor(null);

    await pressButton('Add step');

    expect(screen.getByText('Title is missing')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Step')).toBeNull();
});

test('on a new goal, Add step saves the form, so Back asks nothing', async () => {
    await openGoalEditor(null);
    await enterText('Title', 'Walk more');

    await pressButton('Add step');
    await goBack();

    expect(screen.getByRole('button', { name: 'Walk more, No steps yet' })).toBeOnTheScreen();
});

test('Save goal on a new goal stores the open step under that one goal', async () => {
    const { database } = await openGoalEditor(null);
    await enterText('Title', 'Walk more');
    await startStep('Find my shoes');

    await pressButton('Save goal');

    expect(countRows(database, 'goals')).toBe(1);
    expect(listStepRows(database)).toMatchObject([
        { text: 'Find my shoes', goalId: getOnlyGoal(database).id },
    ]);
});

test('Save goal stays in the editor while the open step is invalid', async () => {
    await openGoalEditor();
    await startStep('a'.repeat(201));

    await pressButton('Save goal');

    expect(screen.getByText('Step can be up to 200 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step')).toHaveDisplayValue('a'.repeat(201));
});

test('a blank step is refused, with accessible controls', async () => {
    await openGoalEditor();
    await startStep('  ');

    await pressButton('Save step');

    expect(screen.getByText('Step is missing')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the text and date of a step can be changed', async () => {
    const { database } = await openGoalEditor({}, [{ dueDate: TEST_TOMORROW }]);
    await pressButton('Edit Order my birth certificate');
    await enterText('Step', 'Order it online');
    await pressButton('Clear due date');

    await pressButton('Save step');

    expect(listStepRows(database)).toMatchObject([{ text: 'Order it online', dueDate: null }]);
});

test('opening another step saves the one that was being typed', async () => {
    await openGoalEditor({}, [{}]);
    await startStep('Call the DMV');

    await pressButton('Edit Order my birth certificate');

    expect(screen.getByRole('checkbox', { name: 'Call the DMV' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Order my birth certificate');
});

test('Cancel, then Discard, keeps the stored step', async () => {
    await openGoalEditor({}, [{}]);
    await pressButton('Edit Order my birth certificate');
    await enterText('Step', 'Order it online');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('checkbox', { name: 'Order my birth certificate' })).toBeOnTheScreen();
});

test('Cancel asks before discarding a typed step', async () => {
    await openGoalEditor();
    await startStep('Call the DMV');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Call the DMV');
});

test('Cancel closes an unchanged step without asking', async () => {
    await openGoalEditor({}, [{}]);
    await pressButton('Edit Order my birth certificate');

    await pressButton('Cancel');

    expect(screen.getByRole('checkbox', { name: 'Order my birth certificate' })).toBeOnTheScreen();
});

test('Back asks before discarding a typed step', async () => {
    await openGoalEditor();
    await startStep('Call the DMV');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('on a full disk the step form keeps what was typed', async () => {
    const { database } = await openGoalEditor();
    await startStep('Call the DMV');
    simulateFullDisk(database);

    await pressButton('Save step');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Call the DMV');
});

test('a step is deleted after confirmation', async () => {
    await openGoalEditor({}, [{}]);
    await pressButton('Edit Order my birth certificate');
    await pressButton('Delete step');

    await pressButton('Delete step');

    expect(screen.getByText('No steps yet')).toBeOnTheScreen();
});

test('steps past the first page are shown on request', async () => {
    await openGoalEditor({}, Array(32).fill({}));

    await pressButton('Show 2 more steps');

    expect(screen.getAllByRole('checkbox')).toHaveLength(32);
});
