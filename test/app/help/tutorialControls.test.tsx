import { screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { latestPlayers } from '../../fakes/mediaPlayers';
import { findInaccessibleControls } from '../../support/accessibility';
import { applyExternalChange, pressButton, pressControl } from '../../support/interactions';
import { openTutorial, playTutorial, steps } from './openTutorial';

test('every control has a role and a name', async () => {
    await openTutorial();

    expect(findInaccessibleControls()).toEqual([]);
});

test('the transcript shows the description of every step', async () => {
    await openTutorial();

    steps.forEach((step) => expect(screen.getByText(step.description)).toBeOnTheScreen());
});

test('the video is muted and cannot be sent to another screen', async () => {
    const { video } = await openTutorial();

    expect(video).toMatchObject({ muted: true, allowsExternalPlayback: false });
});

test('Play starts both players', async () => {
    const { video, audio } = await playTutorial();

    expect([video.playing, audio.playing]).toEqual([true, true]);
});

test('Pause stops both players', async () => {
    const { video, audio } = await playTutorial();

    await pressButton('Pause');

    expect([video.playing, audio.playing]).toEqual([false, false]);
});

test.each([
    ['Forward one step', 2, 3],
    ['Back one step', 2, 1],
    ['Back one step', 0, 0],
    ['Replay', 2, 0],
])('"%s" during step index %d seeks both players to step index %d', async (label, index, expectedIndex) => {
    const { video, audio } = await playTutorial();
    await applyExternalChange(() => video.advanceTo(steps[index].startSeconds + 1));

    await pressButton(label);

    const expectedSeconds = steps[expectedIndex].startSeconds;
    expect([video.currentTime, audio.currentTime]).toEqual([expectedSeconds, expectedSeconds]);
});

test('a seek while paused announces the step', async () => {
    const { accessibility } = await openTutorial();

    await pressButton('Forward one step');

    expect(accessibility.announcements).toEqual([`Step 2: ${steps[1].caption}`]);
});

test('Forward in the last step says so and does not seek', async () => {
    const { video, accessibility } = await playTutorial();
    const timeSeconds = steps.at(-1).startSeconds + 1;
    await applyExternalChange(() => video.advanceTo(timeSeconds));

    await pressButton('Forward one step');

    expect(video.currentTime).toBe(timeSeconds);
    expect(accessibility.announcements).toEqual(['This is the last step']);
});

test('a transcript row plays both players from its step', async () => {
    const { video, audio } = await openTutorial();

    await pressButton(`${steps[3].caption}. ${steps[3].description}`);

    const expectedState = { playing: true, currentTime: steps[3].startSeconds };
    expect([video, audio]).toMatchObject([expectedState, expectedState]);
});

test('the progress bar reports the current step', async () => {
    const { video } = await playTutorial();

    await applyExternalChange(() => video.advanceTo(steps[2].startSeconds + 1));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: `Step 3 of ${steps.length}` });
});

test.each([true, false])(
    'with isScreenReaderEnabled %s, descriptions start the same',
    async (isScreenReaderEnabled) => {
        const { audio } = await openTutorial({ isScreenReaderEnabled });

        expect(
            screen.getByRole('switch', { name: 'Audio descriptions', checked: isScreenReaderEnabled }),
        ).toBeOnTheScreen();
        expect(audio.muted).toBe(!isScreenReaderEnabled);
    },
);

test('the switch turns descriptions off while a screen reader runs', async () => {
    const { audio } = await openTutorial({ isScreenReaderEnabled: true });

    await pressControl('switch', 'Audio descriptions');

    expect(audio.muted).toBe(true);
});

test('descriptions play with the silent switch on', async () => {
    jest.mocked(setAudioModeAsync).mockClear();

    await openTutorial();

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test('a video error shows an accessible message and keeps the transcript', async () => {
    const { video } = await openTutorial();

    await applyExternalChange(() => video.emit('statusChange', { status: 'error' }));

    expect(screen.getByText(/This video could not be played/)).toBeOnTheScreen();
    expect(screen.getByText(steps[0].description)).toBeOnTheScreen();
    expect(findInaccessibleControls()).toEqual([]);
});

test('Retry after a video error plays with a new player', async () => {
    const { video } = await openTutorial();
    await applyExternalChange(() => video.emit('statusChange', { status: 'error' }));

    await pressButton('Retry');
    await pressButton('Play');

    expect([video.isReleased, latestPlayers.video.playing]).toEqual([true, true]);
});

test('a description track error shows a message', async () => {
    const { audio } = await openTutorial({ isScreenReaderEnabled: true });

    await applyExternalChange(() => audio.emit('playbackStatusUpdate', { error: 'Decoder failed' }));

    expect(screen.getByText(/The spoken descriptions could not be played/)).toBeOnTheScreen();
});
