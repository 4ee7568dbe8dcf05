import { screen } from '@testing-library/react-native';
import { TutorialScreen } from '@/app/help/TutorialScreen';
import { useLockStore } from '@/stores/lockStore';
import { applyExternalChange, goBack } from '../../support/interactions';
import { openTutorial, playTutorial } from './openTutorial';

test('nothing plays by itself, even with a screen reader', async () => {
    const { video, audio } = await openTutorial({ isScreenReaderEnabled: true });

    expect([video.playing, audio.playing]).toEqual([false, false]);
});

test.each([
    [9.4, 10],
    [10.6, 10],
    [9.7, 9.7],
])(
    'with the video at 10 s, a description at %d s continues from %d s',
    async (audioSeconds, expectedSeconds) => {
        const { video, audio } = await playTutorial();
        audio.currentTime = audioSeconds;

        await applyExternalChange(() => video.advanceTo(10));

        expect(audio.currentTime).toBe(expectedSeconds);
    },
);

test('the description pauses when the system pauses the video', async () => {
    const { video, audio } = await playTutorial();

    await applyExternalChange(() => video.pause());

    expect(audio.playing).toBe(false);
});

test('a description that resumes without the video is paused again', async () => {
    const { audio } = await openTutorial();

    await applyExternalChange(() => {
        audio.play();
        audio.emit('playbackStatusUpdate', { playing: true });
    });

    expect(audio.playing).toBe(false);
});

test('at the end, both players stop and return to the start', async () => {
    const { video, audio } = await playTutorial();
    await applyExternalChange(() => video.advanceTo(30));

    await applyExternalChange(() => video.emit('playToEnd'));

    const expectedState = { playing: false, currentTime: 0 };
    expect([video, audio]).toMatchObject([expectedState, expectedState]);
});

test.each(['inactive', 'background'])('app status "%s" stops both players', async (status) => {
    const { video, audio, appLifecycle } = await playTutorial();

    await applyExternalChange(() => appLifecycle.emit(status));

    expect([video.playing, audio.playing]).toEqual([false, false]);
});

test('locking stops both players', async () => {
    const { video, audio } = await playTutorial();

    await applyExternalChange(() => useLockStore.setState({ isLocked: true }));

    expect([video.playing, audio.playing]).toEqual([false, false]);
});

test('a screen opened above the video stops both players', async () => {
    const { video, audio } = await playTutorial();
    const { navigation } = screen.UNSAFE_root.findByType(TutorialScreen).props;

    await applyExternalChange(() => navigation.navigate('Agenda'));

    expect([video.playing, audio.playing]).toEqual([false, false]);
});

test('leaving releases both players and calls neither afterwards', async () => {
    const { video, audio, appLifecycle } = await playTutorial();

    await goBack();

    expect([video.isReleased, audio.isReleased]).toEqual([true, true]);
    await expect(applyExternalChange(() => appLifecycle.emit('background'))).resolves.toBeUndefined();
    expect(screen.getByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
});
