/** Operations on a muted video and its description track. The video is the clock; the track follows it. */
import type { AudioPlayer } from 'expo-audio';
import type { VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
// A seek takes time itself, so a smaller limit could make the track seek continuously.
const MAX_DRIFT_SECONDS = 0.5;

export interface MediaPlayers {
    video: VideoPlayer;
    description: AudioPlayer;
}

export function configureVideo(video: VideoPlayer): void {
    video.muted = true;
    video.allowsExternalPlayback = false;
    video.audioMixingMode = 'mixWithOthers';
    video.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

export function setDescriptionMuted(description: AudioPlayer, isMuted: boolean): void {
    description.muted = isMuted;
}

function seekDescription(description: AudioPlayer, timeSeconds: number): void {
    // iOS defaults both tolerances to infinity.
    void description.seekTo(timeSeconds, 0, 0);
}

export function seekPlayers({ video, description }: MediaPlayers, timeSeconds: number): void {
    video.currentTime = timeSeconds;
    seekDescription(description, timeSeconds);
}

export function pausePlayers({ video, description }: MediaPlayers): void {
    video.pause();
    description.pause();
}

export function correctDrift({ video, description }: MediaPlayers): void {
    if (description.playing && Math.abs(description.currentTime - video.currentTime) > MAX_DRIFT_SECONDS) {
        seekDescription(description, video.currentTime);
    }
}
