import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useMemo, type ReactNode } from 'react';
import { AgendaCard } from '@/components/agenda/AgendaCard';
import { BackupNotice } from '@/components/backup/BackupNotice';
import { CaseloadHeading } from '@/components/clients/CaseloadHeading';
import { CaseloadRow } from '@/components/clients/CaseloadRow';
import { NoCaseloadMatches, OtherFilterMatches } from '@/components/clients/CaseloadSearchResults';
import { EmptyCaseload } from '@/components/clients/EmptyCaseload';
import { ListScreen } from '@/components/shell/ListScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import type { HeaderAction } from '@/components/shell/useHeaderActions';
import { SearchBox } from '@/components/ui/SearchBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findSharedNames, searchCaseload, type CaseloadEntry } from '@/domain/caseload';
import { CLIENT_STATUS_LABELS, CLIENT_STATUSES, type ClientStatus } from '@/domain/client';
import { useCaseload } from '@/hooks/useClients';
import { useDateFormatContext } from '@/hooks/useTime';
import { setSearchText, setStatusFilter, useCaseloadStore } from '@/stores/caseloadStore';
import type { ScreenProps } from '@/types/routes';

interface CaseloadListProps {
    entries: CaseloadEntry[];
    headerActions: HeaderAction[];
    onAddClient: () => void;
    onOpenClient: (clientId: string) => void;
}

function CaseloadList({ entries, headerActions, onAddClient, onOpenClient }: CaseloadListProps): ReactNode {
    const { searchText, statusFilter } = useCaseloadStore();
    const dateFormatContext = useDateFormatContext();
    const sharedNames = useMemo(() => findSharedNames(entries), [entries]);
    const matches = searchCaseload(entries, searchText);
    const formatFilterLabel = (status: ClientStatus): string =>
        `${CLIENT_STATUS_LABELS[status]} ${matches[status].length}`;

    return (
        <ListScreen
            heading={<CaseloadHeading />}
            headerActions={headerActions}
            floatingAction={{ label: 'Add Client', onPress: onAddClient }}
            header={
                <>
                    <AgendaCard />
                    <BackupNotice />
                    <SearchBox label="Search by name" value={searchText} onChangeText={setSearchText} />
                    <SegmentedControl
                        label="Client status"
                        options={CLIENT_STATUSES}
                        optionLabels={{
                            active: formatFilterLabel('active'),
                            paused: formatFilterLabel('paused'),
                            closed: formatFilterLabel('closed'),
                        }}
                        value={statusFilter}
                        onChange={setStatusFilter}
                    />
                    <OtherFilterMatches matches={matches} />
                </>
            }
            sections={[{ items: matches[statusFilter] }]}
            getKey={(entry) => entry.id}
            renderItem={(entry) => (
                <CaseloadRow
                    entry={entry}
                    hasSharedName={sharedNames.has(entry.displayName)}
                    dateFormatContext={dateFormatContext}
                    onOpen={onOpenClient}
                />
            )}
            emptyState={<NoCaseloadMatches />}
        />
    );
}

export function CaseloadScreen({ navigation }: ScreenProps<'Caseload'>): ReactNode {
    const query = useCaseload();
    const openClient = useCallback(
        (clientId: string) => navigation.navigate('ClientHub', { clientId }),
        [navigation],
    );
    const addClient = (): void => navigation.navigate('ClientForm', {});
    const headerActions: HeaderAction[] = [
        { label: 'Help', icon: CircleQuestionMark, onPress: () => navigation.navigate('Help') },
        { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
    ];

    return (
        <QueryBoundary query={query}>
            {(entries) =>
                entries.length > 0 ? (
                    <CaseloadList
                        entries={entries}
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
