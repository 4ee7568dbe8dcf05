import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatHoursAndMinutes, type NoteTotals } from '@/domain/noteLog';
import { formatCount, joinDetails } from '@/domain/text';
import { AppText } from '../ui/AppText';

export function NoteLogTotals({ totals, rangeText }: { totals: NoteTotals; rangeText: string }): ReactNode {
    return (
        <View accessible className="gap-0.5 px-4 py-3.5">
            <AppText variant="title">
                {joinDetails([
                    formatCount(totals.noteCount, 'note'),
                    formatCount(totals.totalMinutes, 'minute'),
                ])}
            </AppText>
            <AppText variant="detail" color="muted">
                {joinDetails([rangeText, formatHoursAndMinutes(totals.totalMinutes)])}
            </AppText>
        </View>
    );
}
