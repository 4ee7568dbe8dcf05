import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useDeferredValue, useMemo, type ReactNode } from 'react';
import { CaseloadHeading } from '@/components/clients/CaseloadHeading';
import { CaseloadList } from '@/components/clients/CaseloadList';
import { EmptyCaseload } from '@/components/clients/EmptyCaseload';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useCaseload } from '@/hooks/useClients';
import { useCaseloadStore } from '@/stores/caseloadStore';
import type { ScreenProps } from '@/types/routes';

export function CaseloadScreen({ navigation }: ScreenProps<'Caseload'>): ReactNode {
    const query = useCaseload();
    // Deferred, so that a typed letter is drawn before the rows change.
    const searchText = useDeferredValue(useCaseloadStore((state) => state.searchText.trim()));
    const openClient = useCallback(
        (clientId: string) => navigation.navigate('ClientHub', { clientId }),
        [navigation],
    );
    const addClient = useCallback(() => navigation.navigate('ClientForm', {}), [navigation]);
    const headerActions = useMemo(
        () => [
            { label: 'Help', icon: CircleQuestionMark, onPress: () => navigation.navigate('Help') },
            { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
        ],
        [navigation],
    );

    return (
        <QueryBoundary query={query}>
            {(entries) =>
                entries.length > 0 ? (
                    <CaseloadList
                        entries={entries}
                        searchText={searchText}
                        headerActions={headerActions}
                        onAddClient={addClient}
                        onOpenClient={openClient}
                    />
                ) : (
                    <ScrollScreen heading={<CaseloadHeading />} headerActions={headerActions}>
                        <EmptyCaseload
                            onAddClient={addClient}
                            onRestore={() => navigation.navigate('ImportBackup')}
                        />
                    </ScrollScreen>
                )
            }
        </QueryBoundary>
    );
}
