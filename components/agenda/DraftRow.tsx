import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AgendaDraft } from '@/domain/agenda';
import { formatDraftAge } from '@/domain/agendaFormat';
import { formatDay } from '@/domain/dateFormat';
import { NOTE_FORMAT_LABELS } from '@/domain/note';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useTime';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RECORD_ICONS } from '../ui/recordIcons';

export function DraftRow({ draft }: { draft: AgendaDraft }): ReactNode {
    const navigation = useNavigation();
    const today = useToday();
    const { id, clientId, displayName, sessionDate, format } = draft;
    return (
        <ListRow
            title={displayName}
            details={[
                joinDetails([
                    formatDay(sessionDate, today),
                    NOTE_FORMAT_LABELS[format],
                    formatDraftAge(sessionDate, today),
                ]),
            ]}
            leading={<IconTile {...RECORD_ICONS.notes} />}
            onPress={() => navigation.navigate('NoteEditor', { clientId, noteId: id })}
        />
    );
}
