import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    label: string;
    icon: LucideIcon;
    color?: ColorName;
    onPress: () => void;
}

export function IconButton({ label, icon, color = 'accent', onPress }: IconButtonProps): ReactNode {
    return (
        <Touchable label={label} onPress={onPress} className="items-center justify-center">
            <Icon icon={icon} size={23} color={color} />
        </Touchable>
    );
}
