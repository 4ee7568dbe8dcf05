import { compareGoals, goalSchema, type Goal } from '@/domain/goal';
import type { Database } from '@/types/database';
import { listClientActionSteps, listGoalActionSteps, type ListedActionStep } from './actionSteps';
import { upsertRow } from './rows';

export type GoalWithSteps = Goal & { steps: ListedActionStep[] };

export function getGoal(database: Database, goalId: string): Goal | null {
    return database.getFirstSync<Goal>('SELECT * FROM goals WHERE id = ?', [goalId]);
}

export function listGoals(database: Database, clientId: string): Goal[] {
    return database.getAllSync<Goal>('SELECT * FROM goals WHERE clientId = ? ORDER BY createdAt, id', [
        clientId,
    ]);
}

export function getGoalWithSteps(database: Database, goalId: string, today: string): GoalWithSteps | null {
    const goal = getGoal(database, goalId);
    return goal && { ...goal, steps: listGoalActionSteps(database, goalId, today) };
}

export function listGoalsWithSteps(database: Database, clientId: string, today: string): GoalWithSteps[] {
    const goalsById = new Map<string, GoalWithSteps>(
        listGoals(database, clientId).map((goal) => [goal.id, { ...goal, steps: [] }]),
    );
    for (const step of listClientActionSteps(database, clientId, today)) {
        goalsById.get(step.goalId)?.steps.push(step);
    }
    return [...goalsById.values()].sort(compareGoals);
}

export function saveGoal(database: Database, goal: Goal): void {
    upsertRow(database, 'goals', goalSchema.parse(goal));
}

export function markGoalAchieved(database: Database, goalId: string, now: string): void {
    database.runSync("UPDATE goals SET status = 'achieved', updatedAt = ? WHERE id = ?", [now, goalId]);
}

/** The foreign key cascades to the goal's steps. */
export function deleteGoal(database: Database, goalId: string): void {
    database.runSync('DELETE FROM goals WHERE id = ?', [goalId]);
}
