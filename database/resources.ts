import { resourceSchema, type Resource } from '@/domain/resource';
import type { Database } from '@/types/database';
import { RESOURCE_IS_OVERDUE } from './overdue';
import { upsertRow, type Row } from './rows';

export type ListedResource = Resource & { isOverdue: boolean };

export function listResources(database: Database, clientId: string, today: string): ListedResource[] {
    return database
        .getAllSync<Row<ListedResource>>(
            `SELECT *, ${RESOURCE_IS_OVERDUE} AS isOverdue FROM resources WHERE clientId = $clientId ORDER BY provider COLLATE NOCASE, id`,
            { $clientId: clientId, $today: today },
        )
        .map((row) => ({ ...row, isOverdue: row.isOverdue === 1 }));
}

export function getResource(database: Database, resourceId: string): Resource | null {
    return database.getFirstSync<Resource>('SELECT * FROM resources WHERE id = ?', [resourceId]);
}

export function deleteResource(database: Database, resourceId: string): void {
    database.runSync('DELETE FROM resources WHERE id = ?', [resourceId]);
}

export function saveResource(database: Database, resource: Resource): void {
    upsertRow(database, 'resources', resourceSchema.parse(resource));
}
