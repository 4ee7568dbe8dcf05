import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { PlanKind } from '@/domain/handout';
import { useIsClientView } from '@/hooks/useSettings';
import type { HeaderAction } from './useHeaderActions';

/** The header action that shares one plan or, without planKind, a selection. Empty in client view. */
export function useShareAction(clientId: string, planKind?: PlanKind): HeaderAction[] {
    const navigation = useNavigation();
    const label = planKind ? 'Share' : 'Share plans';
    return useIsClientView()
        ? []
        : [{ label, icon: Share, onPress: () => navigation.navigate('SharePlans', { clientId, planKind }) }];
}
