import { migrateDatabase, NewerSchemaError } from '@/database/migrate';
import { getDeviceState, getSettings } from '@/database/settings';
import type { Dependencies, DeviceDependencies } from '@/types/dependencies';

export type OpenRecordsResult =
    { status: 'opened'; dependencies: Dependencies } | { status: 'newerVersion' | 'unreadable' };

/** Opens and migrates the database. A failure leaves the file as it was. */
export function openRecords(deviceDependencies: DeviceDependencies): OpenRecordsResult {
    try {
        const database = deviceDependencies.openDatabase();
        migrateDatabase(database);
        // The first render needs both rows, so an unreadable one is a failure to open.
        getSettings(database);
        getDeviceState(database);
        return { status: 'opened', dependencies: { ...deviceDependencies, database } };
    } catch (error) {
        return { status: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable' };
    }
}
