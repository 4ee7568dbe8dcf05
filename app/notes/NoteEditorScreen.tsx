import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { toCalendarDate } from '@/domain/dates';
import type { Note } from '@/domain/note';
import { createNoteDraft } from '@/domain/noteDraft';
import { useDependencies } from '@/hooks/useDependencies';
import { useEditedNote, type EditedNote } from '@/hooks/useNotes';
import { createNoteEditorStore, hasUnsavedChanges } from '@/stores/noteEditorStore';
import type { RootStackParamList, ScreenProps } from '@/types/routes';

type LoaderProps = RootStackParamList['NoteEditor'] & { onReload: (noteId: string) => void };

function LoadedNote({
    client,
    storedNote,
    initialDetails,
    onReload,
}: EditedNote & Pick<LoaderProps, 'initialDetails' | 'onReload'>): ReactNode {
    const navigation = useNavigation();
    const { clock, createId } = useDependencies();

    function createNewNote(): Note {
        const now = clock.getNow();
        return createNoteDraft({
            id: createId(),
            clientId: client.id,
            sessionDate: toCalendarDate(now),
            updatedAt: now.toISOString(),
            ...initialDetails,
        });
    }

    const [store] = useState(() => createNoteEditorStore(storedNote ?? createNewNote(), storedNote !== null));

    // A reminder can open screens above this one, where the note may be changed or deleted.
    useEffect(
        () =>
            navigation.addListener('focus', () => {
                const state = store.getState();
                if (state.isStored && !hasUnsavedChanges(state)) {
                    onReload(state.note.id);
                }
            }),
        [navigation, onReload, store],
    );

    return <NoteEditor store={store} client={client} />;
}

function NoteLoader({ clientId, noteId, ...props }: LoaderProps): ReactNode {
    return (
        <QueryBoundary query={useEditedNote(clientId, noteId)} recordName={noteId ? 'note' : 'client'}>
            {(editedNote) => <LoadedNote {...editedNote} {...props} />}
        </QueryBoundary>
    );
}

/** Reads route.params once: a tap on a second row during the transition must not change whose note is shown. */
export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
    const [{ loadCount, ...params }, setLoadState] = useState({ ...route.params, loadCount: 0 });
    return (
        <NoteLoader
            key={loadCount}
            {...params}
            onReload={(noteId) => setLoadState({ ...params, noteId, loadCount: loadCount + 1 })}
        />
    );
}
