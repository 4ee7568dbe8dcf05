import { screen } from '@testing-library/react-native';
import { GUIDES } from '@/domain/help/guides';
import { createFakeDependencies } from '../../fakes/dependencies';
import { findInaccessibleControls } from '../../support/accessibility';
import { goBack, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '4.5.6' } } }));

async function openHelp(fontScale = 1) {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies, { fontScale });
    await pressButton('Help');
    return dependencies;
}

test.each([1, 2])('every control of Help has a role and a name at fontScale %d', async (fontScale) => {
    await openHelp(fontScale);

    expect(findInaccessibleControls()).toEqual([]);
});

test('Help opens from Settings', async () => {
    await renderApp(createFakeDependencies());

    await pressButton('Settings');
    await pressButton(/^Help,/);

    expect(screen.getByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
});

test('Help shows the version from expo-constants', async () => {
    await openHelp();

    expect(screen.getByText('Version 4.5.6')).toBeOnTheScreen();
});

test('Help names the owner of the WRAP trademark and claims no affiliation', async () => {
    await openHelp();

    expect(screen.getByText(/trademarks of Advocates for Human Potential.*not affiliated/)).toBeOnTheScreen();
});

test.each([
    ['Call 988', 'tel:988'],
    ['Call 911', 'tel:911'],
    ['Call 211', 'tel:211'],
    ['Call 1-800-662-4357', 'tel:18006624357'],
])('"%s" opens %s', async (label, expectedUrl) => {
    const { links } = await openHelp();

    await pressButton(label);

    expect(links.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test.each(Object.values(GUIDES))('the guide "$title" opens with each section as a heading', async (guide) => {
    await openHelp();

    await pressButton(`${guide.title}, ${guide.summary}`);

    const expectedHeadings = [guide.title, ...guide.sections.map((section) => section.heading)];
    expectedHeadings.forEach((name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen());
});

test('every control of a guide has a role and a name', async () => {
    await openHelp();

    await pressButton(/^Set a SMART goal/);

    expect(findInaccessibleControls()).toEqual([]);
});

test('a screen reader reads each step of a guide with its number', async () => {
    await openHelp();

    await pressButton(/^Set a SMART goal/);

    expect(screen.getByLabelText('Step 5. Tap Save goal.')).toBeOnTheScreen();
});

test('a guide leads to the video of its task', async () => {
    await openHelp();
    await pressButton(/^Write a session note/);

    await pressButton('Watch the video');

    expect(screen.getByRole('heading', { name: 'Check in and write a note' })).toBeOnTheScreen();
});

test('the first guide follows the last', async () => {
    await openHelp();
    await pressButton(/^Back up your records/);

    await pressButton(/^Keep your caseload/);

    expect(screen.getByRole('heading', { name: 'Keep your caseload' })).toBeOnTheScreen();
});

test('Back from the next guide returns to Help', async () => {
    await openHelp();
    await pressButton(/^Set a SMART goal/);
    await pressButton(/^Do a check-in/);

    await goBack();

    expect(screen.getByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
});

test('no guide mentions HIPAA', () => {
    expect(JSON.stringify(GUIDES)).not.toMatch(/HIPAA/i);
});
