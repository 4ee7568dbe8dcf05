import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

export interface BadgeProps {
    label: string;
    icon: LucideIcon;
    tone: Tone;
}

/** A status as an icon plus a word. */
export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
    return (
        <View
            className={`max-w-full flex-row flex-wrap items-center gap-1 self-start rounded-xl border border-outline px-2 py-0.5 ${TINT_CLASSES[tone]}`}
        >
            <Icon icon={icon} size={13} color={tone} />
            <AppText variant="caption" color={tone} className="max-w-full">
                {label}
            </AppText>
        </View>
    );
}

export function createOverdueBadge(label: string): BadgeProps {
    return { label, icon: TriangleAlert, tone: 'danger' };
}

/** "2 overdue", or undefined when overdueCount is 0. */
export function createOverdueCountBadge(overdueCount: number): BadgeProps | undefined {
    return overdueCount > 0 ? createOverdueBadge(`${overdueCount} overdue`) : undefined;
}
