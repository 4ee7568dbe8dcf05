import { useEffect, useState } from 'react';

/** As a native shared object does, a player throws on any call after its release. */
class FakePlayer {
    currentTime = 0;
    muted = false;
    playing = false;
    isReleased = false;
    private listeners = new Set<{ eventName: string; listener: (event?: object) => void }>();

    addListener(eventName: string, listener: (event?: object) => void) {
        const entry = { eventName, listener };
        this.listeners.add(entry);
        return { remove: () => this.listeners.delete(entry) };
    }

    emit(eventName: string, event?: object) {
        this.listeners.forEach((entry) => entry.eventName === eventName && entry.listener(event));
    }

    play() {
        this.setPlaying(true);
    }

    pause() {
        this.setPlaying(false);
    }

    release() {
        this.playing = false;
        this.isReleased = true;
    }

    protected assertNotReleased() {
        if (this.isReleased) {
            throw new Error(`${this.constructor.name} was called after release`);
        }
    }

    protected setPlaying(isPlaying: boolean) {
        this.assertNotReleased();
        this.playing = isPlaying;
    }
}

export class FakeVideoPlayer extends FakePlayer {
    status = 'readyToPlay';
    allowsExternalPlayback = true;

    advanceTo(currentTime: number) {
        this.currentTime = currentTime;
        this.emit('timeUpdate', { currentTime });
    }

    protected setPlaying(isPlaying: boolean) {
        const hasChanged = isPlaying !== this.playing;
        super.setPlaying(isPlaying);
        if (hasChanged) {
            this.emit('playingChange', { isPlaying });
        }
    }
}

export class FakeAudioPlayer extends FakePlayer {
    /** iOS defaults both tolerances to infinity, so only a seek with zero tolerances is applied. */
    async seekTo(seconds: number, toleranceMsBefore?: number, toleranceMsAfter?: number) {
        this.assertNotReleased();
        if (toleranceMsBefore === 0 && toleranceMsAfter === 0) {
            this.currentTime = seconds;
        }
    }
}

/** The players that were created last. */
export const latestPlayers = {} as { video: FakeVideoPlayer; audio: FakeAudioPlayer };

function useReleasedOnUnmount<Player extends FakePlayer>(createPlayer: () => Player) {
    const [player] = useState(createPlayer);
    useEffect(() => () => player.release(), [player]);
    return player;
}

function createVideoPlayer(setUp: (player: FakeVideoPlayer) => void) {
    latestPlayers.video = new FakeVideoPlayer();
    setUp(latestPlayers.video);
    return latestPlayers.video;
}

function createAudioPlayer() {
    latestPlayers.audio = new FakeAudioPlayer();
    return latestPlayers.audio;
}

export function useFakeVideoPlayer(_source: number, setUp: (player: FakeVideoPlayer) => void) {
    return useReleasedOnUnmount(() => createVideoPlayer(setUp));
}

export function useFakeAudioPlayer() {
    return useReleasedOnUnmount(createAudioPlayer);
}
