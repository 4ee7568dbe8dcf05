import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatClockTime } from '@/domain/dateFormat';
import { CONTACT_TYPE_LABELS, NOTE_FORMAT_LABELS } from '@/domain/note';
import { removeHeadings } from '@/domain/noteBody';
import { formatDuration } from '@/domain/noteDetails';
import type { NoteSummary } from '@/domain/noteLog';
import { createExcerpt, joinDetails } from '@/domain/text';
import { ListRow } from '../ui/ListRow';
import { NOTE_STATE_BADGES } from './noteBadges';

const MAX_EXCERPT_LENGTH = 80;

interface NoteRowProps {
    title: string;
    note: NoteSummary;
    is24Hour: boolean;
}

export function NoteRow({ title, note, is24Hour }: NoteRowProps): ReactNode {
    const navigation = useNavigation();
    return (
        <ListRow
            title={title}
            badge={NOTE_STATE_BADGES[note.state]}
            details={[
                joinDetails([
                    note.startTime && formatClockTime(note.startTime, is24Hour),
                    formatDuration(note.durationMin),
                    CONTACT_TYPE_LABELS[note.contactType],
                    NOTE_FORMAT_LABELS[note.format],
                ]),
                createExcerpt(removeHeadings(note.excerpt), MAX_EXCERPT_LENGTH) || 'Nothing written yet',
            ]}
            onPress={() => navigation.navigate('NoteEditor', { clientId: note.clientId, noteId: note.id })}
        />
    );
}
