import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScreenTitleContext } from '@/components/shell/screenTitle';
import type { RootStackParamList } from '@/types/routes';
import { CaseloadScreen } from './clients/CaseloadScreen';
import { ClientFormScreen } from './clients/ClientFormScreen';
import { ClientHubScreen } from './clients/ClientHubScreen';
import { useStackAppearance } from './useStackAppearance';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
    const { theme, screenOptions } = useStackAppearance();
    return (
        <NavigationContainer theme={theme}>
            <Stack.Navigator
                screenOptions={screenOptions}
                screenLayout={({ options, children }) => (
                    <ScreenTitleContext value={options.title}>{children}</ScreenTitleContext>
                )}
            >
                <Stack.Screen
                    name="Caseload"
                    component={CaseloadScreen}
                    options={{ title: 'Caseload', headerTitle: '' }}
                />
                <Stack.Screen
                    name="ClientForm"
                    component={ClientFormScreen}
                    options={({ route }) => ({ title: route.params.clientId ? 'Edit client' : 'New client' })}
                />
                <Stack.Screen
                    name="ClientHub"
                    component={ClientHubScreen}
                    options={{ title: 'Client', headerTitle: '' }}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
