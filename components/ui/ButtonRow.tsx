import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';

/** Lays controls out side by side, wrapping when they do not fit. Give each child the `grow` class. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
    return <View className={useIsLargeText() ? 'gap-2.5' : 'flex-row flex-wrap gap-2.5'}>{children}</View>;
}
