import { clientSchema, type Client } from '@/domain/client';
import type { Database } from '@/types/database';
import { upsertRow } from './rows';

export function getClient(database: Database, clientId: string): Client | null {
    return database.getFirstSync<Client>('SELECT * FROM clients WHERE id = ?', [clientId]);
}

/** Foreign keys cascade to all of the client's records. */
export function deleteClientRecords(database: Database, clientId: string): void {
    database.runSync('DELETE FROM clients WHERE id = ?', [clientId]);
}

export function saveClient(database: Database, client: Client): void {
    upsertRow(database, 'clients', clientSchema.parse(client));
}
