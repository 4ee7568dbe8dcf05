import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../ui/Icon';

interface TutorialPosterProps {
    source: number;
    playIconSize: number;
}

/** Decorative. Covers its parent, which sets the size and the corner radius. */
export function TutorialPoster({ source, playIconSize }: TutorialPosterProps): ReactNode {
    return (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
            <Image source={source} style={{ position: 'absolute', width: '100%', height: '100%' }} />
            <View
                className="rounded-full border-2 border-agenda-foreground bg-agenda"
                style={{ padding: playIconSize * 0.7 }}
            >
                <Icon icon={Play} size={playIconSize} color="agenda-foreground" isFilled />
            </View>
        </View>
    );
}
