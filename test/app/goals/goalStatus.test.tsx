import { screen } from '@testing-library/react-native';
import { TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { getOnlyGoal, listStepRows, openGoalEditor } from '../../support/goals';
import { enterText, goBack, pickDateTime, pressButton, pressControl } from '../../support/interactions';

const INCOMPLETE_DRAFT = { status: 'draft', measurable: '' };

async function saveWithStatus(statusLabel) {
    await pressControl('radio', statusLabel);
    await pressButton('Save goal');
}

test('acceptance check 3, goal activation: without Measurable the change is blocked and the field is named', async () => {
    await openGoalEditor(INCOMPLETE_DRAFT);

    await pressControl('radio', 'Active');

    expect(screen.getByRole('radio', { name: 'Draft' })).toBeChecked();
    expect(screen.getByText('To make this goal active, fill in Measurable.')).toBeOnTheScreen();
    expect(screen.getByText('Measurable is missing')).toBeOnTheScreen();
});

test('each blocked activation is announced once', async () => {
    const { accessibility } = await openGoalEditor(INCOMPLETE_DRAFT);

    await pressControl('radio', 'Active');
    await pressControl('radio', 'Active');

    expect(accessibility.announcements).toEqual(
        Array(2).fill('To make this goal active, fill in Measurable.'),
    );
});

test('filling one missing field clears its error and keeps the others', async () => {
    await openGoalEditor({ ...INCOMPLETE_DRAFT, relevant: '' });
    await pressControl('radio', 'Active');
    await pressControl('radio', 'Active');

    await enterText('Measurable', 'I have the card');

    expect(screen.queryByText('Measurable is missing')).toBeNull();
    expect(screen.getByText('Relevant is missing')).toBeOnTheScreen();
});

test('a goal becomes active after its missing field is filled', async () => {
    const { database } = await openGoalEditor({ status: 'draft', targetDate: null });
    await pressControl('radio', 'Active');
    await pickDateTime('Time-bound target date', '2027-03-01');

    await saveWithStatus('Active');

    expect(getOnlyGoal(database)).toMatchObject({ status: 'active', targetDate: '2027-03-01' });
});

test('a draft with a past target date cannot become active', async () => {
    await openGoalEditor({ status: 'draft', targetDate: TEST_YESTERDAY });

    await pressControl('radio', 'Active');

    expect(screen.getByText('Time-bound target date must be today or later')).toBeOnTheScreen();
});

test('an active goal past its target date stays editable', async () => {
    const { database } = await openGoalEditor({ targetDate: TEST_YESTERDAY });
    await enterText('Title', 'Get my ID');

    await pressButton('Save goal');

    expect(getOnlyGoal(database)).toMatchObject({ title: 'Get my ID', status: 'active' });
});

test('an active goal is not saved with a blank SMART field', async () => {
    const { database } = await openGoalEditor();
    await enterText('Relevant', '  ');

    await pressButton('Save goal');

    expect(screen.getByText('Relevant is missing')).toBeOnTheScreen();
    expect(getOnlyGoal(database).relevant).toBe('I need it to apply for housing');
});

test('saving after Mark achieved keeps that status and the typed changes', async () => {
    const { database } = await openGoalEditor({}, [{}]);
    await enterText('Title', 'Get my ID');
    await pressControl('checkbox', /^Order my birth/);
    await pressButton('Mark achieved');

    await pressButton('Save goal');

    expect(getOnlyGoal(database)).toMatchObject({ title: 'Get my ID', status: 'achieved' });
});

test('Mark achieved leaves no unsaved change to ask about', async () => {
    await openGoalEditor({}, [{}]);
    await pressControl('checkbox', /^Order my birth/);
    await pressButton('Mark achieved');

    await goBack();

    expect(screen.getByRole('button', { name: 'Add Goal' })).toBeOnTheScreen();
});

test('Back after Mark achieved still asks about typed changes', async () => {
    await openGoalEditor({}, [{}]);
    await enterText('Title', 'Get my ID');
    await pressControl('checkbox', /^Order my birth/);
    await pressButton('Mark achieved');

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('checking the last step of a dropped goal offers nothing', async () => {
    await openGoalEditor({ status: 'dropped' }, [{}]);

    await pressControl('checkbox', /^Order my birth/);

    expect(screen.queryByRole('button', { name: 'Mark achieved' })).toBeNull();
});

test.each([
    ['Dropped', 'Clear dates', 'dropped', null],
    ['Achieved', 'Clear dates', 'achieved', null],
    ['Dropped', 'Keep dates', 'dropped', TEST_YESTERDAY],
    ['Dropped', 'Cancel', 'active', TEST_YESTERDAY],
])(
    'saving as %s with an open dated step, then %s, stores status %s and dueDate %s',
    async (statusLabel, choiceLabel, status, dueDate) => {
        const { database } = await openGoalEditor({}, [{ dueDate: TEST_YESTERDAY }]);
        await saveWithStatus(statusLabel);

        await pressButton(choiceLabel);

        expect(getOnlyGoal(database).status).toBe(status);
        expect(listStepRows(database)).toMatchObject([{ dueDate }]);
    },
);

test('dropping a goal whose open steps have no dates asks nothing', async () => {
    const { database } = await openGoalEditor({}, [{}]);

    await saveWithStatus('Dropped');

    expect(getOnlyGoal(database).status).toBe('dropped');
});

test('a blocked activation has accessible controls', async () => {
    await openGoalEditor(INCOMPLETE_DRAFT);

    await pressControl('radio', 'Active');

    expect(findInaccessibleControls()).toEqual([]);
});

test('the offer to clear dates has accessible controls', async () => {
    await openGoalEditor({}, [{ dueDate: TEST_YESTERDAY }]);

    await saveWithStatus('Dropped');

    expect(findInaccessibleControls()).toEqual([]);
});
