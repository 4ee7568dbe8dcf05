import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Footprints from 'lucide-react-native/icons/footprints';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { CopingCategory } from '@/domain/copingTool';

export const CATEGORY_ICONS: Record<CopingCategory, LucideIcon> = {
    calming: Wind,
    grounding: Anchor,
    social: Users,
    physical: Footprints,
    other: Sparkles,
};
