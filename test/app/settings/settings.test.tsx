import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { getSettings, updateSettings } from '@/database/settings';
import { createFakeDependencies } from '../../fakes/dependencies';
import { findInaccessibleControls } from '../../support/accessibility';
import { applyExternalChange, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function openSettings() {
    const dependencies = createFakeDependencies();
    await renderApp(dependencies);
    await pressButton('Settings');
    return dependencies;
}

beforeEach(() => Uniwind.setTheme.mockClear());

test('choosing Dark applies it at once to the theme and the system UI', async () => {
    const { systemUi } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(Uniwind.setTheme).toHaveBeenLastCalledWith('dark');
    expect(systemUi.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the stored appearance is the only theme applied at launch, before the splash screen hides', async () => {
    const dependencies = createFakeDependencies();
    updateSettings(dependencies.database, { appearance: 'dark' });

    await renderApp(dependencies);

    expect(Uniwind.setTheme.mock.calls).toEqual([['dark']]);
    expect(Uniwind.setTheme.mock.invocationCallOrder[0]).toBeLessThan(
        dependencies.systemUi.hideSplashScreen.mock.invocationCallOrder[0],
    );
});

test('turning on the system’s high contrast selects the matching contrast theme', async () => {
    const { accessibility } = await openSettings();
    await pressControl('radio', 'Dark');

    await applyExternalChange(() => accessibility.changeSettings({ isHighContrastEnabled: true }));

    expect(Uniwind.setTheme).toHaveBeenLastCalledWith('dark-contrast');
});

test('the worker’s name and credential are stored', async () => {
    const { database } = await openSettings();
    await pressButton(/^About you/);
    await enterText('Your name', ' Robin L. ');
    await enterText('Credential', 'CPSS');

    await pressButton('Save');

    expect(getSettings(database)).toMatchObject({ workerName: 'Robin L.', workerCredential: 'CPSS' });
    expect(screen.getByText('Robin L. · CPSS')).toBeOnTheScreen();
});

test('every control of Settings has a role and a name', async () => {
    await openSettings();

    expect(findInaccessibleControls()).toEqual([]);
});

test('every control of About you has a role and a name', async () => {
    await openSettings();

    await pressButton(/^About you/);

    expect(findInaccessibleControls()).toEqual([]);
});
