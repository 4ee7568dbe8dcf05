import '@/global.css';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from '@/components/ui/fonts';
import { AccessibilityProvider } from '@/providers/AccessibilityProvider';
import { RootProviders } from '@/providers/RootProviders';
import { openRecords } from '@/services/openRecords';
import { removeOldExports } from '@/services/removeOldExports';
import type { DeviceDependencies } from '@/types/dependencies';
import { RootStack } from './RootStack';
import { RecoveryScreen } from './startup/RecoveryScreen';

interface AppProps {
    dependencies: DeviceDependencies;
}

function AppContent({ dependencies }: AppProps): ReactNode {
    const { systemUi } = dependencies;
    const [result, setResult] = useState(() => openRecords(dependencies));

    if (result.status !== 'opened') {
        return (
            <RecoveryScreen
                cause={result.status}
                systemUi={systemUi}
                onRetry={() => setResult(openRecords(dependencies))}
            />
        );
    }
    return (
        <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen cause="renderError" systemUi={systemUi} onRetry={resetErrorBoundary} />
            )}
        >
            <RootProviders dependencies={result.dependencies}>
                <RootStack />
            </RootProviders>
        </ErrorBoundary>
    );
}

export function App({ dependencies }: AppProps): ReactNode {
    // With fontError set, text falls back to the system font.
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

    useEffect(() => void removeOldExports(dependencies), [dependencies]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <AccessibilityProvider accessibility={dependencies.accessibility}>
                        {(areFontsLoaded || fontError) && <AppContent dependencies={dependencies} />}
                    </AccessibilityProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
