import Apple from 'lucide-react-native/icons/apple';
import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { NeedArea, ResourceStatus } from '@/domain/resource';
import type { IconTileProps } from '../ui/IconTile';

export const NEED_AREA_ICONS: Record<NeedArea, IconTileProps> = {
    housing: { icon: House, tone: 'warning' },
    food: { icon: Apple, tone: 'success' },
    benefits: { icon: HandCoins, tone: 'violet' },
    health: { icon: Stethoscope, tone: 'rose' },
    recovery: { icon: Sprout, tone: 'teal' },
    employment: { icon: BriefcaseBusiness, tone: 'accent' },
    legal: { icon: Scale, tone: 'violet' },
    other: { icon: MapPin, tone: 'muted' },
};

export const RESOURCE_STATUS_ICONS: Record<ResourceStatus, IconTileProps> = {
    identified: { icon: Search, tone: 'violet' },
    referred: { icon: Send, tone: 'accent' },
    connected: { icon: CircleCheck, tone: 'success' },
    closed: { icon: Archive, tone: 'muted' },
};
