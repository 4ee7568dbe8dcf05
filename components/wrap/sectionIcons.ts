import Briefcase from 'lucide-react-native/icons/briefcase';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Eye from 'lucide-react-native/icons/eye';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import type { WrapSection } from '@/domain/wrap';
import type { IconTileProps } from '../ui/IconTile';
import { RECORD_ICONS } from '../ui/recordIcons';

export const WRAP_SECTION_ICONS: Record<WrapSection, IconTileProps> = {
    wellnessToolbox: { icon: Briefcase, tone: 'success' },
    dailyMaintenance: { icon: Sun, tone: 'teal' },
    triggers: { icon: Zap, tone: 'warning' },
    earlyWarningSigns: { icon: Eye, tone: 'violet' },
    breakingDown: { icon: CloudLightning, tone: 'rose' },
    crisisPlan: RECORD_ICONS.crisis,
    postCrisisPlan: { icon: Sunrise, tone: 'accent' },
};
