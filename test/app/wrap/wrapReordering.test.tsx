import { fireEvent, screen } from '@testing-library/react-native';
import { WRAP_PAGE_SIZE } from '@/domain/wrapPages';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateFullDisk } from '../../support/database';
import { enterText, flushUpdates, pressButton } from '../../support/interactions';
import { restartApp } from '../../support/renderApp';
import { listTriggerTexts, openTriggers } from '../../support/wrap';

function createTexts(entryCount: number) {
    return Array.from({ length: entryCount }, (_value, index) => `Trigger ${index + 1}`);
}

function listVisibleTexts() {
    return screen.getAllByText(/^Trigger \d+$/).map((node) => node.props.children);
}

test('the order set by Move up survives a restart', async () => {
    const dependencies = await openTriggers(createTexts(3));
    await pressButton('Trigger 3');
    await pressButton('Move up');
    await pressButton('Move up');

    await restartApp(dependencies);
    await pressButton(/^Marcus T\.,/);
    await pressButton(/^WRAP/);
    await pressButton(/^Triggers,/);

    expect(listVisibleTexts()).toEqual(['Trigger 3', 'Trigger 1', 'Trigger 2']);
});

test('a move announces the new index once', async () => {
    const { accessibility } = await openTriggers();
    await pressButton('Payday');

    await pressButton('Move down');

    expect(accessibility.announcements).toEqual(['Moved to 2 of 3']);
});

test.each([
    ['Move up', ['Arguments', 'Payday', 'Holidays']],
    ['Move down', ['Payday', 'Holidays', 'Arguments']],
])('%s is an accessibility action', async (actionName, expectedTexts) => {
    const { database } = await openTriggers();

    fireEvent(screen.getByRole('button', { name: 'Arguments' }), 'accessibilityAction', {
        nativeEvent: { actionName },
    });
    await flushUpdates();

    expect(listTriggerTexts(database)).toEqual(expectedTexts);
});

test.each([
    ['Payday', 'Move up'],
    ['Holidays', 'Move down'],
])('at the end of the section, %s has %s disabled', async (text, buttonName) => {
    await openTriggers();

    await pressButton(text);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('a failed move keeps the order on screen', async () => {
    const { database } = await openTriggers(createTexts(2));
    await pressButton('Trigger 2');
    simulateFullDisk(database);

    await pressButton('Move up');

    expect(listVisibleTexts()).toEqual(['Trigger 1', 'Trigger 2']);
});

test('a section of 1,000 entries mounts one page, with accessible controls', async () => {
    await openTriggers(createTexts(1000));

    expect(listVisibleTexts()).toEqual(createTexts(WRAP_PAGE_SIZE));
    expect(findInaccessibleControls()).toEqual([]);
});

test('Last shows the end of a long section', async () => {
    await openTriggers(createTexts(1000));

    await pressButton('Last');

    expect(listVisibleTexts()).toEqual(createTexts(1000).slice(-WRAP_PAGE_SIZE));
});

test('the page shifts with an entry that moves past its end', async () => {
    await openTriggers(createTexts(22));
    await pressButton('Trigger 20');

    await pressButton('Move down');

    expect(listVisibleTexts()).toEqual([...createTexts(19).slice(1), 'Trigger 21', 'Trigger 20']);
});

test('the page follows an entry that is added to a full page', async () => {
    await openTriggers(createTexts(20));
    await pressButton('Add entry');
    await enterText('New entry', 'Trigger 21');

    await pressButton('Add entry');

    expect(listVisibleTexts()).toEqual(createTexts(21).slice(1));
});
