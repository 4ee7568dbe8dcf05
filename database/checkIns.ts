import { checkInSchema, type CheckIn, type CheckInScores } from '@/domain/checkIn';
import type { CopingTool } from '@/domain/copingTool';
import type { Database } from '@/types/database';
import { listCopingTools } from './copingTools';
import { upsertRow, type Row } from './rows';

export interface CheckInFormData {
    /** Null when the date has no check-in. */
    checkIn: CheckIn | null;
    copingTools: CopingTool[];
}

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

export function getCheckInFormData(database: Database, clientId: string, date: string): CheckInFormData {
    return {
        checkIn: getCheckInByDate(database, clientId, date),
        copingTools: listCopingTools(database, clientId),
    };
}

/** Newest first. */
export function listCheckInScores(database: Database, clientId: string): CheckInScores[] {
    return database.getAllSync<CheckInScores>(
        'SELECT date, mood, energy, sleepQuality, stress FROM checkIns WHERE clientId = ? ORDER BY date DESC',
        [clientId],
    );
}

export function saveCheckIn(database: Database, checkIn: CheckIn): void {
    upsertRow(database, 'checkIns', checkInSchema.parse(checkIn));
}

export function deleteCheckIn(database: Database, checkInId: string): void {
    database.runSync('DELETE FROM checkIns WHERE id = ?', [checkInId]);
}
