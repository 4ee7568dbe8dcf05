import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RECORD_ICONS } from '../ui/recordIcons';

/** The empty state. It is compact because the sections below it are the action. */
export function WrapIntro(): ReactNode {
    return (
        <View className="flex-row gap-3 rounded-card border border-outline bg-violet-tint p-4">
            {!useIsLargeText() && <Icon icon={RECORD_ICONS.wrapEntries.icon} size={28} color="violet" />}
            <View className="flex-1 gap-1">
                <AppText isHeading variant="headline">
                    No entries yet
                </AppText>
                <AppText variant="detail">
                    A Wellness Recovery Action Plan says what keeps you well and what to do on harder days.
                    Start with any section.
                </AppText>
            </View>
        </View>
    );
}
