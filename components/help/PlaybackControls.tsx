import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPlaybackTime, getStepIndex, type Transcript } from '@/domain/help/tutorial';
import { useAnnounce } from '@/hooks/useAnnounce';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import type { TutorialPlayback } from './useTutorialPlayback';

interface PlaybackControlsProps {
    transcript: Transcript;
    playback: TutorialPlayback;
}

/** Back and Forward move by whole steps, so that a description never starts in the middle of a sentence. */
export function PlaybackControls({ transcript, playback }: PlaybackControlsProps): ReactNode {
    const { steps, durationSeconds } = transcript;
    const { timeSeconds, isPlaying } = playback;
    const announce = useAnnounce();
    const stepIndex = getStepIndex(steps, timeSeconds);
    const stepLabel = `Step ${stepIndex + 1} of ${steps.length}`;

    function seekToStep(targetIndex: number): void {
        const step = steps[targetIndex];
        if (!step) {
            announce('This is the last step');
            return;
        }
        playback.seekTo(step.startSeconds);
        if (!isPlaying) {
            announce(`Step ${targetIndex + 1}: ${step.caption}`);
        }
    }

    return (
        <View className="px-1">
            <View
                accessible
                role="progressbar"
                aria-label="Video progress"
                aria-valuemin={1}
                aria-valuemax={steps.length}
                aria-valuenow={stepIndex + 1}
                aria-valuetext={stepLabel}
                className="gap-1.5"
            >
                <View className="h-1.5 overflow-hidden rounded-full border border-outline bg-separator">
                    <View
                        className="h-full bg-accent"
                        style={{ width: `${(100 * timeSeconds) / durationSeconds}%` }}
                    />
                </View>
                <View className="flex-row flex-wrap justify-between gap-x-3">
                    <AppText variant="caption" color="muted">
                        {stepLabel}
                    </AppText>
                    <AppText variant="caption" color="muted" className="tabular-nums">
                        {formatPlaybackTime(timeSeconds)} / {formatPlaybackTime(durationSeconds)}
                    </AppText>
                </View>
            </View>
            <View className="flex-row items-center justify-between">
                <IconButton label="Replay" icon={RotateCcw} onPress={() => playback.playFrom(0)} />
                <IconButton
                    label="Back one step"
                    icon={SkipBack}
                    onPress={() => seekToStep(Math.max(0, stepIndex - 1))}
                />
                <Touchable
                    label={isPlaying ? 'Pause' : 'Play'}
                    onPress={playback.togglePlayback}
                    className="size-14 items-center justify-center rounded-full bg-accent"
                >
                    <Icon icon={isPlaying ? Pause : Play} size={22} color="accent-foreground" isFilled />
                </Touchable>
                <IconButton
                    label="Forward one step"
                    icon={SkipForward}
                    onPress={() => seekToStep(stepIndex + 1)}
                />
                {/* Balances Replay, so that Play is centered. */}
                <View className="w-12" />
            </View>
        </View>
    );
}
