import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { NOTE_STATE_LABELS, type NoteState } from '@/domain/note';
import type { BadgeProps } from '../ui/Badge';

export const NOTE_STATE_BADGES: Record<NoteState, BadgeProps> = {
    draft: { label: NOTE_STATE_LABELS.draft, icon: Pencil, tone: 'muted' },
    final: { label: NOTE_STATE_LABELS.final, icon: Lock, tone: 'success' },
};
