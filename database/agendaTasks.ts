/** The steps and resource follow-ups of active clients that are overdue or due soon. */
import {
    AGENDA_DAY_COUNT,
    type AgendaOptions,
    type AgendaPage,
    type AgendaTask,
    type TaskSection,
} from '@/domain/agenda';
import { addCalendarDays } from '@/domain/dates';
import type { Database } from '@/types/database';
import { RESOURCE_IS_OVERDUE, STEP_IS_OVERDUE } from './overdue';
import type { Row } from './rows';

const SECTION_CONDITIONS: Record<TaskSection, { step: string; resource: string }> = {
    overdue: { step: STEP_IS_OVERDUE, resource: RESOURCE_IS_OVERDUE },
    dueSoon: {
        step: 'actionSteps.done = 0 AND actionSteps.dueDate BETWEEN $today AND $lastDate',
        resource: "resources.status <> 'closed' AND resources.followUpDate BETWEEN $today AND $lastDate",
    },
};

const JOIN_ACTIVE_CLIENT = "JOIN clients ON clients.id = clientId AND clients.status = 'active'";

const SELECT_STEPS = `
    SELECT 'step' AS kind, actionSteps.id AS id, clientId, displayName, goalId, text, dueDate, done, doneAt,
        ${STEP_IS_OVERDUE} AS isOverdue
    FROM actionSteps ${JOIN_ACTIVE_CLIENT}`;

const SELECT_RESOURCES = `
    SELECT 'resource', resources.id, clientId, displayName, NULL, provider, followUpDate, 0, NULL,
        ${RESOURCE_IS_OVERDUE}
    FROM resources ${JOIN_ACTIVE_CLIENT}`;

function createDateParameters(today: string): Record<string, string> {
    return { $today: today, $lastDate: addCalendarDays(today, AGENDA_DAY_COUNT) };
}

/** Each subquery reads an index alone. */
export function countAgendaTasks(database: Database, section: TaskSection, today: string): number {
    const { step, resource } = SECTION_CONDITIONS[section];
    const row = database.getFirstSync<{ taskCount: number | null }>(
        `SELECT SUM(
            (SELECT COUNT(*) FROM actionSteps WHERE clientId = clients.id AND ${step})
            + (SELECT COUNT(*) FROM resources WHERE clientId = clients.id AND ${resource})
         ) AS taskCount FROM clients WHERE status = 'active'`,
        createDateParameters(today),
    );
    return row?.taskCount ?? 0;
}

/** The earliest date comes first. */
export function getTaskPage(
    database: Database,
    section: TaskSection,
    today: string,
    { rowLimits, retainedStepIds }: AgendaOptions,
): AgendaPage {
    const { step, resource } = SECTION_CONDITIONS[section];
    const items = database
        .getAllSync<Row<AgendaTask>>(
            `${SELECT_STEPS} WHERE ${step}
             UNION ALL ${SELECT_STEPS}
                WHERE actionSteps.id IN (SELECT value FROM json_each($retainedStepIds)) AND done = 1
             UNION ALL ${SELECT_RESOURCES} WHERE ${resource}
             ORDER BY dueDate, displayName, id LIMIT $rowLimit`,
            {
                ...createDateParameters(today),
                $retainedStepIds: JSON.stringify(retainedStepIds[section]),
                $rowLimit: rowLimits[section],
            },
        )
        .map((row) => ({ ...row, section, done: row.done === 1, isOverdue: row.isOverdue === 1 }));
    const totalCount = countAgendaTasks(database, section, today);
    return { items, totalCount, remainingCount: totalCount - items.filter((item) => !item.done).length };
}
