import Smartphone from 'lucide-react-native/icons/smartphone';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { ClientIdentity } from '@/components/clients/ClientIdentity';
import { CrisisSupportRow } from '@/components/clients/CrisisSupportRow';
import { HubSectionList } from '@/components/clients/HubSectionList';
import { LockOffer } from '@/components/lock/LockOffer';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { HUB_SECTIONS } from '@/domain/clientSummary';
import { useClientSummary } from '@/hooks/useClients';
import { useClientViewActions } from '@/hooks/useClientView';
import type { ScreenProps } from '@/types/routes';

export function ClientHubScreen({ navigation, route }: ScreenProps<'ClientHub'>): ReactNode {
    const { clientId } = route.params;
    const shareActions = useShareAction(clientId);
    const { startClientView } = useClientViewActions();
    return (
        <QueryBoundary query={useClientSummary(clientId)}>
            {(summary) => (
                <ScrollScreen
                    heading={<ClientIdentity client={summary.client} />}
                    headerActions={[
                        ...shareActions,
                        { label: 'Edit', onPress: () => navigation.navigate('ClientForm', { clientId }) },
                    ]}
                >
                    <LockOffer />
                    <ButtonRow>
                        <AppButton
                            label="New Check-in"
                            icon={SmilePlus}
                            className="grow"
                            onPress={() => navigation.navigate('CheckInForm', { clientId })}
                        />
                        <AppButton
                            label="New Note"
                            icon={SquarePen}
                            variant="secondary"
                            className="grow"
                            onPress={() => navigation.navigate('NoteEditor', { clientId })}
                        />
                    </ButtonRow>
                    <HubSectionList summary={summary} sections={HUB_SECTIONS} />
                    <RowGroup>
                        <CrisisSupportRow clientId={clientId} />
                        <ListRow
                            title="Hand to client"
                            details={['Shows only their own plans']}
                            leading={<IconTile icon={Smartphone} tone="muted" />}
                            onPress={() => startClientView(summary.client)}
                        />
                    </RowGroup>
                </ScrollScreen>
            )}
        </QueryBoundary>
    );
}
