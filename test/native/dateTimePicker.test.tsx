import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '@/native/NativeDateTimePicker';
import { createFakeDependencies } from '../fakes/dependencies';
import { insertTestClient } from '../fixtures/records';
import { applyExternalChange, goBack, pressButton } from '../support/interactions';
import { openClient } from '../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

function getPickerOptions() {
    return Platform.OS === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(async () => {
    jest.clearAllMocks();
    const dependencies = { ...createFakeDependencies(), DateTimePicker: NativeDateTimePicker };
    insertTestClient(dependencies.database, { intakeDate: '2026-09-14' });
    await openClient(dependencies, 'Edit');
    await pressButton(/, Intake date$/);
});

test('the picker opens on local noon of the field’s date', () => {
    expect(getPickerOptions().value).toEqual(new Date(2026, 8, 14, 12));
});

test('a late evening pick keeps its local date', async () => {
    await applyExternalChange(() => getPickerOptions().onValueChange({}, new Date(2026, 11, 1, 23, 30)));
    if (Platform.OS === 'ios') {
        await pressButton('Done');
    }

    expect(screen.getByText('Tuesday, Dec 1, 2026')).toBeOnTheScreen();
});

test('unmounting dismisses Android’s dialog', async () => {
    await goBack();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(Platform.OS === 'android' ? [['date']] : []);
});
