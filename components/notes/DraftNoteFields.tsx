import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Client } from '@/domain/client';
import { formatDayInSentence } from '@/domain/dateFormat';
import { NOTE_FORMAT_LABELS, NOTE_FORMATS } from '@/domain/note';
import { useNoteBodyEdits } from '@/hooks/useNoteBodyEdits';
import { useToday } from '@/hooks/useTime';
import type { NoteEditorStore } from '@/stores/noteEditorStore';
import { AppButton } from '../ui/AppButton';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NoteBodyInput } from './NoteBodyInput';
import { NotePrompts } from './NotePrompts';
import { OptionalDetailFields } from './OptionalDetailFields';
import { SessionChips } from './SessionChips';

export function DraftNoteFields({ store, client }: { store: NoteEditorStore; client: Client }): ReactNode {
    const today = useToday();
    const format = useStore(store, (state) => state.note.format);
    const sessionDate = useStore(store, (state) => state.note.sessionDate);
    const { changeBody, changeFormat, insertSessionLines } = useNoteBodyEdits(store, client);

    return (
        <>
            <SegmentedControl
                label="Format"
                options={NOTE_FORMATS}
                optionLabels={NOTE_FORMAT_LABELS}
                value={format}
                onChange={changeFormat}
            />
            <SessionChips store={store} />
            <Card className="gap-3 p-4">
                <AppButton
                    label={`Insert from ${formatDayInSentence(sessionDate, today)}`}
                    icon={ListPlus}
                    variant="secondary"
                    onPress={insertSessionLines}
                    className="self-start"
                />
                <NoteBodyInput store={store} onChangeText={changeBody} />
            </Card>
            <NotePrompts format={format} />
            <OptionalDetailFields store={store} />
        </>
    );
}
