import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentPadding } from './useContentPadding';

/** The frame of a screen that is drawn outside the stack, such as the lock and recovery screens. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
    const { top } = useSafeAreaInsets();
    const padding = useContentPadding(false);
    return (
        <ScrollView
            className="flex-1 bg-background"
            contentContainerStyle={{ flexGrow: 1, paddingTop: top, ...padding }}
        >
            {children}
        </ScrollView>
    );
}
