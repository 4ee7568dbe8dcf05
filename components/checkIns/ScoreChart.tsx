import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { describeDailyScores, type DailyScore } from '@/domain/checkInSummary';
import { formatShortDate } from '@/domain/dateFormat';
import { SCORES, type Metric } from '@/domain/scores';
import { useFontScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';

const MIN_ROW_HEIGHT = 26;
const LABEL_LINE_HEIGHT = 18;
const POINT_RADIUS = 4.5;

interface Point {
    x: string;
    y: number;
}

interface PlotProps {
    dailyScores: DailyScore[];
    /** The vertical distance between consecutive scores. */
    rowHeight: number;
}

/** Horizontal coordinates are percentages, so the plot needs no measuring. Only consecutive days are joined. */
function ScorePlot({ dailyScores, rowHeight }: PlotProps): ReactNode {
    const { colors } = useTheme();
    const getY = (score: number): number => (SCORES.length - score + 0.5) * rowHeight;
    const points = dailyScores.map(({ score }, index): Point | null =>
        score === null ? null : { x: `${((index + 0.5) / dailyScores.length) * 100}%`, y: getY(score) },
    );

    function renderSegment(start: Point | null, index: number): ReactNode {
        const end = points[index + 1];
        return (
            start &&
            end && (
                <Line
                    key={index}
                    x1={start.x}
                    y1={start.y}
                    x2={end.x}
                    y2={end.y}
                    stroke={colors.accent}
                    strokeWidth={2.5}
                />
            )
        );
    }

    function renderPoint(point: Point | null, index: number): ReactNode {
        return (
            point && (
                <Circle
                    key={index}
                    cx={point.x}
                    cy={point.y}
                    r={POINT_RADIUS}
                    fill={colors.surface}
                    stroke={colors.accent}
                    strokeWidth={2.25}
                />
            )
        );
    }

    return (
        <Svg width="100%" height={rowHeight * SCORES.length}>
            {SCORES.map(getY).map((y) => (
                <Line key={y} x1={0} y1={y} x2="100%" y2={y} stroke={colors.separator} />
            ))}
            {points.map(renderSegment)}
            {points.map(renderPoint)}
        </Svg>
    );
}

export function ScoreChart({
    metric,
    dailyScores,
}: {
    metric: Metric;
    dailyScores: DailyScore[];
}): ReactNode {
    const today = useToday();
    const rowHeight = Math.max(MIN_ROW_HEIGHT, LABEL_LINE_HEIGHT * useFontScale());
    const startDate = dailyScores[0]?.date ?? today;
    // Relative to its own date, so that the year is left out.
    const startLabel = formatShortDate(startDate, startDate);
    return (
        <View
            accessible
            role="img"
            aria-label={describeDailyScores(metric, dailyScores, today)}
            className="flex-row gap-2.5"
        >
            <View className="flex-col-reverse self-start">
                {SCORES.map((score) => (
                    <View key={score} className="items-center justify-center" style={{ height: rowHeight }}>
                        <AppText variant="caption" color="muted">
                            {score}
                        </AppText>
                    </View>
                ))}
            </View>
            <View className="flex-1">
                <ScorePlot dailyScores={dailyScores} rowHeight={rowHeight} />
                <View className="flex-row flex-wrap gap-x-3">
                    <AppText variant="caption" color="muted" className="max-w-full">
                        {startLabel}
                    </AppText>
                    <AppText variant="caption" color="muted" className="grow text-right">
                        Today
                    </AppText>
                </View>
            </View>
        </View>
    );
}
