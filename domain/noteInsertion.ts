import type { ActionStep } from './actionStep';
import type { CheckIn } from './checkIn';
import { toCalendarDate } from './dates';
import type { Goal } from './goal';
import { formatGoalProgress } from './goalProgress';
import { formatScoreLabel, METRIC_LABELS, METRICS } from './scores';
import { formatCount } from './text';

export interface SessionRecords {
    sessionDate: string;
    checkIn: CheckIn | null;
    goals: Goal[];
    steps: ActionStep[];
}

function formatCheckInLine(displayName: string, checkIn: CheckIn): string {
    const scores = METRICS.map((metric) => {
        const score = `${METRIC_LABELS[metric].toLowerCase()} ${formatScoreLabel(metric, checkIn[metric])}`;
        return metric === 'sleepQuality' && checkIn.sleepHours !== null
            ? `${score} (${formatCount(checkIn.sleepHours, 'hour')})`
            : score;
    });
    return `${displayName} checked in: ${scores.join(', ')}.`;
}

function formatStepLine({ text }: ActionStep): string {
    return `Step completed: ${text}${/[.!?…]$/.test(text) ? '' : '.'}`;
}

function formatGoalLine(goal: Goal, steps: ActionStep[]): string {
    const progress = formatGoalProgress(steps.filter((step) => step.goalId === goal.id));
    return `Open goal: ${goal.title} (${progress.toLowerCase()}).`;
}

/** The lines of "Insert from today": the check-in, the steps done on sessionDate and the active goals. */
export function createSessionLines(
    displayName: string,
    { sessionDate, checkIn, goals, steps }: SessionRecords,
): string[] {
    return [
        ...(checkIn ? [formatCheckInLine(displayName, checkIn)] : []),
        ...steps
            .filter(
                (step) => step.done && step.doneAt !== null && toCalendarDate(step.doneAt) === sessionDate,
            )
            .map(formatStepLine),
        ...goals.filter((goal) => goal.status === 'active').map((goal) => formatGoalLine(goal, steps)),
    ];
}
