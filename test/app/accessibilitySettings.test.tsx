import { screen } from '@testing-library/react-native';
import { FadeIn } from 'react-native-reanimated';
import { createFakeDependencies } from '../fakes/dependencies';
import { insertTestActionStep, insertTestClient, insertTestGoal } from '../fixtures/records';
import { applyExternalChange, pressButton } from '../support/interactions';
import { openClient, renderApp } from '../support/renderApp';

function listPropValues(propName) {
    return screen.UNSAFE_root.findAll((node) => node.props[propName] !== undefined).map(
        (node) => node.props[propName],
    );
}

describe.each([
    { isReduceMotionEnabled: false, expectedStackAnimation: 'default', expectedBounce: 0.85 },
    { isReduceMotionEnabled: true, expectedStackAnimation: 'none', expectedBounce: 1 },
])(
    'when reduced motion becomes $isReduceMotionEnabled while the app runs',
    ({ isReduceMotionEnabled, expectedStackAnimation, expectedBounce }) => {
        const hasFadeAnimation = () =>
            listPropValues('entering').some((animation) => animation instanceof FadeIn);

        beforeEach(async () => {
            const dependencies = createFakeDependencies();
            insertTestClient(dependencies.database);
            insertTestGoal(dependencies.database);
            insertTestActionStep(dependencies.database);
            await openClient(dependencies);
            await applyExternalChange(() =>
                dependencies.accessibility.changeSettings({ isReduceMotionEnabled }),
            );
        });

        test('stack transitions follow', () => {
            expect(new Set(listPropValues('stackAnimation'))).toEqual(new Set([expectedStackAnimation]));
        });

        test('dialogs follow', async () => {
            await pressButton(/^Hand to client/);

            expect(hasFadeAnimation()).toBe(!isReduceMotionEnabled);
        });

        test('toasts follow', async () => {
            await pressButton('Edit');
            await pressButton('Save client');

            expect(hasFadeAnimation()).toBe(!isReduceMotionEnabled);
        });

        test('the checkbox bounce follows', async () => {
            await pressButton(/^Goals/);

            expect(new Set(listPropValues('bounceEffectIn'))).toEqual(new Set([expectedBounce]));
        });
    },
);

test('at large text the screen’s title moves into its content', async () => {
    await renderApp(createFakeDependencies(), { fontScale: 3.57 });

    await pressButton('Add Client');

    expect(screen.getByRole('heading', { name: 'New client' })).toBeOnTheScreen();
});
