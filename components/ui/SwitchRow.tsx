import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    label: string;
    description?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch inside it only shows the state. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Touchable
            role="switch"
            label={label}
            accessibilityHint={description}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            className={useIsLargeText() ? 'gap-3 px-4 py-3' : 'flex-row items-center gap-3 px-4 py-3'}
        >
            <View className="shrink grow gap-0.5">
                <AppText variant="headline">{label}</AppText>
                {description && (
                    <AppText variant="detail" color="muted">
                        {description}
                    </AppText>
                )}
            </View>
            <View aria-hidden className="pointer-events-none">
                <Switch
                    accessible={false}
                    tabIndex={-1}
                    role="none"
                    isSelected={isOn}
                    animation={{ backgroundColor: { value: [colors['field-border'], colors.accent] } }}
                >
                    <Switch.Thumb
                        animation={{
                            backgroundColor: { value: [colors.surface, colors['accent-foreground']] },
                        }}
                    />
                </Switch>
            </View>
        </Touchable>
    );
}
