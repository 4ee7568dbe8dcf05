import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/constants/layout';
import { AppButton } from '../ui/AppButton';
import { useHorizontalPadding } from './useContentPadding';

export interface FloatingAction {
    label: string;
    onPress: () => void;
}

export const FloatingButton = memo(function FloatingButton(action: FloatingAction): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const right = useHorizontalPadding();
    return (
        <View className="absolute rounded-full shadow-lg" style={{ right, bottom: bottom + SCREEN_PADDING }}>
            <AppButton icon={Plus} className="px-5" {...action} />
        </View>
    );
});
