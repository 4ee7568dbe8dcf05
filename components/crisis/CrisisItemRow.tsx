import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import type { CrisisItem } from './crisisSections';

export function CrisisItemRow({ item }: { item: CrisisItem }): ReactNode {
    return (
        <View accessible className="gap-0.5 px-4 py-3">
            {item.title && <AppText variant="headline">{item.title}</AppText>}
            {item.text !== '' && (
                <AppText color={item.isPlaceholder ? 'muted' : 'foreground'}>{item.text}</AppText>
            )}
        </View>
    );
}
