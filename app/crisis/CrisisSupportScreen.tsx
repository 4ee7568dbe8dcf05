import type { ReactNode } from 'react';
import { CrisisItemRow } from '@/components/crisis/CrisisItemRow';
import { CrisisLines } from '@/components/crisis/CrisisLines';
import { createCrisisSections } from '@/components/crisis/crisisSections';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/shell/ListScreen';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { getCrisisSupport } from '@/database/crisisSupport';
import { useClientScreenQuery } from '@/hooks/useClientQuery';
import type { ScreenProps } from '@/types/routes';

/** Has no QueryBoundary, which would replace the crisis lines while the read is pending or has failed. */
export function CrisisSupportScreen({ navigation, route }: ScreenProps<'CrisisSupport'>): ReactNode {
    const { clientId } = route.params;
    const { data, isError, refetch } = useClientScreenQuery(clientId, ['crisisSupport'], (database) =>
        getCrisisSupport(database, clientId),
    );

    return (
        <ListScreen
            subtitle={data?.client.displayName}
            header={
                <>
                    <CrisisLines />
                    {isError && (
                        <Banner
                            isAnnounced
                            tone="danger"
                            message="Could not load the crisis plan from the phone’s storage. You can still call or text."
                            action={{ label: 'Retry', onPress: () => void refetch() }}
                        />
                    )}
                    {data === null && (
                        <Banner
                            tone="muted"
                            message="This client was deleted from this phone."
                            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
                        />
                    )}
                </>
            }
            sections={data ? createCrisisSections(data) : []}
            getKey={(item) => item.id}
            renderItem={(item) => <CrisisItemRow item={item} />}
            emptyState={
                data ? (
                    <EmptyState
                        {...RECORD_ICONS.wrapEntries}
                        title="No crisis plan yet"
                        message="Write it together on a calm day, so that it is here on a hard one."
                    >
                        <AppButton
                            label="Open WRAP"
                            variant="secondary"
                            onPress={() => navigation.navigate('Wrap', { clientId })}
                        />
                    </EmptyState>
                ) : undefined
            }
        />
    );
}
