import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { useFontScale, useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

const TARGET_STYLE: ViewStyle = { minHeight: 48, minWidth: 48, justifyContent: 'center' };
const STACKED_STYLE: ViewStyle = { flexDirection: 'column', alignItems: 'stretch', paddingTop: 12 };

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    /** Visible content that is part of the target. Without it, only the circle is drawn. */
    children?: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, children }: CheckboxProps): ReactNode {
    const { colors } = useTheme();
    const { isReduceMotionEnabled } = useAccessibilitySettings();
    const fontScale = useFontScale();
    const isStacked = useIsLargeText() && Boolean(children);
    return (
        <BouncyCheckbox
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            useBuiltInState={false}
            isChecked={isChecked}
            onPress={() => onChange(!isChecked)}
            // The library's own long-press handler would swallow a slow tap.
            onLongPress={() => onChange(!isChecked)}
            size={fontScale > 1 ? 32 : 26}
            fillColor={colors.accent}
            bounceEffectIn={isReduceMotionEnabled ? 1 : 0.85}
            bounceEffectOut={1}
            style={[TARGET_STYLE, isStacked && STACKED_STYLE]}
            innerIconStyle={{
                borderWidth: 2,
                borderColor: isChecked ? colors.accent : colors['field-border'],
            }}
            iconComponent={isChecked && <Icon icon={Check} size={16} color="accent-foreground" />}
            disableText={!children}
            textComponent={
                <View className={isStacked ? 'gap-0.5 py-2.5' : 'flex-1 gap-0.5 py-2.5 pl-3'}>
                    {children}
                </View>
            }
        />
    );
}
