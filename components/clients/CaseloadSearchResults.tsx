import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { CaseloadEntry } from '@/domain/caseload';
import { CLIENT_STATUS_LABELS, CLIENT_STATUSES, type ClientStatus } from '@/domain/client';
import { formatCount } from '@/domain/text';
import { setSearchText, setStatusFilter } from '@/stores/caseloadStore';
import { EmptyState } from '../feedback/EmptyState';
import { AppButton } from '../ui/AppButton';

const EMPTY_FILTER_MESSAGES: Record<ClientStatus, string> = {
    active: 'Add someone new, or make a paused client active again.',
    paused: 'When someone takes a break, pause them. Their records stay as they are.',
    closed: 'When your work together ends, close the client. Their records stay as they are.',
};

/** One button for each other filter that has matches for the current search. */
export function OtherFilterMatches({
    matches,
    statusFilter,
}: {
    matches: Record<ClientStatus, CaseloadEntry[]>;
    statusFilter: ClientStatus;
}): ReactNode {
    return CLIENT_STATUSES.filter((status) => status !== statusFilter && matches[status].length > 0).map(
        (status) => (
            <AppButton
                key={status}
                label={`${formatCount(matches[status].length, 'match', 'matches')} under ${CLIENT_STATUS_LABELS[status]}`}
                variant="secondary"
                onPress={() => setStatusFilter(status)}
            />
        ),
    );
}

export function NoCaseloadMatches({
    searchText,
    statusFilter,
}: {
    searchText: string;
    statusFilter: ClientStatus;
}): ReactNode {
    if (searchText === '') {
        return (
            <EmptyState
                icon={Users}
                tone="muted"
                title={`No ${statusFilter} clients`}
                message={EMPTY_FILTER_MESSAGES[statusFilter]}
            />
        );
    }
    return (
        <EmptyState
            icon={SearchX}
            tone="muted"
            title="No matches"
            message={`No ${statusFilter} client’s name includes “${searchText}”.`}
        >
            <AppButton
                label={`Show all ${statusFilter} clients`}
                variant="plain"
                onPress={() => setSearchText('')}
            />
        </EmptyState>
    );
}
