import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { recordPressedControl } from '@/stores/dialogStore';
import { AppText } from './AppText';
import { joinClassNames } from './classNames';
import { Icon } from './Icon';

const VARIANTS = {
    primary: { className: 'bg-accent border-outline', color: 'accent-foreground' },
    secondary: { className: 'bg-accent-tint border-outline', color: 'accent' },
    plain: { className: 'bg-transparent border-outline', color: 'accent' },
    danger: { className: 'bg-danger border-outline', color: 'accent-foreground' },
    dangerSoft: { className: 'bg-danger-tint border-outline', color: 'danger' },
} as const;

export interface AppButtonProps {
    label: string;
    /** Overrides the accessible name. It must begin with label. */
    accessibilityLabel?: string;
    onPress: () => void;
    icon?: LucideIcon;
    variant?: keyof typeof VARIANTS;
    isBusy?: boolean;
    isDisabled?: boolean;
    /** For layout only, such as `grow` or `self-start`. */
    className?: string;
}

export function AppButton({
    label,
    accessibilityLabel,
    onPress,
    icon,
    variant = 'primary',
    isBusy = false,
    isDisabled = false,
    className,
}: AppButtonProps): ReactNode {
    const ref = useRef<View>(null);
    const { colors } = useTheme();
    const isLargeText = useIsLargeText();
    const { color, className: variantClassName } = VARIANTS[variant];

    function handlePress(): void {
        if (!isBusy) {
            recordPressedControl(ref.current);
            onPress();
        }
    }

    return (
        <Button
            ref={ref}
            feedbackVariant="scale"
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            onPress={handlePress}
            className={joinClassNames(
                'h-auto min-h-[50px] max-w-full rounded-[26px] border px-4 py-2.5 active:opacity-80',
                variantClassName,
                className,
            )}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                icon && !isLargeText && <Icon icon={icon} color={color} />
            )}
            <AppText weight="semibold" color={color} className="shrink text-center">
                {label}
            </AppText>
        </Button>
    );
}
