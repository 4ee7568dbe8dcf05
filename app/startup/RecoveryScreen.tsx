import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { StandaloneScreen } from '@/components/shell/StandaloneScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import type { SystemUi } from '@/types/device';

const EXPLANATIONS = {
    newerVersion: {
        title: 'Update Evenstep',
        message:
            'Your records were saved by a newer version of the app. They have not been changed. Update Evenstep to open them.',
    },
    unreadable: {
        title: 'Could not open your records',
        message:
            'Nothing has been erased. Check that the phone has free storage, restart it, and try again. Do not delete the app: that would delete your records.',
    },
    renderError: {
        title: 'Something went wrong',
        message: 'Evenstep could not show that screen. Everything you saved is still on this phone.',
    },
};

interface RecoveryScreenProps {
    cause: keyof typeof EXPLANATIONS;
    systemUi: SystemUi;
    onRetry: () => void;
}

/** Needs no database, so it follows the system's appearance. */
export function RecoveryScreen({ cause, systemUi, onRetry }: RecoveryScreenProps): ReactNode {
    return (
        <AppearanceProvider appearance="system" systemUi={systemUi}>
            <StandaloneScreen>
                <EmptyState icon={CircleAlert} tone="warning" {...EXPLANATIONS[cause]}>
                    <AppButton label="Try again" onPress={onRetry} />
                </EmptyState>
            </StandaloneScreen>
        </AppearanceProvider>
    );
}
