import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FieldButtonProps {
    label: string;
    valueText: string;
    isEmpty?: boolean;
    isInvalid?: boolean;
    icon: LucideIcon;
    onPress: () => void;
}

/** Looks like a field and opens a picker. */
export function FieldButton({
    label,
    valueText,
    isEmpty = false,
    isInvalid = false,
    icon,
    onPress,
}: FieldButtonProps): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <Touchable
            label={`${valueText}, ${label}`}
            onPress={onPress}
            className={joinClassNames(
                'shrink grow flex-row items-center gap-2 rounded-field bg-surface px-3.5 py-2.5',
                isInvalid ? 'border-2 border-danger' : 'border border-field-border',
            )}
        >
            <AppText color={isEmpty ? 'muted' : 'foreground'} className="flex-1">
                {valueText}
            </AppText>
            {!isLargeText && <Icon icon={icon} />}
        </Touchable>
    );
}
