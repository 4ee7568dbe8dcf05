import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceCard } from '@/components/resources/ResourceCard';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { NEED_AREA_LABELS, sortResources } from '@/domain/resource';
import { useResources } from '@/hooks/useResources';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

export function ResourceListScreen({ navigation, route }: ScreenProps<'ResourceList'>): ReactNode {
    const { clientId } = route.params;
    const today = useToday();
    const shareActions = useShareAction(clientId, 'resources');
    const addAction = {
        label: 'Add Resource',
        onPress: () => navigation.navigate('ResourceForm', { clientId }),
    };

    return (
        <QueryBoundary query={useResources(clientId)}>
            {({ client, resources }) =>
                resources.length === 0 ? (
                    <ScrollScreen subtitle={client.displayName}>
                        <EmptyState
                            {...RECORD_ICONS.resources}
                            title="No resources yet"
                            message="Keep track of who can help with housing, food, benefits and more, and when to follow up."
                        >
                            <AppButton icon={Plus} {...addAction} />
                        </EmptyState>
                    </ScrollScreen>
                ) : (
                    <ListScreen
                        subtitle={client.displayName}
                        headerActions={shareActions}
                        floatingAction={addAction}
                        hasSeparateCards
                        sections={groupIntoSections(
                            sortResources(resources),
                            (resource) => NEED_AREA_LABELS[resource.needArea],
                        )}
                        getKey={(resource) => resource.id}
                        renderItem={(resource) => (
                            <ResourceCard
                                resource={resource}
                                today={today}
                                onOpen={() =>
                                    navigation.navigate('ResourceForm', { clientId, resourceId: resource.id })
                                }
                            />
                        )}
                    />
                )
            }
        </QueryBoundary>
    );
}
