import { copingToolSchema, type CopingTool, type CopingToolWithUsage } from '@/domain/copingTool';
import type { Database } from '@/types/database';
import { upsertRow, type Row } from './rows';
import { runInTransaction } from './transaction';

function toCopingTool(row: Row<CopingTool>): CopingTool {
    return { ...row, favorite: row.favorite === 1 };
}

/** Favorites come first. */
export function listCopingTools(database: Database, clientId: string): CopingTool[] {
    return database
        .getAllSync<Row<CopingTool>>(
            'SELECT * FROM copingTools WHERE clientId = ? ORDER BY favorite DESC, name COLLATE NOCASE, id',
            [clientId],
        )
        .map(toCopingTool);
}

export function listCopingToolsWithUsage(database: Database, clientId: string): CopingToolWithUsage[] {
    const rows = database.getAllSync<{ toolId: string; usageCount: number }>(
        `SELECT toolIds.value AS toolId, COUNT(DISTINCT checkIns.date) AS usageCount
         FROM checkIns, json_each(checkIns.copingToolIds) AS toolIds
         WHERE checkIns.clientId = ? GROUP BY toolIds.value`,
        [clientId],
    );
    const usageCountsById = new Map(rows.map((row) => [row.toolId, row.usageCount]));
    return listCopingTools(database, clientId).map((tool) => ({
        ...tool,
        usageCount: usageCountsById.get(tool.id) ?? 0,
    }));
}

/** tool is null for a new tool. Returns null when toolId is given and the client has no such tool. */
export function getCopingToolFormData(
    database: Database,
    clientId: string,
    toolId: string | undefined,
): { tool: CopingToolWithUsage | null } | null {
    if (toolId === undefined) {
        return { tool: null };
    }
    const tool = listCopingToolsWithUsage(database, clientId).find(({ id }) => id === toolId);
    return tool ? { tool } : null;
}

export function saveCopingTool(database: Database, copingTool: CopingTool): void {
    upsertRow(database, 'copingTools', copingToolSchema.parse(copingTool));
}

/**
 * Also removes toolId from the client's check-ins. Their updatedAt is kept, so that the removal does not
 * outrank a real edit when a backup is merged.
 */
export function deleteCopingTool(database: Database, clientId: string, toolId: string): void {
    runInTransaction(database, () => {
        database.runSync(
            `UPDATE checkIns
             SET copingToolIds = (SELECT json_group_array(value) FROM json_each(copingToolIds) WHERE value <> ?)
             WHERE clientId = ? AND ? IN (SELECT value FROM json_each(copingToolIds))`,
            [toolId, clientId, toolId],
        );
        database.runSync('DELETE FROM copingTools WHERE id = ?', [toolId]);
    });
}
