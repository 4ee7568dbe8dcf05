import { useState, type ReactNode } from 'react';
import { DateRangeFields } from '@/components/notes/DateRangeFields';
import { EmptyNoteLog } from '@/components/notes/EmptyNoteLog';
import { NoteLogTotals } from '@/components/notes/NoteLogTotals';
import { NoteRow } from '@/components/notes/NoteRow';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { RowGroup } from '@/components/ui/Card';
import { SearchBox } from '@/components/ui/SearchBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { formatDayWithWeekday } from '@/domain/dateFormat';
import {
    formatDateRange,
    getPeriodRange,
    LOG_PERIOD_LABELS,
    LOG_PERIODS,
    type LogPeriod,
} from '@/domain/noteLog';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import { useNoteLog } from '@/hooks/useNotes';
import { useDateFormatContext } from '@/hooks/useTime';

// A search reads every body in the range and blocks the JavaScript thread, so it waits for a pause in typing.
const SEARCH_DEBOUNCE_MS = 200;

export function NoteLogScreen(): ReactNode {
    const { today, is24Hour } = useDateFormatContext();
    const [period, setPeriod] = useState<LogPeriod>('week');
    const [customRange, setCustomRange] = useState(() => getPeriodRange('month', today));
    const [isDraftsOnly, setIsDraftsOnly] = useState(false);
    const [searchText, setSearchText] = useState('');
    const checkSearchLength = useLengthLimit('a search', MAX_SINGLE_LINE_LENGTH);
    const searchTerm = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
    const range = period === 'custom' ? customRange : getPeriodRange(period, today);
    const filter = { ...range, isDraftsOnly, searchTerm };
    const query = useNoteLog(filter);

    function clearFilters(): void {
        setSearchText('');
        setIsDraftsOnly(false);
    }

    function loadNextPage(): void {
        if (query.hasNextPage && !query.isFetching) {
            void query.fetchNextPage();
        }
    }

    return (
        <QueryBoundary query={query}>
            {({ entries, totals }) => (
                <ListScreen
                    header={
                        <>
                            <SegmentedControl
                                label="Dates"
                                options={LOG_PERIODS}
                                optionLabels={LOG_PERIOD_LABELS}
                                value={period}
                                onChange={setPeriod}
                            />
                            {period === 'custom' && (
                                <DateRangeFields range={range} onChange={setCustomRange} />
                            )}
                            <SearchBox
                                label="Search note text"
                                value={searchText}
                                onChangeText={(text) => checkSearchLength(text) && setSearchText(text)}
                            />
                            <RowGroup>
                                <NoteLogTotals totals={totals} rangeText={formatDateRange(range, today)} />
                                <SwitchRow
                                    label="Drafts only"
                                    isOn={isDraftsOnly}
                                    onChange={setIsDraftsOnly}
                                />
                            </RowGroup>
                        </>
                    }
                    sections={groupIntoSections(entries, (entry) => entry.sessionDate).map(
                        ({ title, items }) => ({
                            title: title && formatDayWithWeekday(title, today),
                            items,
                        }),
                    )}
                    getKey={(entry) => entry.id}
                    renderItem={(entry) => (
                        <NoteRow title={entry.displayName} note={entry} is24Hour={is24Hour} />
                    )}
                    emptyState={<EmptyNoteLog filter={filter} onClearFilters={clearFilters} />}
                    onEndReached={loadNextPage}
                />
            )}
        </QueryBoundary>
    );
}
