import type { Client } from '@/domain/client';
import type { ClientRecordCounts } from '@/domain/clientSummary';
import type { Database } from '@/types/database';
import { listUpcomingAppointments } from './appointments';
import { getClient } from './clients';
import { countClientRecords } from './clientSummary';

export interface EditedClient {
    client: Client;
    recordCounts: ClientRecordCounts;
    upcomingAppointmentCount: number;
}

/** The client, with the counts that the confirmations for deleting and closing name. */
export function getEditedClient(database: Database, clientId: string, now: string): EditedClient | null {
    const client = getClient(database, clientId);
    return (
        client && {
            client,
            recordCounts: countClientRecords(database, clientId),
            upcomingAppointmentCount: listUpcomingAppointments(database, clientId, now).length,
        }
    );
}
