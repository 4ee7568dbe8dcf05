import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TODAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { enterText, goBack, pickDateTime, pressButton, pressControl } from '../../support/interactions';
import { getBodyInput, listStoredNotes, openNewNote, openStoredNote, typeBody } from './support';

const LIMIT_MESSAGE = 'Not added: a note can be up to 10,000 characters.';

test('a new note is a DAP draft for today, 30 minutes, in person', async () => {
    const { database } = await openNewNote();
    typeBody('We met.');

    await goBack();

    expect(listStoredNotes(database)).toMatchObject([
        { format: 'dap', state: 'draft', sessionDate: TEST_TODAY, durationMin: 30, contactType: 'inPerson' },
    ]);
});

test('choosing SOAP swaps the headings and shows their prompts', async () => {
    await openNewNote();

    await pressControl('radio', 'SOAP');

    expect(getBodyInput().props.value).toBe('Subjective:\n\n\nObjective:\n\n\nAssessment:\n\n\nPlan:\n');
    expect(screen.getByText(/How are things going, in their own words\?/)).toBeOnTheScreen();
});

test('the chosen session details are stored', async () => {
    const { database } = await openNewNote();
    await pickDateTime('Session date', '2027-01-08');
    await pressButton('30 min, Duration');
    await enterText('Minutes', '52');
    await pressButton('Done');
    await pressButton('In person, Contact type');
    await pressButton('Video');
    await pickDateTime('Start time', '14:05');
    await enterText('Location', 'Library');

    await goBack();

    expect(listStoredNotes(database)).toMatchObject([
        {
            sessionDate: '2027-01-08',
            durationMin: 52,
            contactType: 'video',
            startTime: '14:05',
            location: 'Library',
        },
    ]);
});

test('a duration of 601 shows an error and is not committed', async () => {
    await openNewNote();
    await pressButton('30 min, Duration');
    await enterText('Minutes', '601');

    await pressButton('Done');

    expect(screen.getByText('Enter whole minutes from 1 to 600')).toBeOnTheScreen();
    expect(screen.getByLabelText('30 min, Duration', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a location of 201 characters is refused', async () => {
    await openStoredNote({ location: 'Library' });

    await enterText('Location', 'a'.repeat(201));

    expect(screen.getByText('Not added: a location can be up to 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Library');
});

test('a paste that passes 10,000 characters is refused whole', async () => {
    await openStoredNote({ body: 'Kept' });

    await enterText('Note text', 'a'.repeat(10_001));

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getBodyInput()).toHaveDisplayValue('Kept');
});

test('10,000 emoji are within the limit and are stored', async () => {
    const { database } = await openNewNote();
    typeBody('🙂'.repeat(10_000));
    expect(screen.getByText('10,000 of 10,000')).toBeOnTheScreen();

    await goBack();

    expect(listStoredNotes(database)[0].body).toBe('🙂'.repeat(10_000));
});

test('a format whose headings would pass the limit is refused', async () => {
    await openStoredNote({ body: 'a'.repeat(9_990) });

    await pressControl('radio', 'DAP');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Narrative' })).toBeChecked();
});

test('a keystroke re-renders only the body and its counter', async () => {
    await openStoredNote();
    fireEvent(getBodyInput(), 'focus');
    const listHostNodes = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
    const previousProps = new Set(listHostNodes().map((node) => node.props));

    typeBody('Typed');

    const renderedNodes = listHostNodes().filter((node) => !previousProps.has(node.props));
    expect(renderedNodes.map((node) => node.props['aria-label'] ?? node.props.accessibilityLabel)).toEqual([
        'Note text',
        '5 of 10,000 characters',
    ]);
});

test('every control of a new note has a role and a name', async () => {
    await openNewNote();

    expect(findInaccessibleControls()).toEqual([]);
});

test.each(['More actions', 'Mark final', '30 min, Duration', 'In person, Contact type'])(
    'every control of the dialog behind "%s" has a role and a name',
    async (buttonName) => {
        await openStoredNote();

        await pressButton(buttonName);

        expect(findInaccessibleControls()).toEqual([]);
    },
);
