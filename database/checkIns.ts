import { checkInSchema, type CheckIn } from '@/domain/checkIn';
import type { Database } from '@/types/database';
import { upsertRow, type Row } from './rows';

function toCheckIn(row: Row<CheckIn>): CheckIn {
    return { ...row, copingToolIds: JSON.parse(row.copingToolIds) as string[] };
}

export function getCheckInByDate(database: Database, clientId: string, date: string): CheckIn | null {
    const row = database.getFirstSync<Row<CheckIn>>(
        'SELECT * FROM checkIns WHERE clientId = ? AND date = ?',
        [clientId, date],
    );
    return row && toCheckIn(row);
}

export function saveCheckIn(database: Database, checkIn: CheckIn): void {
    upsertRow(database, 'checkIns', checkInSchema.parse(checkIn));
}
