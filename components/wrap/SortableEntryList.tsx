import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
    ReducedMotionConfig,
    ReduceMotion,
    useReducedMotion,
    type AnimatedRef,
} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ANIMATION_DURATION_MS } from '@/constants/timeouts';
import type { WrapEntry } from '@/domain/wrap';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { Separator } from '../ui/Card';

// Long enough that a scroll which starts on a handle does not reorder the list.
const DRAG_ACTIVATION_DELAY_MS = 120;

/** Auto-scroll reads the scroll view on the UI thread, which needs an animated ref. */
export type AnimatedScrollViewRef = AnimatedRef<KeyboardAwareScrollViewRef>;

interface SortableEntryListProps {
    entries: WrapEntry[];
    scrollViewRef: AnimatedScrollViewRef;
    /** A row is dragged by the Sortable.Handle that it contains. */
    renderRow: (entry: WrapEntry, index: number) => ReactNode;
    /** Not called when a row is dropped at its original index. */
    onDrop: (entry: WrapEntry, targetIndex: number) => void;
}

export function SortableEntryList({
    entries,
    scrollViewRef,
    renderRow,
    onDrop,
}: SortableEntryListProps): ReactNode {
    const { isReduceMotionEnabled } = useAccessibilitySettings();
    const wasReduceMotionEnabledAtLaunch = useReducedMotion();

    return (
        <>
            {/* The library animates displaced rows by Reanimated's setting, which is read only at launch. */}
            {isReduceMotionEnabled && !wasReduceMotionEnabledAtLaunch && (
                <ReducedMotionConfig mode={ReduceMotion.Always} />
            )}
            <Sortable.Grid
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={({ item, index }) => (
                    <View className="bg-surface">
                        {renderRow(item, index)}
                        <Separator />
                    </View>
                )}
                onDragEnd={({ fromIndex, toIndex }) => {
                    const entry = entries[fromIndex];
                    if (entry && toIndex !== fromIndex) {
                        onDrop(entry, toIndex);
                    }
                }}
                customHandle
                scrollableRef={scrollViewRef}
                overDrag="vertical"
                enableActiveItemSnap={false}
                dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
                activationAnimationDuration={ANIMATION_DURATION_MS}
                dropAnimationDuration={ANIMATION_DURATION_MS}
                activeItemScale={isReduceMotionEnabled ? 1 : 1.02}
                itemsLayoutTransitionMode="reorder"
                itemEntering={null}
                itemExiting={null}
            />
        </>
    );
}
