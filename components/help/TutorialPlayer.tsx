import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getStepIndex, type TutorialStep } from '@/domain/help/tutorial';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { Banner } from '../feedback/Banner';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { PlaybackControls } from './PlaybackControls';
import { TranscriptList } from './TranscriptList';
import { TutorialPicture } from './TutorialPicture';
import type { Tutorial } from './tutorials';
import { useTutorialPlayback } from './useTutorialPlayback';

const VIDEO_ERROR_MESSAGE = 'This video could not be played. The transcript below has every step.';
const DESCRIPTION_ERROR_MESSAGE =
    'The spoken descriptions could not be played. The transcript below has the same words.';

interface TutorialPlayerProps {
    tutorial: Tutorial;
    /** Called when the user asks to load the media again after an error. */
    onRetry: () => void;
}

export function TutorialPlayer({ tutorial, onRetry }: TutorialPlayerProps): ReactNode {
    const { isScreenReaderEnabled } = useAccessibilitySettings();
    const [descriptionChoice, setDescriptionChoice] = useState<boolean>();
    const isDescriptionOn = descriptionChoice ?? isScreenReaderEnabled;
    const playback = useTutorialPlayback(tutorial, isDescriptionOn);
    const { hasVideoError, hasDescriptionError } = playback;
    const scrollIntoView = useScrollIntoView();
    const playerRef = useRef<View>(null);

    function playStep(step: TutorialStep): void {
        scrollIntoView?.(playerRef.current);
        if (!hasVideoError) {
            playback.playFrom(step.startSeconds);
        }
    }

    return (
        <>
            <View ref={playerRef} collapsable={false} className="gap-3">
                {(hasVideoError || (hasDescriptionError && isDescriptionOn)) && (
                    <Banner
                        isAnnounced
                        tone="warning"
                        message={hasVideoError ? VIDEO_ERROR_MESSAGE : DESCRIPTION_ERROR_MESSAGE}
                        action={{ label: 'Retry', onPress: onRetry }}
                    />
                )}
                {!hasVideoError && (
                    <>
                        <TutorialPicture poster={tutorial.poster} playback={playback} />
                        <PlaybackControls transcript={tutorial} playback={playback} />
                        <Card>
                            <SwitchRow
                                label="Audio descriptions"
                                description="A voice says what happens on screen."
                                isOn={isDescriptionOn}
                                onChange={setDescriptionChoice}
                            />
                        </Card>
                    </>
                )}
            </View>
            <TranscriptList
                steps={tutorial.steps}
                currentIndex={getStepIndex(tutorial.steps, playback.timeSeconds)}
                onPressStep={playStep}
            />
        </>
    );
}
