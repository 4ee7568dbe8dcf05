import Archive from 'lucide-react-native/icons/archive';
import BookA from 'lucide-react-native/icons/book-a';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { GuideId } from '@/domain/help/guides';
import type { IconTileProps } from '../ui/IconTile';
import { RECORD_ICONS } from '../ui/recordIcons';

export const GUIDE_ICONS: Record<GuideId, IconTileProps> = {
    clients: { icon: Users, tone: 'warning' },
    goals: RECORD_ICONS.goals,
    checkIns: RECORD_ICONS.checkIns,
    notes: RECORD_ICONS.notes,
    wrap: RECORD_ICONS.wrapEntries,
    supports: RECORD_ICONS.copingTools,
    appointments: RECORD_ICONS.appointments,
    crisis: RECORD_ICONS.crisis,
    clientView: { icon: Smartphone, tone: 'muted' },
    terms: { icon: BookA, tone: 'violet' },
    privacy: { icon: Lock, tone: 'success' },
    backup: { icon: Archive, tone: 'accent' },
};
