import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHorizontalPadding } from './useContentPadding';

interface FooterBarProps {
    /** Receives the height that the bar covers above an open keyboard. */
    onHeightChange?: (height: number) => void;
    children: ReactNode;
}

/** Holds a screen's main actions under its content, and above the keyboard. */
export function FooterBar({ onHeightChange, children }: FooterBarProps): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const paddingHorizontal = useHorizontalPadding();
    return (
        <KeyboardStickyView offset={{ opened: bottom }}>
            <View
                onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - bottom)}
                className="border-t border-separator bg-surface pt-3"
                style={{ paddingHorizontal, paddingBottom: bottom + 12 }}
            >
                {children}
            </View>
        </KeyboardStickyView>
    );
}
