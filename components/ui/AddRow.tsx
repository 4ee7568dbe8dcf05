import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddRowProps {
    label: string;
    onPress: () => void;
    /** The gap and horizontal padding that align the label with the rows above it. */
    className: string;
}

/** The last row of a card, which adds an item to it. */
export function AddRow({ label, onPress, className }: AddRowProps): ReactNode {
    return (
        <Touchable label={label} onPress={onPress} className={`flex-row items-center py-3.5 ${className}`}>
            <Icon icon={Plus} color="accent" />
            <AppText weight="semibold" color="accent" className="shrink">
                {label}
            </AppText>
        </Touchable>
    );
}
