import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useIsClientView } from '@/hooks/useSettings';
import { AppButton } from '../ui/AppButton';

/** Renders nothing in client view, where deleting is not available. */
export function DeleteButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
    return useIsClientView() ? null : (
        <AppButton label={label} icon={Trash} variant="dangerSoft" onPress={onPress} className="mt-3" />
    );
}
