import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CheckInScores } from '@/domain/checkIn';
import { summarizeMetric, SUMMARY_DAY_COUNT, type Trend } from '@/domain/checkInSummary';
import { METRIC_LABELS, METRICS, type Metric } from '@/domain/scores';
import { formatCount, joinDetails } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ScoreChart } from './ScoreChart';

const SEGMENT_LABELS: Record<Metric, string> = { ...METRIC_LABELS, stress: 'Stress' };
const TREND_ICONS: Record<Trend, LucideIcon> = { up: TrendingUp, down: TrendingDown, same: MoveRight };

/** The 14-day summary and chart of the scale that the user selects. */
export function CheckInSummary({ checkIns }: { checkIns: CheckInScores[] }): ReactNode {
    const isLargeText = useIsLargeText();
    const [metric, setMetric] = useState<Metric>('mood');
    const { dailyScores, checkInCount, text, trend } = summarizeMetric(checkIns, metric, useToday());
    return (
        <>
            <SegmentedControl
                label="Scale"
                options={METRICS}
                optionLabels={SEGMENT_LABELS}
                value={metric}
                onChange={setMetric}
            />
            <Card className="gap-2 p-4">
                <View className="gap-0.5">
                    <AppText variant="detail" color="muted">
                        {joinDetails([
                            `Last ${SUMMARY_DAY_COUNT} days`,
                            formatCount(checkInCount, 'check-in'),
                        ])}
                    </AppText>
                    <View className="flex-row items-center gap-2">
                        <AppText isHeading variant="headline" className="flex-1">
                            {text}
                        </AppText>
                        {trend && !isLargeText && <Icon icon={TREND_ICONS[trend]} />}
                    </View>
                </View>
                <ScoreChart metric={metric} dailyScores={dailyScores} />
                {metric === 'stress' && (
                    <AppText variant="detail" color="muted">
                        On this scale, a lower score is an easier day.
                    </AppText>
                )}
            </Card>
        </>
    );
}
