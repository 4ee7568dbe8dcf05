import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { Uniwind, useCSSVariable } from 'uniwind';
import type { Appearance } from '@/domain/settings';
import { useAccessibilitySettings } from '@/hooks/useAccessibilitySettings';
import { COLOR_NAMES, ThemeContext, type Theme } from '@/hooks/useTheme';
import type { SystemUi } from '@/types/device';

const COLOR_VARIABLES = COLOR_NAMES.map((name) => `--color-${name}`);

interface AppearanceProviderProps {
    appearance: Appearance;
    systemUi: SystemUi;
    children: ReactNode;
}

/** Selects one of the four themes, applies it to the system UI, and then hides the splash screen. */
export function AppearanceProvider({ appearance, systemUi, children }: AppearanceProviderProps): ReactNode {
    const { isHighContrastEnabled, isReduceMotionEnabled } = useAccessibilitySettings();
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
    const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';

    useLayoutEffect(() => {
        Uniwind.setTheme(isHighContrastEnabled ? `${colorScheme}-contrast` : appearance);
        // Setting a contrast theme resets the native color scheme, so this call must come second.
        systemUi.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance, colorScheme, isHighContrastEnabled, systemUi]);

    const colorValues = useCSSVariable(COLOR_VARIABLES);
    const theme = useMemo<Theme>(
        () => ({
            colorScheme,
            colors: Object.fromEntries(
                COLOR_NAMES.map((name, index) => [name, colorValues[index]]),
            ) as Theme['colors'],
        }),
        [colorScheme, colorValues],
    );

    useEffect(() => {
        void systemUi.setBackgroundColor(theme.colors.background);
        systemUi.hideSplashScreen();
    }, [systemUi, theme]);

    return (
        <ThemeContext value={theme}>
            <HeroUINativeProviderRaw
                config={{
                    animation: isReduceMotionEnabled ? 'disable-all' : undefined,
                    devInfo: { stylingPrinciples: false },
                }}
            >
                <StatusBar style={barContentStyle} />
                <NavigationBar style={barContentStyle} />
                <View className="flex-1 bg-background">{children}</View>
            </HeroUINativeProviderRaw>
        </ThemeContext>
    );
}
