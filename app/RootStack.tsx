import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScreenTitleContext } from '@/components/shell/screenTitle';
import { useDeviceState } from '@/hooks/useSettings';
import type { RootStackParamList } from '@/types/routes';
import { ReminderHandler } from './appointments/ReminderHandler';
import { ClientHomeScreen } from './clients/ClientHomeScreen';
import { planScreens } from './planScreens';
import { Stack } from './stack';
import { useStackAppearance } from './useStackAppearance';
import { workerScreens } from './workerScreens';

export function RootStack(): ReactNode {
    const { theme, screenOptions } = useStackAppearance();
    const navigationRef = useNavigationContainerRef<RootStackParamList>();
    const [isReady, setIsReady] = useState(false);
    const clientViewClientId = useDeviceState('clientViewClientId');
    const previousClientIdRef = useRef(clientViewClientId);

    // Leaving client view resets the stack to the caseload, from where this reopens the client's hub.
    useEffect(() => {
        if (clientViewClientId === null && previousClientIdRef.current !== null) {
            navigationRef.navigate('ClientHub', { clientId: previousClientIdRef.current });
        }
        previousClientIdRef.current = clientViewClientId;
    }, [clientViewClientId, navigationRef]);

    return (
        <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
            <Stack.Navigator
                screenOptions={screenOptions}
                screenLayout={({ options, children }) => (
                    <ScreenTitleContext value={options.title}>{children}</ScreenTitleContext>
                )}
            >
                {/* Screens that are not registered cannot be reached by any navigation action. */}
                {clientViewClientId === null ? (
                    workerScreens
                ) : (
                    <Stack.Screen
                        name="ClientHome"
                        component={ClientHomeScreen}
                        initialParams={{ clientId: clientViewClientId }}
                        options={{ title: 'Client view' }}
                    />
                )}
                <Stack.Group navigationKey={clientViewClientId ?? 'worker'}>{planScreens}</Stack.Group>
            </Stack.Navigator>
            {isReady && <ReminderHandler navigationRef={navigationRef} />}
        </NavigationContainer>
    );
}
