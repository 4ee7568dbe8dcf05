import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../fakes/dependencies';
import {
    insertTestCheckIn,
    insertTestClient,
    insertTestGoal,
    insertTestNote,
    insertTestResource,
    insertTestWrapEntry,
    insertTestWrapPlan,
} from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { simulateReadFailure } from '../../support/database';
import { pressButton, pressControl } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

const MARKUP_TEXT = '<b>5 & "six"</b>';

let dependencies;

beforeEach(() => {
    dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
});

function insertPlans() {
    insertTestGoal(dependencies.database);
    insertTestWrapPlan(dependencies.database);
    insertTestWrapEntry(dependencies.database, { text: MARKUP_TEXT });
    insertTestResource(dependencies.database);
}

async function openSharePlans() {
    insertPlans();
    await openClient(dependencies, 'Share plans');
}

function getSharedText() {
    return dependencies.shareSheet.shareText.mock.lastCall[0];
}

test('the hub offers each plan that has records, selected', async () => {
    await openSharePlans();

    const labels = screen
        .getAllByRole('checkbox', { checked: true })
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

    expect(labels).toEqual(['Goals, 1 goal', 'WRAP, 1 WRAP entry', 'Resources, 1 resource']);
});

test('every line of the shared text is on screen first', async () => {
    await openSharePlans();

    await pressButton('Share');

    const lines = getSharedText().split('\n').filter(Boolean);
    expect(lines).toContain(`• ${MARKUP_TEXT}`);
    expect(lines.filter((line) => screen.queryAllByText(line).length === 0)).toEqual([]);
});

test('an unchecked plan is omitted', async () => {
    await openSharePlans();
    await pressControl('checkbox', /^WRAP/);

    await pressButton('Share');

    expect(getSharedText().match(/^[A-Z]+$/gm)).toEqual(['GOALS', 'RESOURCES']);
});

test('a plan’s own Share button shares that plan alone', async () => {
    insertPlans();
    await openClient(dependencies, 'Resources');
    await pressButton('Share');

    await pressButton('Share');

    expect(getSharedText()).toBe(
        'Marcus T.\nMy plan as of Jan 12, 2027\n\nRESOURCES\n\nHarbor Housing\nHousing · Referred',
    );
});

test('notes and check-ins are never shared', async () => {
    insertTestNote(dependencies.database, { body: 'Confidential' });
    insertTestCheckIn(dependencies.database, { note: 'Confidential' });
    await openSharePlans();

    await pressButton('Share');

    expect(getSharedText()).not.toContain('Confidential');
});

test('Copy puts the same text on the clipboard as Share sends', async () => {
    await openSharePlans();
    await pressButton('Share');

    await pressButton('Copy');

    expect(dependencies.clipboard.setText).toHaveBeenCalledWith(getSharedText());
});

test('Print sends the plans with their text escaped', async () => {
    await openSharePlans();

    await pressButton('Print');

    expect(dependencies.printer.printHtml).toHaveBeenCalledWith(
        expect.stringContaining('&lt;b&gt;5 &amp; &quot;six&quot;&lt;/b&gt;'),
    );
});

test('a second tap while the print dialog opens prints nothing more', async () => {
    dependencies.printer.printHtml.mockReturnValue(new Promise(() => {}));
    await openSharePlans();

    await pressButton('Print');
    await pressButton('Print');

    expect(dependencies.printer.printHtml).toHaveBeenCalledTimes(1);
});

test('a second tap while the share sheet opens shares nothing more', async () => {
    dependencies.shareSheet.shareText.mockReturnValue(new Promise(() => {}));
    await openSharePlans();

    await pressButton('Share');
    await pressButton('Share');

    expect(dependencies.shareSheet.shareText).toHaveBeenCalledTimes(1);
});

test('a failed print is reported', async () => {
    dependencies.printer.printHtml.mockRejectedValue(new Error('Printing job failed'));
    await openSharePlans();

    await pressButton('Print');

    expect(screen.getByText('Could not print. Please try again.')).toBeOnTheScreen();
});

test('with no plan checked there is nothing to send', async () => {
    insertTestGoal(dependencies.database);
    await openClient(dependencies, 'Share plans');

    await pressControl('checkbox', /^Goals/);

    expect(screen.getByText('Choose a plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Copy|Print|Share)$/ })).toBeNull();
});

test('a plan of 1,000 entries mounts only its first rows', async () => {
    insertTestWrapPlan(dependencies.database);
    for (let index = 0; index < 1000; index++) {
        insertTestWrapEntry(dependencies.database, { text: `Entry ${index}` });
    }

    await openClient(dependencies, 'Share plans');

    expect(screen.getByText('• Entry 0')).toBeOnTheScreen();
    expect(screen.queryByText('• Entry 999')).toBeNull();
});

test('every control has a role and a name', async () => {
    await openSharePlans();

    expect(findInaccessibleControls()).toEqual([]);
});

test('a client without plans has an accessible empty state', async () => {
    await openClient(dependencies, 'Share plans');

    expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('a failed read has an accessible error state', async () => {
    await openClient(dependencies);
    simulateReadFailure(dependencies.database);

    await pressButton('Share plans');

    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});
