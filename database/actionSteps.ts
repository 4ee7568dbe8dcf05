import { actionStepSchema, type ActionStep } from '@/domain/actionStep';
import type { Database } from '@/types/database';
import { STEP_IS_OVERDUE } from './overdue';
import { upsertRow, type Row } from './rows';

export type ListedActionStep = ActionStep & { isOverdue: boolean };

export function listClientActionSteps(
    database: Database,
    clientId: string,
    today: string,
): ListedActionStep[] {
    return database
        .getAllSync<Row<ListedActionStep>>(
            `SELECT *, ${STEP_IS_OVERDUE} AS isOverdue FROM actionSteps WHERE clientId = $clientId ORDER BY sortOrder, id`,
            { $clientId: clientId, $today: today },
        )
        .map((row) => ({ ...row, done: row.done === 1, isOverdue: row.isOverdue === 1 }));
}

export function saveActionStep(database: Database, actionStep: ActionStep): void {
    upsertRow(database, 'actionSteps', actionStepSchema.parse(actionStep));
}
