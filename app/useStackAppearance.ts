import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { BOLD_FONT_FAMILY } from '@/components/ui/fonts';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';

export function useStackAppearance(): { theme: Theme; screenOptions: NativeStackNavigationOptions } {
    const { colors, colorScheme } = useTheme();
    const { isReduceMotionEnabled } = useAccessibilitySettings();
    const isLargeText = useIsLargeText();
    return {
        theme: {
            dark: colorScheme === 'dark',
            fonts: DefaultTheme.fonts,
            colors: {
                primary: colors.accent,
                background: colors.background,
                card: colors.background,
                text: colors.foreground,
                border: colors.separator,
                notification: colors.danger,
            },
        },
        screenOptions: {
            animation: isReduceMotionEnabled ? 'none' : 'default',
            headerBackButtonDisplayMode: 'minimal',
            headerShadowVisible: false,
            headerTintColor: colors.accent,
            // The header cannot grow, so at large text ScreenIntro draws the title in the content.
            headerTitle: isLargeText ? '' : undefined,
            headerTitleAlign: 'center',
            headerTitleStyle: {
                fontFamily: BOLD_FONT_FAMILY,
                fontWeight: 'normal',
                fontSize: 17,
                color: colors.foreground,
            },
        },
    };
}
