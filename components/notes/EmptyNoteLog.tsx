import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { NoteLogFilter } from '@/domain/noteLog';
import { EmptyState } from '../feedback/EmptyState';
import { AppButton } from '../ui/AppButton';
import { RECORD_ICONS } from '../ui/recordIcons';

interface EmptyNoteLogProps {
    filter: NoteLogFilter;
    onClearFilters: () => void;
}

export function EmptyNoteLog({ filter, onClearFilters }: EmptyNoteLogProps): ReactNode {
    const { searchTerm, isDraftsOnly } = filter;
    const clearButton = <AppButton label="Show all notes" variant="plain" onPress={onClearFilters} />;
    if (searchTerm !== '') {
        return (
            <EmptyState
                icon={SearchX}
                tone="muted"
                title="No matches"
                message={`No ${isDraftsOnly ? 'draft' : 'note'} on these dates includes “${searchTerm}”.`}
            >
                {clearButton}
            </EmptyState>
        );
    }
    return isDraftsOnly ? (
        <EmptyState
            {...RECORD_ICONS.notes}
            title="No drafts"
            message="Nothing on these dates is left to finish."
        >
            {clearButton}
        </EmptyState>
    ) : (
        <EmptyState
            {...RECORD_ICONS.notes}
            title="No notes on these dates"
            message="Choose other dates above, or open a client and tap New Note."
        />
    );
}
