import { configure, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/app/App';
import { useCaseloadStore } from '@/stores/caseloadStore';
import { useDialogStore } from '@/stores/dialogStore';
import { useLockStore } from '@/stores/lockStore';
import type { DeviceDependencies } from '@/types/dependencies';
import { flushUpdates, pressButton } from './interactions';

configure({ asyncUtilTimeout: 15_000 });

/** Starts the whole app, as a cold start does. */
export async function renderApp(dependencies: DeviceDependencies, { fontScale = 1 } = {}) {
    [useCaseloadStore, useDialogStore, useLockStore].forEach((store) =>
        store.setState(store.getInitialState(), true),
    );
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
    render(<App dependencies={dependencies} />);
    await screen.findAllByRole('heading');
    await flushUpdates();
}

/** Closes the app and starts it again on the same database. */
export async function restartApp(dependencies: DeviceDependencies) {
    screen.unmount();
    await renderApp(dependencies);
}

/** Starts the app and opens the client's hub, then the hub row or button whose name begins with controlName. */
export async function openClient(
    dependencies: DeviceDependencies,
    controlName?: string,
    displayName = 'Marcus T.',
) {
    await renderApp(dependencies);
    await pressButton(new RegExp(`^${displayName},`));
    if (controlName) {
        await pressButton(new RegExp(`^${controlName}`));
    }
}
