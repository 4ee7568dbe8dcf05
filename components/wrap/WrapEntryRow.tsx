import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useIsClientView } from '@/hooks/useSettings';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Toolbar, type ToolbarAction } from './Toolbar';

interface WrapEntryRowProps {
    text: string;
    /** The index within the section, not within the page. */
    index: number;
    entryCount: number;
    isSelected: boolean;
    onPress: () => void;
    onEdit: () => void;
    onMove: (targetIndex: number) => void;
    onDelete: () => void;
}

/** Offers each action twice: as a button while isSelected, and always as an accessibility action. */
export function WrapEntryRow({
    text,
    index,
    entryCount,
    isSelected,
    onPress,
    onEdit,
    onMove,
    onDelete,
}: WrapEntryRowProps): ReactNode {
    const isLargeText = useIsLargeText();
    const isClientView = useIsClientView();
    const actions: ToolbarAction[] = [
        { label: 'Edit', icon: Pencil, onPress: onEdit },
        { label: 'Move up', icon: ArrowUp, isDisabled: index === 0, onPress: () => onMove(index - 1) },
        {
            label: 'Move down',
            icon: ArrowDown,
            isDisabled: index === entryCount - 1,
            onPress: () => onMove(index + 1),
        },
        ...(isClientView ? [] : [{ label: 'Delete', icon: Trash, isDestructive: true, onPress: onDelete }]),
    ];
    const enabledActions = actions.filter((action) => !action.isDisabled);

    return (
        <>
            <View className={isLargeText ? undefined : 'flex-row items-center'}>
                <Touchable
                    label={text}
                    aria-expanded={isSelected}
                    accessibilityActions={enabledActions.map(({ label }) => ({ name: label, label }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        enabledActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                    }
                    onPress={onPress}
                    className={isLargeText ? 'px-4 pt-3' : 'flex-1 justify-center py-2.5 pl-4'}
                >
                    <AppText>{text}</AppText>
                </Touchable>
                <Sortable.Handle style={isLargeText && { alignSelf: 'flex-end' }}>
                    <View aria-hidden className="h-12 w-13 items-center justify-center">
                        <Icon icon={GripVertical} />
                    </View>
                </Sortable.Handle>
            </View>
            {isSelected && <Toolbar actions={actions} />}
        </>
    );
}
