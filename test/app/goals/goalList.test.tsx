import { screen } from '@testing-library/react-native';
import { TEST_NOW, TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk, simulateReadFailure } from '../../support/database';
import { getOnlyGoal, listStepRows, openGoalList } from '../../support/goals';
import { applyExternalChange, goBack, pressButton, pressControl } from '../../support/interactions';

const TWO_STEPS = [{ text: 'Pick up the form' }, { text: 'Go to the DMV' }];

function listStepTexts() {
    return screen.getAllByText(/^(Pick up|Go to) the/).map((node) => node.props.children);
}

test('acceptance check 4, step progress: checking both steps reads 2 of 2 and offers to mark the goal achieved', async () => {
    await openGoalList({}, TWO_STEPS);

    await pressControl('checkbox', /^Pick up the form/);
    await pressControl('checkbox', /^Go to the DMV/);

    expect(screen.getByText('2 of 2 steps done', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark achieved' })).toBeOnTheScreen();
});

test('checking a step while another is open offers nothing', async () => {
    await openGoalList({}, TWO_STEPS);

    await pressControl('checkbox', /^Pick up the form/);

    expect(screen.getByText('1 of 2 steps done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark achieved' })).toBeNull();
});

test('Mark achieved moves the goal under Achieved', async () => {
    await openGoalList({}, [{}]);
    await pressControl('checkbox', /^Order my birth/);

    await pressButton('Mark achieved');

    expect(screen.getByRole('heading', { name: 'Achieved' })).toBeOnTheScreen();
});

test('declining the offer keeps the goal active and the step done', async () => {
    const { database } = await openGoalList({}, [{}]);
    await pressControl('checkbox', /^Order my birth/);

    await pressButton('Not yet');

    expect(getOnlyGoal(database).status).toBe('active');
    expect(screen.getByRole('checkbox', { name: /^Order my birth/ })).toBeChecked();
});

test('a step done today can be unchecked in the list', async () => {
    const { database } = await openGoalList({}, [{ done: true, doneAt: TEST_NOW }]);

    await pressControl('checkbox', 'Order my birth certificate, Done today');

    expect(listStepRows(database)).toMatchObject([{ done: 0, doneAt: null }]);
});

test('a step done today is listed after the open ones', async () => {
    await openGoalList({}, [{ ...TWO_STEPS[0], done: true, doneAt: TEST_NOW }, TWO_STEPS[1]]);

    expect(listStepTexts()).toEqual(['Go to the DMV', 'Pick up the form']);
});

test('a toggled step keeps its index', async () => {
    await openGoalList({}, TWO_STEPS);

    await pressControl('checkbox', /^Pick up the form/);

    expect(listStepTexts()).toEqual(['Pick up the form', 'Go to the DMV']);
});

test('toggled steps are sorted again on return to the list', async () => {
    await openGoalList({}, TWO_STEPS);
    await pressControl('checkbox', /^Pick up the form/);

    await pressButton('Add Goal');
    await goBack();

    expect(listStepTexts()).toEqual(['Go to the DMV', 'Pick up the form']);
});

test('a step done on an earlier day is counted but not listed', async () => {
    await openGoalList({}, [{ done: true, doneAt: '2027-01-10T20:00:00.000Z' }]);

    expect(screen.getByText('1 of 1 step done')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a goal with many open steps lists eight and counts the rest', async () => {
    await openGoalList({}, Array(40).fill({}));

    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
    expect(screen.getByRole('button', { name: 'See 32 more steps' })).toBeOnTheScreen();
});

test('a step due today is not overdue at 20:25, and is from midnight', async () => {
    const { clock } = await openGoalList({}, [{ dueDate: TEST_TODAY }]);

    await applyExternalChange(() => clock.setNow('2027-01-13T04:25:00.000Z'));
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    await applyExternalChange(() => clock.setNow('2027-01-13T08:00:00.000Z'));
    expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen();
});

test('a dropped goal shows how many of its steps are overdue', async () => {
    await openGoalList({ status: 'dropped' }, [{ dueDate: TEST_YESTERDAY }]);

    expect(
        screen.getByRole('button', { name: 'Get my state ID, 0 of 1 step done, 1 overdue' }),
    ).toBeOnTheScreen();
});

test('on a full disk a toggle is reported and the step stays open', async () => {
    const { database } = await openGoalList({}, [{}]);
    simulateFullDisk(database);

    await pressControl('checkbox', /^Order my birth/);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('the empty list explains itself with accessible controls', async () => {
    await openGoalList(null);

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('the full list has accessible controls', async () => {
    await openGoalList({}, [{ dueDate: TEST_YESTERDAY }, { done: true, doneAt: TEST_NOW }]);

    expect(findInaccessibleControls()).toEqual([]);
});

test('the offer to mark the goal achieved has accessible controls', async () => {
    await openGoalList({}, [{}]);

    await pressControl('checkbox', /^Order my birth/);

    expect(findInaccessibleControls()).toEqual([]);
});

test('a read error offers Retry with accessible controls', async () => {
    const { database } = await openGoalList();
    simulateReadFailure(database);

    await pressButton(/^Get my state ID/);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
