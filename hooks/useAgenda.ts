import type { UseQueryResult } from '@tanstack/react-query';
import { getAgenda, getAgendaSummary } from '@/database/agenda';
import type { Agenda, AgendaOptions, AgendaSummary } from '@/domain/agenda';
import { useScreenQuery } from './useScreenQuery';
import { useNow, useToday } from './useTime';

export function useAgenda(options: AgendaOptions): UseQueryResult<Agenda> {
    const today = useToday();
    return useScreenQuery(['agenda', today, options], (database) => getAgenda(database, today, options));
}

export function useAgendaSummary(): UseQueryResult<AgendaSummary> {
    const now = useNow();
    return useScreenQuery(['agendaSummary', now], (database) => getAgendaSummary(database, now));
}
