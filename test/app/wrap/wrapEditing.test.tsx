import { fireEvent, screen } from '@testing-library/react-native';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk } from '../../support/database';
import { enterText, flushUpdates, goBack, pressButton } from '../../support/interactions';
import { listTriggerTexts, openTriggers } from '../../support/wrap';

async function typeNewEntry(text: string) {
    const dependencies = await openTriggers(['Payday']);
    await pressButton('Add entry');
    await enterText('New entry', text);
    return dependencies;
}

async function startEditing() {
    const dependencies = await openTriggers();
    await pressButton('Arguments');
    await pressButton('Edit');
    return dependencies;
}

test('entries are added one after another, by the button and by the return key', async () => {
    const { database } = await typeNewEntry('  Crowds ');

    await pressButton('Add entry');
    await enterText('New entry', 'Bad news');
    fireEvent(screen.getByLabelText('New entry'), 'submitEditing');
    await flushUpdates();

    expect(listTriggerTexts(database)).toEqual(['Payday', 'Crowds', 'Bad news']);
    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('');
});

test('an added entry shows with today’s version date', async () => {
    await typeNewEntry('Crowds');

    await pressButton('Add entry');

    expect(screen.getByRole('button', { name: 'Crowds' })).toBeOnTheScreen();
    expect(screen.getByText('Marcus T. · Version of Jan 12, 2027')).toBeOnTheScreen();
});

test('a double tap adds one entry', async () => {
    const { database } = await typeNewEntry('Crowds');

    fireEvent.press(screen.getByRole('button', { name: 'Add entry' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add entry' }));
    await flushUpdates();

    expect(listTriggerTexts(database)).toEqual(['Payday', 'Crowds']);
});

test('a second tap after the entry was added shows no error', async () => {
    await typeNewEntry('Crowds');

    await pressButton('Add entry');
    await pressButton('Add entry');

    expect(screen.queryByText('Entry is missing')).toBeNull();
});

test('a sentence starter follows the typed text', async () => {
    await typeNewEntry('Crowds');

    await pressButton('Then I will…');

    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('Crowds. Then I will ');
});

test('a double tap on a sentence starter adds it once', async () => {
    await typeNewEntry('Crowds');

    await pressButton('Then I will…');
    await pressButton('Then I will…');

    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('Crowds. Then I will ');
});

test('the return key closes an empty new entry', async () => {
    await typeNewEntry('');

    fireEvent(screen.getByLabelText('New entry'), 'submitEditing');
    await flushUpdates();

    expect(screen.queryByLabelText('New entry')).toBeNull();
});

test('a blank entry is refused, with accessible controls', async () => {
    await typeNewEntry('  ');

    await pressButton('Add entry');

    expect(screen.getByText('Entry is missing')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('an entry of 500 emoji is saved', async () => {
    const { database } = await typeNewEntry('🌱'.repeat(500));

    await pressButton('Add entry');

    expect(listTriggerTexts(database)).toEqual(['Payday', '🌱'.repeat(500)]);
});

test('an entry of 501 characters is refused and kept in the field', async () => {
    await typeNewEntry('a'.repeat(501));

    await pressButton('Add entry');

    expect(screen.getByText('Entry can be up to 500 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('a'.repeat(501));
});

test('a failed write keeps the typed text', async () => {
    const { database } = await typeNewEntry('Crowds');
    simulateFullDisk(database);

    await pressButton('Add entry');

    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('Crowds');
});

test.each([
    ['going back', goBack],
    ['Cancel', () => pressButton('Cancel')],
    ['closing the section', () => pressButton(/^Triggers,/)],
    ['opening another section', () => pressButton(/^Crisis Plan,/)],
    ['editing another entry', () => pressButton('Payday').then(() => pressButton('Edit'))],
])('%s asks before discarding typed text', async (_name, leaveEditor) => {
    await typeNewEntry('Crowds');

    await leaveEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('Crowds');
});

test('discarded text does not follow into another section', async () => {
    await typeNewEntry('Crowds');

    await pressButton(/^Crisis Plan,/);
    await pressButton('Discard');
    await pressButton('Add entry');

    expect(screen.getByLabelText('New entry')).toHaveDisplayValue('');
});

test('an edited entry keeps its index', async () => {
    const { database } = await startEditing();
    await enterText('Entry', 'Loud arguments');

    await pressButton('Save entry');

    expect(listTriggerTexts(database)).toEqual(['Payday', 'Loud arguments', 'Holidays']);
    expect(screen.getByRole('button', { name: 'Loud arguments' })).toBeOnTheScreen();
});

test('saving an unchanged entry keeps the version date', async () => {
    await startEditing();

    await pressButton('Save entry');

    expect(screen.getByText('Marcus T. · Version of Jan 8, 2027')).toBeOnTheScreen();
});

test('Undo restores a deleted entry at its index', async () => {
    const { database } = await openTriggers();
    await pressButton('Arguments');
    await pressButton('Delete');
    expect(listTriggerTexts(database)).toEqual(['Payday', 'Holidays']);

    await pressButton('Undo');

    expect(listTriggerTexts(database)).toEqual(['Payday', 'Arguments', 'Holidays']);
});

test('Undo works after leaving the screen', async () => {
    const { database } = await openTriggers(['Payday']);
    await pressButton('Payday');
    await pressButton('Delete');
    await goBack();

    await pressButton('Undo');

    expect(listTriggerTexts(database)).toEqual(['Payday']);
});
