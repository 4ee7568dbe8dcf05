import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { AGENDA_DAY_COUNT, type AgendaFilter } from '@/domain/agenda';
import { EmptyState } from '../feedback/EmptyState';

const EMPTY_TEXTS: Record<AgendaFilter, { title: string; message: string }> = {
    all: {
        title: 'All caught up',
        message: `Appointments, steps and follow-ups for the next ${AGENDA_DAY_COUNT} days show up here. Add them from a client’s page.`,
    },
    today: { title: 'No appointments today', message: 'Choose All to see the days ahead.' },
    overdue: { title: 'Nothing overdue', message: 'Choose All to see what is due soon.' },
    drafts: { title: 'No draft notes', message: 'Final notes are in the note log.' },
};

export function EmptyAgenda({ filter }: { filter: AgendaFilter }): ReactNode {
    return <EmptyState icon={CalendarCheck} tone="success" {...EMPTY_TEXTS[filter]} />;
}
