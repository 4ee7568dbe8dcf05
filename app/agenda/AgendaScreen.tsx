import { useState, type ReactNode } from 'react';
import { AgendaList } from '@/components/agenda/AgendaList';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import {
    extendSection,
    INITIAL_AGENDA_OPTIONS,
    retainStep,
    type AgendaFilter,
    type AgendaStep,
} from '@/domain/agenda';
import { useAgenda } from '@/hooks/useAgenda';
import { useStepToggle } from '@/hooks/useStepToggle';
import type { ScreenProps } from '@/types/routes';

export function AgendaScreen({ navigation }: ScreenProps<'Agenda'>): ReactNode {
    const [options, setOptions] = useState(INITIAL_AGENDA_OPTIONS);
    const [filter, setFilter] = useState<AgendaFilter>('all');
    // A section that is shown alone starts with one more page.
    const query = useAgenda(filter === 'all' ? options : extendSection(options, filter));
    const toggleStep = useStepToggle();

    function retainAndToggleStep(step: AgendaStep): void {
        setOptions((currentOptions) => retainStep(currentOptions, step));
        toggleStep(step);
    }

    return (
        <QueryBoundary query={query}>
            {(agenda) => (
                <AgendaList
                    agenda={agenda}
                    filter={filter}
                    onChangeFilter={setFilter}
                    headerActions={[{ label: 'Note log', onPress: () => navigation.navigate('NoteLog') }]}
                    onToggleStep={retainAndToggleStep}
                    onExtendSection={(section) => setOptions(extendSection(options, section))}
                />
            )}
        </QueryBoundary>
    );
}
