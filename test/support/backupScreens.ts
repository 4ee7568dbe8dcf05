import { screen } from '@testing-library/react-native';
import type { FakeDependencies } from '../fakes/dependencies';
import { enterText, flushUpdates, pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Starts the app and presses the Settings row whose name begins with rowTitle. */
export async function openSettingsRow(dependencies: FakeDependencies, rowTitle: string) {
    await renderApp(dependencies);
    await pressButton('Settings');
    await pressButton(new RegExp(`^${rowTitle}`));
}

/** On the import screen, picks a file with text and waits for the review or the refusal. */
export async function chooseBackupFile({ backupFiles }: FakeDependencies, text: string, sizeBytes?: number) {
    backupFiles.selectFile(text, { sizeBytes });
    await pressButton(/^Choose (a|another) file$/);
    await screen.findByText(/^(Replace or merge\?|This file cannot be imported)$/);
}

export async function waitForText(text: string | RegExp) {
    await screen.findByText(text);
    await flushUpdates();
}

export async function confirmErase() {
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase everything');
}
