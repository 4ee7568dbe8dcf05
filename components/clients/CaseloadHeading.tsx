import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDateHeading } from '@/domain/dateFormat';
import { useToday } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';

export function CaseloadHeading(): ReactNode {
    return (
        <View className="px-1">
            <AppText variant="detail" color="muted">
                {formatDateHeading(useToday())}
            </AppText>
            <AppText isHeading variant="display">
                Caseload
            </AppText>
        </View>
    );
}
