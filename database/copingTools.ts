import { copingToolSchema, type CopingTool } from '@/domain/copingTool';
import type { Database } from '@/types/database';
import { upsertRow, type Row } from './rows';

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

export function saveCopingTool(database: Database, copingTool: CopingTool): void {
    upsertRow(database, 'copingTools', copingToolSchema.parse(copingTool));
}
