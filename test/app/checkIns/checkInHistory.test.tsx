import { screen } from '@testing-library/react-native';
import { Circle, Line } from 'react-native-svg';
import { ScoreChart } from '@/components/checkIns/ScoreChart';
import { insertTestCheckIn } from '../../fixtures/records';
import { DAY_MS, TEST_TODAY, TEST_YESTERDAY } from '../../fixtures/time';
import { findInaccessibleControls } from '../../support/accessibility';
import { createDependenciesWithClient, selectScores } from '../../support/checkIns';
import { simulateReadFailure } from '../../support/database';
import { applyExternalChange, pressButton, pressControl } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

const CHECK_INS = [
    { date: '2026-12-20', mood: 2, stress: 4 },
    { date: '2026-12-21', mood: 3, stress: 4 },
    { date: '2027-01-09', mood: 3, stress: 3 },
    { date: TEST_YESTERDAY, mood: 3, stress: 2 },
    { date: TEST_TODAY, mood: 4, stress: 1 },
];

async function openHistory(checkIns = CHECK_INS) {
    const dependencies = createDependenciesWithClient();
    checkIns.forEach((checkIn) => insertTestCheckIn(dependencies.database, checkIn));
    await openClient(dependencies, 'Check-ins');
    return dependencies;
}

test('the first check-in is added from the empty state and then listed', async () => {
    await openHistory([]);
    await pressButton('New Check-in');
    await selectScores();

    await pressButton('Save check-in');

    const expectedName =
        'Today, Mood 5 – great, Energy 2 – low, Sleep 1 – very poor, Cravings/stress 3 – moderate';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('check-ins are listed newest first under their month', async () => {
    await openHistory(CHECK_INS.slice(1));

    const titles = screen.getAllByText(/^(January|December 2026|Yesterday|\w+day, .*)$/);

    expect(titles.map((title) => title.props.children)).toEqual([
        'January',
        'Yesterday',
        'Saturday, Jan 9',
        'December 2026',
        'Monday, Dec 21, 2026',
    ]);
});

test('a row opens the check-in of its date', async () => {
    await openHistory();

    await pressButton(/^Saturday, Jan 9/);

    expect(screen.getByRole('heading', { name: 'How was Jan 9, Marc?' })).toBeOnTheScreen();
});

test('the summary starts on mood', async () => {
    await openHistory();

    expect(screen.getByText('Mood average 3.3, up from 2.5')).toBeOnTheScreen();
});

test('selecting a scale shows its summary', async () => {
    await openHistory();

    await pressControl('radio', 'Stress');

    expect(screen.getByText('Cravings/stress average 2.0, down from 4.0')).toBeOnTheScreen();
});

test('the summary updates on a new day without a restart', async () => {
    const { clock } = await openHistory([
        { date: '2026-12-30', mood: 2, stress: 4 },
        { date: TEST_TODAY, mood: 4, stress: 1 },
    ]);

    await applyExternalChange(() => clock.advance(DAY_MS));

    expect(screen.getByText('Not enough check-ins')).toBeOnTheScreen();
});

test('the chart has a text equivalent with each score', async () => {
    await openHistory();

    const expectedName = 'Mood chart. Jan 9: 3 – okay. Yesterday: 3 – okay. Today: 4 – good.';
    expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
});

test('the chart joins consecutive days only', async () => {
    await openHistory();
    const chart = screen.UNSAFE_getByType(ScoreChart);

    const pointXs = chart.findAllByType(Circle).map(({ props }) => props.cx);
    const segments = chart.findAllByType(Line).filter(({ props }) => pointXs.includes(props.x1));

    expect(segments.map(({ props }) => [props.x1, props.x2])).toEqual([[pointXs[1], pointXs[2]]]);
});

describe('every control has a role and a name', () => {
    test.each([
        ['empty', []],
        ['full', CHECK_INS],
    ])('in the %s history', async (_state, checkIns) => {
        await openHistory(checkIns);

        expect(findInaccessibleControls()).toEqual([]);
    });

    test('after a read error', async () => {
        const dependencies = createDependenciesWithClient();
        await openClient(dependencies);
        simulateReadFailure(dependencies.database);

        await pressButton(/^Check-ins/);

        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
        expect(findInaccessibleControls()).toEqual([]);
    });
});
