import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type View } from 'react-native';
import { recordPressedControl } from '@/stores/dialogStore';
import { joinClassNames } from './classNames';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'role'> {
    /** The accessible name. It must begin with the visible text, which voice control users speak. */
    label: string;
    role?: Role;
    onPress: () => void;
}

/** The base of custom controls: a name, a role, a 48-point target and pressed feedback. */
export function Touchable({
    label,
    role = 'button',
    onPress,
    className,
    ...pressableProps
}: TouchableProps): ReactNode {
    const ref = useRef<View>(null);
    return (
        <Pressable
            ref={ref}
            role={role}
            aria-label={label}
            className={joinClassNames('min-h-12 min-w-12 active:opacity-60', className)}
            onPress={() => {
                recordPressedControl(ref.current);
                onPress();
            }}
            {...pressableProps}
        />
    );
}
