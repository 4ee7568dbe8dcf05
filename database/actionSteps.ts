import { actionStepSchema, type ActionStep } from '@/domain/actionStep';
import type { Database } from '@/types/database';
import { STEP_IS_OVERDUE } from './overdue';
import { upsertRow, type Row } from './rows';

const IS_OPEN_DATED_STEP_OF_GOAL = 'goalId = ? AND done = 0 AND dueDate IS NOT NULL';

export type ListedActionStep = ActionStep & { isOverdue: boolean };

function listActionSteps(
    database: Database,
    parentColumn: 'clientId' | 'goalId',
    parentId: string,
    today: string,
): ListedActionStep[] {
    return database
        .getAllSync<Row<ListedActionStep>>(
            `SELECT *, ${STEP_IS_OVERDUE} AS isOverdue FROM actionSteps
             WHERE ${parentColumn} = $parentId ORDER BY sortOrder, id`,
            { $parentId: parentId, $today: today },
        )
        .map((row) => ({ ...row, done: row.done === 1, isOverdue: row.isOverdue === 1 }));
}

export function listClientActionSteps(
    database: Database,
    clientId: string,
    today: string,
): ListedActionStep[] {
    return listActionSteps(database, 'clientId', clientId, today);
}

export function listGoalActionSteps(database: Database, goalId: string, today: string): ListedActionStep[] {
    return listActionSteps(database, 'goalId', goalId, today);
}

export function hasOpenSteps(database: Database, goalId: string): boolean {
    return (
        database.getFirstSync('SELECT 1 FROM actionSteps WHERE goalId = ? AND done = 0', [goalId]) !== null
    );
}

export function countOpenDatedSteps(database: Database, goalId: string): number {
    return database.getAllSync(`SELECT 1 FROM actionSteps WHERE ${IS_OPEN_DATED_STEP_OF_GOAL}`, [goalId])
        .length;
}

export function saveActionStep(database: Database, actionStep: ActionStep): void {
    upsertRow(database, 'actionSteps', actionStepSchema.parse(actionStep));
}

export type StepDetails = Pick<ActionStep, 'id' | 'goalId' | 'clientId' | 'text' | 'dueDate'>;

/** Appends an open step to its goal or, when details.id exists, changes only its text and dueDate. */
export function saveStepDetails(database: Database, details: StepDetails, now: string): void {
    const storedRow = database.getFirstSync<Row<ActionStep>>('SELECT * FROM actionSteps WHERE id = ?', [
        details.id,
    ]);
    const lastRow = database.getFirstSync<Pick<ActionStep, 'sortOrder'>>(
        'SELECT sortOrder FROM actionSteps WHERE goalId = ? ORDER BY sortOrder DESC LIMIT 1',
        [details.goalId],
    );
    saveActionStep(database, {
        ...details,
        done: storedRow?.done === 1,
        doneAt: storedRow?.doneAt ?? null,
        sortOrder: storedRow?.sortOrder ?? (lastRow ? lastRow.sortOrder + 1 : 0),
        updatedAt: now,
    });
}

export function setStepDone(database: Database, stepId: string, done: boolean, now: string): void {
    database.runSync('UPDATE actionSteps SET done = ?, doneAt = ?, updatedAt = ? WHERE id = ?', [
        Number(done),
        done ? now : null,
        now,
        stepId,
    ]);
}

export function clearOpenStepDates(database: Database, goalId: string, now: string): void {
    database.runSync(
        `UPDATE actionSteps SET dueDate = NULL, updatedAt = ? WHERE ${IS_OPEN_DATED_STEP_OF_GOAL}`,
        [now, goalId],
    );
}

export function deleteActionStep(database: Database, stepId: string): void {
    database.runSync('DELETE FROM actionSteps WHERE id = ?', [stepId]);
}
