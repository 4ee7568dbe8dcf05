import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { getClient } from '@/database/clients';
import type { Client } from '@/domain/client';
import type { Database } from '@/types/database';
import { useEditorQuery, useScreenQuery } from './useScreenQuery';

export type WithClient<Data> = Data & { client: Client };

function readWithClient<Data>(
    database: Database,
    clientId: string,
    read: (database: Database) => Data | null,
): WithClient<Data> | null {
    const client = getClient(database, clientId);
    const data = client && read(database);
    return client && data ? { ...data, client } : null;
}

/** useScreenQuery for one client's screen. Data is null when the client is gone or read returns null. */
export function useClientScreenQuery<Data extends object>(
    clientId: string,
    queryKey: QueryKey,
    read: (database: Database) => Data | null,
): UseQueryResult<WithClient<Data> | null> {
    return useScreenQuery([...queryKey, clientId], (database) => readWithClient(database, clientId, read));
}

/** useEditorQuery for one client's editor. Data is null when the client is gone or read returns null. */
export function useClientEditorQuery<Data extends object>(
    clientId: string,
    queryKey: QueryKey,
    read: (database: Database) => Data | null,
): UseQueryResult<WithClient<Data> | null> {
    return useEditorQuery([...queryKey, clientId], (database) => readWithClient(database, clientId, read));
}
