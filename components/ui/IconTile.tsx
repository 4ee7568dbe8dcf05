import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from './tones';

export interface IconTileProps {
    icon: LucideIcon;
    tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactNode {
    return (
        <View className={`size-10 items-center justify-center rounded-xl ${TINT_CLASSES[tone]}`}>
            <Icon icon={icon} color={tone} />
        </View>
    );
}
