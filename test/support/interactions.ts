/** User actions. Each finds its control by role and name, then waits for the app to settle. */
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// A press can chain a mutation, an invalidation, a read and a navigation, each on its own timer tick.
const SETTLE_TICK_COUNT = 4;
const { setTimeout: setRealTimeout } = globalThis;

export async function flushUpdates() {
    for (let tick = 0; tick < SETTLE_TICK_COUNT; tick++) {
        await act(() => new Promise((resolve) => setRealTimeout(resolve, 1)));
    }
}

/** Runs a change that comes from outside the app, such as the clock advancing. */
export async function applyExternalChange(change: () => unknown) {
    await act(async () => void (await change()));
    await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await flushUpdates();
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await flushUpdates();
}

/** value is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label: string, value: string) {
    await pressButton(new RegExp(`, ${label}$`));
    await enterText(`${label} picker`, value);
}

export async function pickOption(label: string, value: string) {
    if (Platform.OS === 'ios') {
        await pressButton(new RegExp(`, ${label}$`));
    }
    const picker = screen
        .UNSAFE_getAllByType(Picker)
        .findLast((node) => node.props.accessibilityLabel === label);
    await applyExternalChange(() => picker.props.onValueChange(value));
    if (Platform.OS === 'ios') {
        await pressButton('Done');
    }
}

/** The navigation object of the screen on top of the stack. */
export function getNavigation() {
    return screen.UNSAFE_root.findAll((node) => node.props.navigation && node.props.route).at(-1).props
        .navigation;
}

/** The native header's Back button, which the test renderer does not draw. */
export function goBack() {
    return applyExternalChange(() => getNavigation().goBack());
}
