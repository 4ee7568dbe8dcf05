import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface ToolbarAction {
    label: string;
    icon: LucideIcon;
    isDisabled?: boolean;
    isDestructive?: boolean;
    onPress: () => void;
}

export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <View className={joinClassNames('gap-1 px-4 pb-3', !isLargeText && 'flex-row flex-wrap')}>
            {actions.map(({ label, icon, isDisabled = false, isDestructive = false, onPress }) => {
                const color = isDestructive ? 'danger' : 'accent';
                return (
                    <Touchable
                        key={label}
                        label={label}
                        disabled={isDisabled}
                        onPress={onPress}
                        className={joinClassNames(
                            'grow items-center justify-center gap-0.5 rounded-field border border-outline px-1 py-2',
                            isDestructive ? 'bg-danger-tint' : 'bg-accent-tint',
                            isDisabled && 'opacity-40',
                        )}
                    >
                        {!isLargeText && <Icon icon={icon} size={18} color={color} />}
                        <AppText variant="caption" weight="semibold" color={color} className="text-center">
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
