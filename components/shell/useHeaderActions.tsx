import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** Without an icon, the label is shown as text, and moves into the content at large text. */
export interface HeaderAction {
    label: string;
    /** Overrides the accessible name of a text action. It must begin with label. */
    accessibilityLabel?: string;
    icon?: LucideIcon;
    onPress: () => void;
}

/** Puts actions in the stack's header. The header re-renders only when their labels change. */
export function useHeaderActions(actions: HeaderAction[]): void {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const headerActions = actions.filter((action) => action.icon ?? !isLargeText);
    const actionsRef = useRef(headerActions);
    const labelKey = headerActions.map((action) => action.label).join();

    useLayoutEffect(() => {
        actionsRef.current = headerActions;
    });

    useEffect(() => {
        if (labelKey === '') {
            return undefined;
        }
        const buttons = actionsRef.current.map(({ label, accessibilityLabel, icon }, index) => {
            const handlePress = (): void => actionsRef.current[index]?.onPress();
            return icon ? (
                <IconButton key={label} label={label} icon={icon} onPress={handlePress} />
            ) : (
                <Touchable
                    key={label}
                    label={accessibilityLabel ?? label}
                    onPress={handlePress}
                    className="items-center justify-center px-2"
                >
                    <AppText weight="semibold" color="accent">
                        {label}
                    </AppText>
                </Touchable>
            );
        });
        navigation.setOptions({ headerRight: () => <View className="flex-row">{buttons}</View> });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, labelKey]);
}
