import type { ReactNode } from 'react';
import { DependenciesContext, useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import type { Dependencies } from '@/types/dependencies';
import { AppearanceProvider } from './AppearanceProvider';
import { ConfirmationProvider } from './ConfirmationProvider';
import { DataProvider } from './DataProvider';
import { DateFormatProvider } from './DateFormatProvider';
import { LockGate } from './LockGate';
import { OverlayHost } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactNode {
    const { systemUi } = useDependencies();
    const { appearance } = useSettings();
    return (
        <AppearanceProvider appearance={appearance} systemUi={systemUi}>
            {children}
        </AppearanceProvider>
    );
}

interface RootProvidersProps {
    dependencies: Dependencies;
    children: ReactNode;
}

/** The providers that need an open database. */
export function RootProviders({ dependencies, children }: RootProvidersProps): ReactNode {
    return (
        <DependenciesContext value={dependencies}>
            <ToastProvider>
                <DataProvider>
                    <StoredAppearanceProvider>
                        <DateFormatProvider>
                            <ConfirmationProvider>
                                <LockGate>
                                    <OverlayHost>{children}</OverlayHost>
                                </LockGate>
                            </ConfirmationProvider>
                        </DateFormatProvider>
                    </StoredAppearanceProvider>
                </DataProvider>
            </ToastProvider>
        </DependenciesContext>
    );
}
