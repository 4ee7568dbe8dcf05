import type { ReactElement, ReactNode } from 'react';
import {
    AGENDA_FILTERS,
    AGENDA_PAGE_SIZE,
    AGENDA_SECTIONS,
    findNextAppointment,
    type Agenda,
    type AgendaFilter,
    type AgendaItem,
    type AgendaSection,
    type AgendaStep,
} from '@/domain/agenda';
import { AGENDA_SECTION_LABELS, formatFilterLabels } from '@/domain/agendaFormat';
import { formatDateHeading } from '@/domain/dateFormat';
import { formatNumber, joinAccessibilityLabel, joinDetails } from '@/domain/text';
import { useNow, useToday } from '@/hooks/useTime';
import { ListScreen } from '../shell/ListScreen';
import type { ListSection } from '../shell/listSections';
import type { HeaderAction } from '../shell/useHeaderActions';
import { AppButton } from '../ui/AppButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AppointmentRow } from './AppointmentRow';
import { DraftRow } from './DraftRow';
import { EmptyAgenda } from './EmptyAgenda';
import { TaskRow } from './TaskRow';

type AgendaRow = AgendaItem | { kind: 'more'; id: AgendaSection };

interface AgendaListProps {
    agenda: Agenda;
    filter: AgendaFilter;
    headerActions: HeaderAction[];
    onChangeFilter: (filter: AgendaFilter) => void;
    onToggleStep: (step: AgendaStep) => void;
    onExtendSection: (section: AgendaSection) => void;
}

function createListSection(agenda: Agenda, section: AgendaSection): ListSection<AgendaRow> {
    const { items, totalCount, remainingCount } = agenda[section];
    return {
        title: joinDetails([AGENDA_SECTION_LABELS[section], formatNumber(totalCount)]),
        items: remainingCount > 0 ? [...items, { kind: 'more', id: section }] : items,
    };
}

export function AgendaList({
    agenda,
    filter,
    headerActions,
    onChangeFilter,
    onToggleStep,
    onExtendSection,
}: AgendaListProps): ReactNode {
    const today = useToday();
    const nextAppointment = findNextAppointment(agenda, useNow());
    const visibleSections = filter === 'all' ? AGENDA_SECTIONS : [filter];

    function renderMoreButton(section: AgendaSection): ReactElement {
        const label = `Show ${Math.min(agenda[section].remainingCount, AGENDA_PAGE_SIZE)} more`;
        return (
            <AppButton
                label={label}
                accessibilityLabel={joinAccessibilityLabel([label, AGENDA_SECTION_LABELS[section]])}
                variant="plain"
                className="mx-4 my-1"
                onPress={() => onExtendSection(section)}
            />
        );
    }

    function renderRow(row: AgendaRow): ReactElement {
        switch (row.kind) {
            case 'appointment':
                return <AppointmentRow appointment={row} isNext={row === nextAppointment} />;
            case 'step':
            case 'resource':
                return <TaskRow task={row} onToggleStep={onToggleStep} />;
            case 'draft':
                return <DraftRow draft={row} />;
            case 'more':
                return renderMoreButton(row.id);
        }
    }

    return (
        <ListScreen
            subtitle={formatDateHeading(today)}
            headerActions={headerActions}
            header={
                <SegmentedControl
                    label="Agenda filter"
                    options={AGENDA_FILTERS}
                    optionLabels={formatFilterLabels(agenda)}
                    value={filter}
                    onChange={onChangeFilter}
                />
            }
            sections={visibleSections.map((section) => createListSection(agenda, section))}
            getKey={(row) => `${row.kind}:${row.id}`}
            renderItem={renderRow}
            emptyState={<EmptyAgenda filter={filter} />}
        />
    );
}
