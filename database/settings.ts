import type { DeviceState, Settings } from '@/domain/settings';
import type { Database } from '@/types/database';
import { toSqlValue, type Row } from './rows';

type SingleRowTable = 'settings' | 'deviceState';

function getSingleRow<Fields>(
    database: Database,
    table: SingleRowTable,
): Omit<Row<Fields> & { id: number }, 'id'> {
    const row = database.getFirstSync<Row<Fields> & { id: number }>(`SELECT * FROM ${table}`, []);
    if (!row) {
        throw new Error(`Table ${table} has no row`);
    }
    const { id, ...fields } = row;
    return fields;
}

function updateSingleRow(
    database: Database,
    table: SingleRowTable,
    changes: Partial<Settings & DeviceState>,
): void {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    database.runSync(`UPDATE ${table} SET ${assignments.join(', ')}`, Object.values(changes).map(toSqlValue));
}

export function getSettings(database: Database): Settings {
    const row = getSingleRow<Settings>(database, 'settings');
    return {
        ...row,
        showAppointmentDetails: row.showAppointmentDetails === 1,
        lockEnabled: row.lockEnabled === 1,
    };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
    updateSingleRow(database, 'settings', changes);
}

export function getDeviceState(database: Database): DeviceState {
    return getSingleRow<DeviceState>(database, 'deviceState');
}

export function updateDeviceState(database: Database, changes: Partial<DeviceState>): void {
    updateSingleRow(database, 'deviceState', changes);
}
