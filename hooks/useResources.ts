import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
    deleteResource,
    getResource,
    listResources,
    saveResource,
    type ListedResource,
} from '@/database/resources';
import type { Resource } from '@/domain/resource';
import type { ResourceFormValues } from '@/domain/resourceForm';
import { useClientEditorQuery, useClientScreenQuery, type WithClient } from './useClientQuery';
import { useRecordMutation } from './useRecordMutation';
import { useToday } from './useTime';

/** resource is null for a new one. */
export type EditedResource = WithClient<{ resource: Resource | null }>;

export function useResources(
    clientId: string,
): UseQueryResult<WithClient<{ resources: ListedResource[] }> | null> {
    const today = useToday();
    return useClientScreenQuery(clientId, ['resources', today], (database) => ({
        resources: listResources(database, clientId, today),
    }));
}

export function useEditedResource(
    clientId: string,
    resourceId: string | undefined,
): UseQueryResult<EditedResource | null> {
    return useClientEditorQuery<{ resource: Resource | null }>(
        clientId,
        ['resource', resourceId],
        (database) => {
            if (resourceId === undefined) {
                return { resource: null };
            }
            const resource = getResource(database, resourceId);
            return resource && { resource };
        },
    );
}

export function useSaveResource(
    clientId: string,
    resourceId: string,
): UseMutationResult<void, Error, ResourceFormValues> {
    return useRecordMutation(({ database, now }, values: ResourceFormValues) =>
        saveResource(database, { ...values, id: resourceId, clientId, updatedAt: now }),
    );
}

export function useDeleteResource(): UseMutationResult<void, Error, string> {
    return useRecordMutation(({ database }, resourceId: string) => deleteResource(database, resourceId));
}
