import transcript from '@/assets/tutorials/wrap-plan.json';
import { createFakeDependencies } from '../../fakes/dependencies';
import { latestPlayers } from '../../fakes/mediaPlayers';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const { steps } = transcript;

export async function openTutorial({ isScreenReaderEnabled = false } = {}) {
    const dependencies = createFakeDependencies();
    dependencies.accessibility.changeSettings({ isScreenReaderEnabled });
    await renderApp(dependencies);
    await pressButton('Help');
    await pressButton(new RegExp(`^${transcript.title}, \\d+ seconds`));
    return { ...dependencies, ...latestPlayers };
}

export async function playTutorial() {
    const context = await openTutorial();
    await pressButton('Play');
    return context;
}
