import type { Client } from '@/domain/client';
import { getAddressName } from '@/domain/clientName';
import { useConfirmation } from './useConfirmation';
import { useDependencies } from './useDependencies';
import { useDeviceUnlock } from './useDeviceUnlock';
import { useUpdateDeviceState } from './useSettings';

interface ClientViewActions {
    startClientView: (client: Client) => Promise<void>;
    endClientView: () => Promise<void>;
}

export function useClientViewActions(): ClientViewActions {
    const { authentication } = useDependencies();
    const { requestConfirmation } = useConfirmation();
    const requestUnlock = useDeviceUnlock();
    const deviceStateMutation = useUpdateDeviceState();

    async function startClientView(client: Client): Promise<void> {
        const hasPasscode = await authentication.hasPasscode().catch(() => false);
        const exitText = hasPasscode
            ? 'Getting back to your caseload takes this phone’s passcode, face or fingerprint.'
            : 'This phone has no passcode, so anyone holding it can get back to your caseload by confirming. Stay close by.';
        const isConfirmed = await requestConfirmation({
            title: `Hand the phone to ${getAddressName(client)}?`,
            message: `They will see only today’s check-in, their own plans and crisis support. ${exitText}`,
            confirmLabel: 'Start client view',
        });
        if (isConfirmed) {
            deviceStateMutation.mutate({ clientViewClientId: client.id });
        }
    }

    async function confirmEnd(): Promise<boolean> {
        const result = await requestUnlock('Leave client view');
        if (result !== 'noPasscode') {
            return result === 'unlocked';
        }
        return requestConfirmation({
            title: 'Leave client view?',
            message: 'Only continue if you are the peer worker who owns this phone.',
            confirmLabel: 'Leave client view',
        });
    }

    async function endClientView(): Promise<void> {
        if (await confirmEnd()) {
            deviceStateMutation.mutate({ clientViewClientId: null });
        }
    }

    return { startClientView, endClientView };
}
