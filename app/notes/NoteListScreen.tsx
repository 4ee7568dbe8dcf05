import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoteRow } from '@/components/notes/NoteRow';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { formatDayWithWeekday, formatMonthHeading } from '@/domain/dateFormat';
import { useClientNotes } from '@/hooks/useNotes';
import { useDateFormatContext } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

export function NoteListScreen({ navigation, route }: ScreenProps<'NoteList'>): ReactNode {
    const { clientId } = route.params;
    const { today, is24Hour } = useDateFormatContext();
    const addAction = { label: 'New Note', onPress: () => navigation.navigate('NoteEditor', { clientId }) };

    return (
        <QueryBoundary query={useClientNotes(clientId)}>
            {({ client, notes }) =>
                notes.length > 0 ? (
                    <ListScreen
                        subtitle={client.displayName}
                        floatingAction={addAction}
                        sections={groupIntoSections(notes, (note) =>
                            formatMonthHeading(note.sessionDate.slice(0, 7), today),
                        )}
                        getKey={(note) => note.id}
                        renderItem={(note) => (
                            <NoteRow
                                title={formatDayWithWeekday(note.sessionDate, today)}
                                note={note}
                                is24Hour={is24Hour}
                            />
                        )}
                    />
                ) : (
                    <ScrollScreen subtitle={client.displayName}>
                        <EmptyState
                            {...RECORD_ICONS.notes}
                            title="No notes yet"
                            message="Write up a session here, then copy it into your agency’s record system."
                        >
                            <AppButton icon={Plus} {...addAction} />
                        </EmptyState>
                    </ScrollScreen>
                )
            }
        </QueryBoundary>
    );
}
