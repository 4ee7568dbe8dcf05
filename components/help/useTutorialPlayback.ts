import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsLocked } from '@/stores/lockStore';
import { configureVideo, correctDrift, pausePlayers, seekPlayers, setDescriptionMuted } from './mediaPlayers';
import type { Tutorial } from './tutorials';

export interface TutorialPlayback {
    video: VideoPlayer;
    timeSeconds: number;
    isPlaying: boolean;
    hasVideoError: boolean;
    hasDescriptionError: boolean;
    togglePlayback: () => void;
    seekTo: (timeSeconds: number) => void;
    playFrom: (timeSeconds: number) => void;
}

/**
 * The libraries' hooks release both players on unmount, which stops them. A released player throws
 * on any call, so no effect here uses a player in its cleanup.
 */
export function useTutorialPlayback(tutorial: Tutorial, isDescriptionOn: boolean): TutorialPlayback {
    const { appLifecycle } = useDependencies();
    const isFocused = useIsFocused();
    const isLocked = useIsLocked();
    const video = useVideoPlayer(tutorial.video, configureVideo);
    // By default, pausing the track deactivates the iOS audio session, which interrupts the video.
    const description = useAudioPlayer(tutorial.descriptionTrack, { keepAudioSessionActive: true });
    const players = useMemo(() => ({ video, description }), [video, description]);
    const { isPlaying } = useEvent(video, 'playingChange', { isPlaying: false });
    const { status } = useEvent(video, 'statusChange', { status: video.status });
    const [timeSeconds, setTimeSeconds] = useState(0);
    const [hasDescriptionError, setHasDescriptionError] = useState(false);

    useEffect(() => {
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() =>
            setHasDescriptionError(true),
        );
    }, []);

    useEffect(() => setDescriptionMuted(description, !isDescriptionOn), [description, isDescriptionOn]);

    useEffect(() => {
        if (isLocked || !isFocused) {
            pausePlayers(players);
        }
    }, [players, isLocked, isFocused]);

    useEffect(
        () => appLifecycle.subscribe((appStatus) => appStatus !== 'active' && pausePlayers(players)),
        [appLifecycle, players],
    );

    useEventListener(video, 'playingChange', (event) =>
        event.isPlaying ? description.play() : description.pause(),
    );

    useEventListener(video, 'timeUpdate', () => {
        if (video.playing) {
            setTimeSeconds(video.currentTime);
            correctDrift(players);
        }
    });

    useEventListener(video, 'playToEnd', () => {
        pausePlayers(players);
        seekTo(0);
    });

    useEventListener(description, 'playbackStatusUpdate', (event) => {
        if (event.error) {
            setHasDescriptionError(true);
        }
        // expo-audio resumes by itself after a phone call and on return to the foreground.
        if (event.playing && !video.playing) {
            description.pause();
        }
    });

    function seekTo(targetSeconds: number): void {
        seekPlayers(players, targetSeconds);
        setTimeSeconds(targetSeconds);
    }

    return {
        video,
        timeSeconds,
        isPlaying,
        hasVideoError: status === 'error',
        hasDescriptionError,
        togglePlayback: () => (isPlaying ? pausePlayers(players) : video.play()),
        seekTo,
        playFrom(targetSeconds) {
            seekTo(targetSeconds);
            video.play();
        },
    };
}
