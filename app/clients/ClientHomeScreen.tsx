import Lock from 'lucide-react-native/icons/lock';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrisisSupportRow } from '@/components/clients/CrisisSupportRow';
import { HubSectionList } from '@/components/clients/HubSectionList';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useHeaderActions } from '@/components/shell/useHeaderActions';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { getAddressName } from '@/domain/clientName';
import type { HubSection } from '@/domain/clientSummary';
import { useClientSummary } from '@/hooks/useClients';
import { useClientViewActions } from '@/hooks/useClientView';
import type { ScreenProps } from '@/types/routes';

const OWN_PLAN_SECTIONS: HubSection[] = ['goals', 'wrapEntries', 'copingTools', 'resources'];

/** The hub as the client sees it in client view, where it is the root of the stack. */
export function ClientHomeScreen({ navigation, route }: ScreenProps<'ClientHome'>): ReactNode {
    const { clientId } = route.params;
    const { endClientView } = useClientViewActions();
    // Outside QueryBoundary, so that the worker can leave even when the read fails.
    useHeaderActions([{ label: 'Leave client view', icon: Lock, onPress: () => void endClientView() }]);

    return (
        <QueryBoundary query={useClientSummary(clientId)}>
            {(summary) => (
                <ScrollScreen
                    heading={
                        <View className="gap-1 px-1 pb-1">
                            <AppText isHeading variant="display">
                                Hi, {getAddressName(summary.client)}
                            </AppText>
                            <AppText color="muted">These plans are yours. Take your time.</AppText>
                        </View>
                    }
                >
                    <AppButton
                        label="Today’s check-in"
                        icon={SmilePlus}
                        onPress={() => navigation.navigate('CheckInForm', { clientId })}
                    />
                    <HubSectionList summary={summary} sections={OWN_PLAN_SECTIONS} />
                    <RowGroup>
                        <CrisisSupportRow clientId={clientId} />
                    </RowGroup>
                    <AppButton
                        label="Hand back to worker"
                        icon={Lock}
                        variant="plain"
                        onPress={endClientView}
                    />
                </ScrollScreen>
            )}
        </QueryBoundary>
    );
}
