import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { TUTORIAL_FRAME_SIZE } from '@/domain/help/tutorial';
import { useHorizontalPadding } from '../shell/useContentPadding';
import { TutorialPoster } from './TutorialPoster';
import type { TutorialPlayback } from './useTutorialPlayback';

const ASPECT_RATIO = TUTORIAL_FRAME_SIZE.width / TUTORIAL_FRAME_SIZE.height;
/** Leaves room for the title above and the controls below. */
const WINDOW_HEIGHT_FRACTION = 0.6;
/** Keeps the captions legible in a short window. */
const MIN_WIDTH = 220;

interface TutorialPictureProps {
    poster: number;
    playback: TutorialPlayback;
}

/** Hidden from assistive technology: the transcript has its content, and a tap only repeats the Play button. */
export function TutorialPicture({ poster, playback }: TutorialPictureProps): ReactNode {
    const windowSize = useWindowDimensions();
    const contentWidth = windowSize.width - 2 * useHorizontalPadding();
    const preferredWidth = Math.max(MIN_WIDTH, windowSize.height * WINDOW_HEIGHT_FRACTION * ASPECT_RATIO);
    return (
        <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={playback.togglePlayback}
            className="self-center overflow-hidden rounded-card bg-agenda"
            style={{ width: Math.min(contentWidth, preferredWidth), aspectRatio: ASPECT_RATIO }}
        >
            <View className="pointer-events-none absolute inset-0">
                <VideoView
                    player={playback.video}
                    nativeControls={false}
                    playsInline
                    allowsVideoFrameAnalysis={false}
                    // Android's default surface ignores the rounded corners and the stack's transitions.
                    surfaceType="textureView"
                    style={{ width: '100%', height: '100%' }}
                />
            </View>
            {!playback.isPlaying && playback.timeSeconds === 0 && (
                <TutorialPoster source={poster} playIconSize={30} />
            )}
        </Pressable>
    );
}
