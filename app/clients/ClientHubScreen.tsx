import Share from 'lucide-react-native/icons/share';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { ClientIdentity } from '@/components/clients/ClientIdentity';
import { HubSectionList } from '@/components/clients/HubSectionList';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { HUB_SECTIONS } from '@/domain/clientSummary';
import { useClientSummary } from '@/hooks/useClients';
import type { ScreenProps } from '@/types/routes';

export function ClientHubScreen({ navigation, route }: ScreenProps<'ClientHub'>): ReactNode {
    const { clientId } = route.params;
    return (
        <QueryBoundary query={useClientSummary(clientId)}>
            {(summary) => (
                <ScrollScreen
                    heading={<ClientIdentity client={summary.client} />}
                    headerActions={[
                        {
                            label: 'Share plans',
                            icon: Share,
                            onPress: () => navigation.navigate('SharePlans', { clientId }),
                        },
                        { label: 'Edit', onPress: () => navigation.navigate('ClientForm', { clientId }) },
                    ]}
                >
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
                        <ListRow
                            title="Crisis support"
                            details={['Crisis plan, coping tools and 988']}
                            leading={<IconTile {...RECORD_ICONS.crisis} />}
                            onPress={() => navigation.navigate('CrisisSupport', { clientId })}
                        />
                    </RowGroup>
                </ScrollScreen>
            )}
        </QueryBoundary>
    );
}
