import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { listCaseload } from '@/database/caseload';
import { getClientSummary } from '@/database/clientSummary';
import { getEditedClient, type EditedClient } from '@/database/editedClient';
import type { Appointment } from '@/domain/appointment';
import type { CaseloadEntry } from '@/domain/caseload';
import type { ClientSummary } from '@/domain/clientSummary';
import { deleteClient } from '@/services/deleteClient';
import { saveClientDetails, type ClientChange } from '@/services/saveClientDetails';
import { useDependencies } from './useDependencies';
import { useEventRemovingMutation } from './useEventRemovingMutation';
import { useEditorQuery, useScreenQuery } from './useScreenQuery';
import { useNow } from './useTime';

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
    const { clock } = useDependencies();
    return useEditorQuery(['client', clientId], (database) =>
        getEditedClient(database, clientId, clock.getNow().toISOString()),
    );
}

export function useSaveClient(clientId: string): UseMutationResult<Appointment[], Error, ClientChange> {
    return useEventRemovingMutation((dependencies, change: ClientChange) =>
        saveClientDetails(dependencies, clientId, change),
    );
}

export function useDeleteClient(clientId: string): UseMutationResult<Appointment[], Error, void> {
    return useEventRemovingMutation((dependencies) => deleteClient(dependencies, clientId));
}
