import type { CheckInScores } from './checkIn';
import { formatDay } from './dateFormat';
import { addCalendarDays } from './dates';
import { formatScoreLabel, METRIC_LABELS, type Metric } from './scores';

export const SUMMARY_DAY_COUNT = 14;
const MIN_CHECK_IN_COUNT = 2;

export type Trend = 'up' | 'down' | 'same';

export interface DailyScore {
    date: string;
    /** Null on a day without a check-in. */
    score: number | null;
}

export interface MetricSummary {
    /** Today and the 13 days before, oldest first. */
    dailyScores: DailyScore[];
    checkInCount: number;
    /** "Mood average 3.4, up from 2.9". */
    text: string;
    /** Null when either period has fewer than MIN_CHECK_IN_COUNT check-ins. */
    trend: Trend | null;
}

function listDailyScores(checkIns: CheckInScores[], metric: Metric, endDate: string): DailyScore[] {
    return Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
        const date = addCalendarDays(endDate, index + 1 - SUMMARY_DAY_COUNT);
        return { date, score: checkIns.find((checkIn) => checkIn.date === date)?.[metric] ?? null };
    });
}

function listPresentScores(dailyScores: DailyScore[]): number[] {
    return dailyScores.flatMap(({ score }) => score ?? []);
}

/** Rounded to one decimal, so that averages that read the same compare as equal. */
function getAverage(scores: number[]): number | null {
    if (scores.length < MIN_CHECK_IN_COUNT) {
        return null;
    }
    const total = scores.reduce((sum, score) => sum + score, 0);
    return Math.round((total * 10) / scores.length) / 10;
}

function compareAverages(
    metric: Metric,
    average: number | null,
    previousAverage: number | null,
): Pick<MetricSummary, 'text' | 'trend'> {
    if (average === null) {
        return { text: 'Not enough check-ins', trend: null };
    }
    const averageText = `${METRIC_LABELS[metric]} average ${average.toFixed(1)}`;
    if (previousAverage === null) {
        return { text: averageText, trend: null };
    }
    if (average === previousAverage) {
        return { text: `${averageText}, same as before`, trend: 'same' };
    }
    const trend = average > previousAverage ? 'up' : 'down';
    return { text: `${averageText}, ${trend} from ${previousAverage.toFixed(1)}`, trend };
}

/** Compares today and the 13 days before it with the 14 days before those. */
export function summarizeMetric(checkIns: CheckInScores[], metric: Metric, today: string): MetricSummary {
    const dailyScores = listDailyScores(checkIns, metric, today);
    const scores = listPresentScores(dailyScores);
    const previousEndDate = addCalendarDays(today, -SUMMARY_DAY_COUNT);
    const previousScores = listPresentScores(listDailyScores(checkIns, metric, previousEndDate));
    return {
        dailyScores,
        checkInCount: scores.length,
        ...compareAverages(metric, getAverage(scores), getAverage(previousScores)),
    };
}

/** The chart's text equivalent: "Mood chart. Jan 9: 3 – okay. Today: 4 – good." */
export function describeDailyScores(metric: Metric, dailyScores: DailyScore[], today: string): string {
    const sentences = dailyScores.flatMap(({ date, score }) =>
        score === null ? [] : `${formatDay(date, today)}: ${formatScoreLabel(metric, score)}.`,
    );
    return `${METRIC_LABELS[metric]} chart. ${sentences.join(' ') || 'No check-ins in these days.'}`;
}
