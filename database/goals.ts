import { goalSchema, type Goal } from '@/domain/goal';
import type { Database } from '@/types/database';
import { upsertRow } from './rows';

export function getGoal(database: Database, goalId: string): Goal | null {
    return database.getFirstSync<Goal>('SELECT * FROM goals WHERE id = ?', [goalId]);
}

export function listGoals(database: Database, clientId: string): Goal[] {
    return database.getAllSync<Goal>('SELECT * FROM goals WHERE clientId = ? ORDER BY createdAt, id', [
        clientId,
    ]);
}

export function saveGoal(database: Database, goal: Goal): void {
    upsertRow(database, 'goals', goalSchema.parse(goal));
}
