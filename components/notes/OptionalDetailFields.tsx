import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import { updateNote, type NoteEditorStore } from '@/stores/noteEditorStore';
import { DateTimeInput } from '../forms/DateTimeInput';
import { FieldFrame } from '../forms/FieldFrame';
import { SectionHeading } from '../ui/SectionHeading';
import { TextBox } from '../ui/TextBox';

export function OptionalDetailFields({ store }: { store: NoteEditorStore }): ReactNode {
    const startTime = useStore(store, (state) => state.note.startTime);
    const location = useStore(store, (state) => state.note.location);
    const checkLength = useLengthLimit('a location', MAX_SINGLE_LINE_LENGTH);

    function changeLocation(text: string): void {
        if (checkLength(text)) {
            updateNote(store, { location: text.trim() === '' ? null : text });
        }
    }

    return (
        <>
            <SectionHeading title="Optional details" />
            <FieldFrame label="Start time">
                <DateTimeInput
                    mode="time"
                    label="Start time"
                    value={startTime}
                    onChange={(value) => updateNote(store, { startTime: value })}
                    onClear={() => updateNote(store, { startTime: null })}
                />
            </FieldFrame>
            <FieldFrame label="Location">
                <TextBox label="Location" value={location ?? ''} onChangeText={changeLocation} />
            </FieldFrame>
        </>
    );
}
