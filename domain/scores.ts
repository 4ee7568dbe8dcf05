export const METRICS = ['mood', 'energy', 'sleepQuality', 'stress'] as const;
export type Metric = (typeof METRICS)[number];

export const SCORES = [1, 2, 3, 4, 5];

export const METRIC_LABELS: Record<Metric, string> = {
    mood: 'Mood',
    energy: 'Energy',
    sleepQuality: 'Sleep',
    stress: 'Cravings/stress',
};

/** Index 0 holds the word for score 1. For stress, 5 is the worst score. */
export const SCORE_WORDS: Record<Metric, string[]> = {
    mood: ['very low', 'low', 'okay', 'good', 'great'],
    energy: ['very low', 'low', 'okay', 'good', 'great'],
    sleepQuality: ['very poor', 'poor', 'okay', 'good', 'great'],
    stress: ['none', 'mild', 'moderate', 'strong', 'severe'],
};

/** "3 – okay". */
export function formatScoreLabel(metric: Metric, score: number): string {
    return `${score} – ${SCORE_WORDS[metric][score - 1]}`;
}

/** "Mood 3 – okay". */
export function formatMetricScore(metric: Metric, score: number): string {
    return `${METRIC_LABELS[metric]} ${formatScoreLabel(metric, score)}`;
}
