import { screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../fakes/dependencies';
import { insertTestClient } from '../fixtures/records';
import { pressControl } from './interactions';

export function createDependenciesWithClient(now?: string) {
    const dependencies = createFakeDependencies(now);
    insertTestClient(dependencies.database, { preferredName: 'Marc' });
    return dependencies;
}

/** Selects mood 5, energy 2, sleep 1 and cravings/stress 3, none of which insertTestCheckIn defaults to. */
export async function selectScores() {
    await pressControl('radio', '5 – great, Mood');
    await pressControl('radio', '2 – low, Energy');
    await pressControl('radio', '1 – very poor, Sleep');
    await pressControl('radio', '3 – moderate, Cravings/stress');
}

export function listCheckedRadioNames() {
    return screen.queryAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel);
}

export function listStoredCheckIns(database) {
    return database.getAllSync('SELECT * FROM checkIns ORDER BY date', []);
}
