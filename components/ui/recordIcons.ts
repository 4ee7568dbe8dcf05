import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Smile from 'lucide-react-native/icons/smile';
import Target from 'lucide-react-native/icons/target';
import type { HubSection } from '@/domain/clientSummary';
import type { IconTileProps } from './IconTile';

/** The icon and tone that stand for each area wherever it appears. Spread one into IconTile or EmptyState. */
export const RECORD_ICONS: Record<HubSection | 'crisis', IconTileProps> = {
    goals: { icon: Target, tone: 'accent' },
    wrapEntries: { icon: BookHeart, tone: 'violet' },
    checkIns: { icon: Smile, tone: 'success' },
    copingTools: { icon: Leaf, tone: 'teal' },
    resources: { icon: MapPinned, tone: 'warning' },
    appointments: { icon: CalendarDays, tone: 'rose' },
    notes: { icon: NotebookText, tone: 'muted' },
    crisis: { icon: LifeBuoy, tone: 'danger' },
};
