import { useCallback, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SCREEN_PADDING } from '@/constants/layout';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { ScrollIntoViewContext, type ScrollIntoView } from '@/hooks/useScrollIntoView';
import { useIsLargeText } from '@/hooks/useTextScale';
import { FloatingButton } from './FloatingButton';
import { FooterBar } from './FooterBar';
import { ScreenIntro, type ScreenFrameProps } from './ScreenIntro';
import { useContentPadding } from './useContentPadding';

export interface ScrollScreenProps extends ScreenFrameProps {
    /** Stays above the keyboard. At large text it follows the content. */
    footer?: ReactNode;
    scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
    children: ReactNode;
}

/** The frame of a screen whose content is bounded. Children are spaced 12 points apart. */
export function ScrollScreen({
    footer,
    scrollViewRef,
    children,
    ...frameProps
}: ScrollScreenProps): ReactNode {
    const isLargeText = useIsLargeText();
    const { isReduceMotionEnabled } = useAccessibilitySettings();
    const floatingAction = isLargeText ? undefined : frameProps.floatingAction;
    const padding = useContentPadding(floatingAction !== undefined);
    const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const scrollRef = scrollViewRef ?? ownScrollRef;
    const contentRef = useRef<View>(null);
    const [footerHeight, setFooterHeight] = useState(0);

    const scrollIntoView = useCallback<ScrollIntoView>(
        (view) => {
            if (contentRef.current) {
                view?.measureLayout(contentRef.current, (_left, top) =>
                    scrollRef.current?.scrollTo({
                        y: Math.max(0, top - SCREEN_PADDING),
                        animated: !isReduceMotionEnabled,
                    }),
                );
            }
        },
        [isReduceMotionEnabled, scrollRef],
    );

    return (
        <ScrollIntoViewContext value={scrollIntoView}>
            <View className="flex-1">
                <KeyboardAwareScrollView
                    ref={scrollRef}
                    bottomOffset={footerHeight + SCREEN_PADDING}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ flexGrow: 1 }}
                >
                    <View ref={contentRef} collapsable={false} className="grow gap-3 pt-1" style={padding}>
                        <ScreenIntro {...frameProps} />
                        {children}
                        {isLargeText && footer}
                    </View>
                </KeyboardAwareScrollView>
                {!isLargeText && footer && <FooterBar onHeightChange={setFooterHeight}>{footer}</FooterBar>}
                {floatingAction && <FloatingButton {...floatingAction} />}
            </View>
        </ScrollIntoViewContext>
    );
}
