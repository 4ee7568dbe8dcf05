import { useState, type ReactNode } from 'react';
import { TutorialPlayer } from '@/components/help/TutorialPlayer';
import { TUTORIALS } from '@/components/help/tutorials';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import type { ScreenProps } from '@/types/routes';

export function TutorialScreen({ route }: ScreenProps<'Tutorial'>): ReactNode {
    const tutorial = TUTORIALS[route.params.tutorialId];
    const [retryCount, setRetryCount] = useState(0);
    return (
        <ScrollScreen
            heading={
                <AppText isHeading variant="title" className="text-center">
                    {tutorial.title}
                </AppText>
            }
        >
            <TutorialPlayer
                key={retryCount}
                tutorial={tutorial}
                onRetry={() => setRetryCount(retryCount + 1)}
            />
        </ScrollScreen>
    );
}
