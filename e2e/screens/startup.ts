import { loadSqlJs } from '@/test/fakes/sqlJsDatabase';
import { insertTestClient } from '@/test/fixtures/records';
import { createTestDatabase } from '@/test/support/database';
import type { Preview, Tour } from '../support/preview';

/** Stores a one-client database that damagingSql has changed as the preview's file, and starts the app on it. */
async function openDamagedDatabase(preview: Preview, damagingSql: string) {
    await loadSqlJs();
    const database = createTestDatabase();
    insertTestClient(database);
    database.execSync(damagingSql);

    await preview.page.evaluate(
        async (bytes) => {
            const connection = await new Promise<IDBDatabase>((resolve) => {
                indexedDB.open('keyval-store').onsuccess = (event) => resolve(event.target.result);
            });
            const transaction = connection.transaction('keyval', 'readwrite');
            transaction.objectStore('keyval').put(new Uint8Array(bytes), 'evenstep.db');
            await new Promise((resolve) => (transaction.oncomplete = resolve));
        },
        [...database.exportBytes()],
    );
    await preview.open({});
}

export const startupTour: Tour = async (preview) => {
    await openDamagedDatabase(preview, 'PRAGMA user_version = 99');
    await preview.getControl('heading', 'Update Evenstep').waitFor();
    await preview.inspect('database-newer');

    await openDamagedDatabase(preview, 'DROP TABLE settings');
    await preview.getControl('heading', 'Could not open your records').waitFor();
    await preview.inspect('database-unreadable');

    await openDamagedDatabase(preview, 'DROP TABLE checkIns');
    await preview.openClient('Marcus T.');
    await preview.getControl('button', 'Retry').waitFor();
    await preview.inspect('read-error');
};
