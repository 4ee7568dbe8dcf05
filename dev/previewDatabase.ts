import { get, set } from 'idb-keyval';
import { configureConnection, migrateDatabase } from '@/database/migrate';
import { saveRecordSet } from '@/database/recordSet';
import { updateDeviceState, updateSettings } from '@/database/settings';
import { loadSqlJs, openSqlJsDatabase, type SqlJsDatabase } from '@/test/fakes/sqlJsDatabase';
import type { Database } from '@/types/database';
import { generateCaseload } from './data/generateCaseload';
import { createSampleCaseload } from './data/sampleCaseload';
import type { PreviewOptions } from './previewOptions';

const STORAGE_KEY = 'evenstep.db';

function createDatabase({ dataset = 'sample', clientCount, seed }: PreviewOptions): SqlJsDatabase {
    const database = openSqlJsDatabase();
    migrateDatabase(database);
    if (dataset !== 'empty') {
        const now = new Date();
        saveRecordSet(
            database,
            dataset === 'sample' ? createSampleCaseload(now) : generateCaseload({ clientCount, seed, now }),
        );
        updateSettings(database, {
            workerName: 'Robin L.',
            workerCredential: 'CPSS',
            lastBackupAt: now.toISOString(),
        });
        updateDeviceState(database, { lockOfferedAt: now.toISOString() });
    }
    return database;
}

/** Copies the file to IndexedDB after each synchronous run of writes, when no transaction is open. */
function persistAfterWrites(database: SqlJsDatabase): Database {
    let isSaveQueued = false;

    function queueSave(): void {
        if (isSaveQueued) {
            return;
        }
        isSaveQueued = true;
        queueMicrotask(() => {
            isSaveQueued = false;
            void set(STORAGE_KEY, database.exportBytes());
            configureConnection(database);
        });
    }

    return {
        ...database,
        execSync(sql) {
            queueSave();
            database.execSync(sql);
        },
        runSync(sql, parameters) {
            queueSave();
            return database.runSync(sql, parameters);
        },
    };
}

/** Opens the stored database, or creates dataset. The large dataset is not stored. */
export async function loadPreviewDatabase(options: PreviewOptions): Promise<Database> {
    const { dataset } = options;
    await loadSqlJs();
    if (dataset === 'large') {
        return createDatabase(options);
    }
    const storedBytes = dataset ? undefined : await get<Uint8Array>(STORAGE_KEY);
    return persistAfterWrites(storedBytes ? openSqlJsDatabase(storedBytes) : createDatabase(options));
}
