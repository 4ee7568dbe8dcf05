import type { ReactNode } from 'react';
import type { CheckInScores } from '@/domain/checkIn';
import { formatDayWithWeekday } from '@/domain/dateFormat';
import { formatMetricScore, METRICS } from '@/domain/scores';
import { joinDetails } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useTime';
import { ListRow } from '../ui/ListRow';

export function CheckInRow({ checkIn, onPress }: { checkIn: CheckInScores; onPress: () => void }): ReactNode {
    const today = useToday();
    const isLargeText = useIsLargeText();
    const scoreTexts = METRICS.map((metric) => formatMetricScore(metric, checkIn[metric]));
    return (
        <ListRow
            title={formatDayWithWeekday(checkIn.date, today)}
            details={
                isLargeText
                    ? scoreTexts
                    : [joinDetails(scoreTexts.slice(0, 2)), joinDetails(scoreTexts.slice(2))]
            }
            onPress={onPress}
        />
    );
}
