/** Replaces expo-video and expo-audio, which need a native runtime, with test/fakes/mediaPlayers. */
jest.mock('expo-video', () => ({
    useVideoPlayer: require('../fakes/mediaPlayers').useFakeVideoPlayer,
    VideoView: () => null,
}));

jest.mock('expo-audio', () => ({
    useAudioPlayer: require('../fakes/mediaPlayers').useFakeAudioPlayer,
    setAudioModeAsync: jest.fn(async () => {}),
}));
