import type { ReactNode } from 'react';
import type { CaseloadEntry } from '@/domain/caseload';
import { CLIENT_STATUS_LABELS, CLIENT_STATUSES, type ClientStatus } from '@/domain/client';
import { setSearchText, setStatusFilter, useCaseloadStore } from '@/stores/caseloadStore';
import { SearchBox } from '../ui/SearchBox';
import { SegmentedControl } from '../ui/SegmentedControl';

export function CaseloadSearchBox(): ReactNode {
    const searchText = useCaseloadStore((state) => state.searchText);
    return <SearchBox label="Search by name" value={searchText} onChangeText={setSearchText} />;
}

export function CaseloadStatusFilter({
    matches,
}: {
    matches: Record<ClientStatus, CaseloadEntry[]>;
}): ReactNode {
    const statusFilter = useCaseloadStore((state) => state.statusFilter);
    const formatLabel = (status: ClientStatus): string =>
        `${CLIENT_STATUS_LABELS[status]} ${matches[status].length}`;
    return (
        <SegmentedControl
            label="Client status"
            options={CLIENT_STATUSES}
            optionLabels={{
                active: formatLabel('active'),
                paused: formatLabel('paused'),
                closed: formatLabel('closed'),
            }}
            value={statusFilter}
            onChange={setStatusFilter}
        />
    );
}
