import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { listCaseload } from '@/database/caseload';
import { deleteClientRecords, getClient, saveClient } from '@/database/clients';
import { countClientRecords, getClientSummary } from '@/database/clientSummary';
import type { CaseloadEntry } from '@/domain/caseload';
import type { Client } from '@/domain/client';
import type { ClientFormValues } from '@/domain/clientForm';
import type { ClientRecordCounts, ClientSummary } from '@/domain/clientSummary';
import { useRecordMutation } from './useRecordMutation';
import { useEditorQuery, useScreenQuery } from './useScreenQuery';
import { useNow } from './useTime';

export interface EditedClient {
    client: Client;
    recordCounts: ClientRecordCounts;
}

export function useCaseload(): UseQueryResult<CaseloadEntry[]> {
    const now = useNow();
    return useScreenQuery(['caseload', now], (database) => listCaseload(database, now));
}

export function useClientSummary(clientId: string): UseQueryResult<ClientSummary | null> {
    const now = useNow();
    return useScreenQuery(['clientSummary', clientId, now], (database) =>
        getClientSummary(database, clientId, now),
    );
}

export function useEditedClient(clientId: string): UseQueryResult<EditedClient | null> {
    return useEditorQuery(['client', clientId], (database) => {
        const client = getClient(database, clientId);
        return client && { client, recordCounts: countClientRecords(database, clientId) };
    });
}

export function useSaveClient(clientId: string): UseMutationResult<void, Error, ClientFormValues> {
    return useRecordMutation(({ database, now }, values: ClientFormValues) => {
        const createdAt = getClient(database, clientId)?.createdAt ?? now;
        saveClient(database, { ...values, id: clientId, createdAt, updatedAt: now });
    });
}

export function useDeleteClient(clientId: string): UseMutationResult<void, Error, void> {
    return useRecordMutation(({ database }) => deleteClientRecords(database, clientId));
}
