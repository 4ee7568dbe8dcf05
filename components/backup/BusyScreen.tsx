import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useTheme } from '@/hooks/useTheme';
import { EmptyState } from '../feedback/EmptyState';
import { ScrollScreen } from '../shell/ScrollScreen';

/** Blocks Back for as long as it is mounted. A reset of the stack passes. */
export function BusyScreen({ title }: { title: string }): ReactNode {
    const navigation = useNavigation();
    const announce = useAnnounce();
    const { colors } = useTheme();

    useEffect(() => announce(title), [announce, title]);
    usePreventRemove(true, ({ data: { action } }) => {
        if (action.type === 'RESET') {
            navigation.dispatch(action);
        }
    });

    return (
        <ScrollScreen>
            <EmptyState
                illustration={
                    <View className="size-24 items-center justify-center rounded-full bg-accent-tint">
                        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
                    </View>
                }
                title={title}
                message="Keep Evenstep open. A large caseload can take a little while."
            />
        </ScrollScreen>
    );
}
