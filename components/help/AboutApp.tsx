import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '../ui/AppMark';
import { AppText } from '../ui/AppText';

export function AboutApp(): ReactNode {
    return (
        <View className="items-center gap-1 px-1 pt-5 pb-2">
            <AppMark size={48} />
            <AppText isHeading variant="headline" className="max-w-full pt-1 text-center">
                Evenstep
            </AppText>
            <AppText variant="detail" color="muted" className="max-w-full text-center">
                Version {Constants.expoConfig?.version}
            </AppText>
            <AppText variant="caption" color="muted" className="max-w-full pt-2 text-center">
                WRAP and Wellness Recovery Action Plan are trademarks of Advocates for Human Potential.
                Evenstep is not affiliated with or endorsed by Advocates for Human Potential.
            </AppText>
        </View>
    );
}
