import { memo, useMemo, type ReactNode } from 'react';
import { findSharedNames, searchCaseload, type CaseloadEntry } from '@/domain/caseload';
import { useDateFormatContext } from '@/hooks/useTime';
import { useCaseloadStore } from '@/stores/caseloadStore';
import { AgendaCard } from '../agenda/AgendaCard';
import { BackupNotice } from '../backup/BackupNotice';
import { ListScreen } from '../shell/ListScreen';
import type { HeaderAction } from '../shell/useHeaderActions';
import { CaseloadSearchBox, CaseloadStatusFilter } from './CaseloadFilters';
import { CaseloadHeading } from './CaseloadHeading';
import { CaseloadRow } from './CaseloadRow';
import { NoCaseloadMatches, OtherFilterMatches } from './CaseloadSearchResults';

// React skips an element that it has rendered before, so a search does not re-render these.
const HEADING = <CaseloadHeading />;
const FIXED_HEADER = (
    <>
        <AgendaCard />
        <BackupNotice />
        <CaseloadSearchBox />
    </>
);

interface CaseloadListProps {
    entries: CaseloadEntry[];
    searchText: string;
    headerActions: HeaderAction[];
    onAddClient: () => void;
    onOpenClient: (clientId: string) => void;
}

export const CaseloadList = memo(function CaseloadList({
    entries,
    searchText,
    headerActions,
    onAddClient,
    onOpenClient,
}: CaseloadListProps): ReactNode {
    const statusFilter = useCaseloadStore((state) => state.statusFilter);
    const dateFormatContext = useDateFormatContext();
    const sharedNames = useMemo(() => findSharedNames(entries), [entries]);
    const matches = searchCaseload(entries, searchText);

    return (
        <ListScreen
            heading={HEADING}
            headerActions={headerActions}
            floatingAction={{ label: 'Add Client', onPress: onAddClient }}
            header={
                <>
                    {FIXED_HEADER}
                    <CaseloadStatusFilter matches={matches} />
                    {searchText !== '' && (
                        <OtherFilterMatches matches={matches} statusFilter={statusFilter} />
                    )}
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
            emptyState={<NoCaseloadMatches searchText={searchText} statusFilter={statusFilter} />}
        />
    );
});
