import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
    deleteCopingTool,
    getCopingToolFormData,
    listCopingTools,
    listCopingToolsWithUsage,
    saveCopingTool,
} from '@/database/copingTools';
import type { CopingTool, CopingToolWithUsage } from '@/domain/copingTool';
import type { CopingToolFormValues } from '@/domain/copingToolForm';
import { findAddedTool, type StarterCopingTool } from '@/domain/starterCopingTools';
import { useClientEditorQuery, useClientScreenQuery, type WithClient } from './useClientQuery';
import { useRecordMutation } from './useRecordMutation';

export function useCopingTools(clientId: string): UseQueryResult<WithClient<{ tools: CopingTool[] }> | null> {
    return useClientScreenQuery(clientId, ['copingTools'], (database) => ({
        tools: listCopingTools(database, clientId),
    }));
}

export function useCopingToolsWithUsage(
    clientId: string,
): UseQueryResult<WithClient<{ tools: CopingToolWithUsage[] }> | null> {
    return useClientScreenQuery(clientId, ['copingToolsWithUsage'], (database) => ({
        tools: listCopingToolsWithUsage(database, clientId),
    }));
}

export function useCopingToolFormData(
    clientId: string,
    toolId: string | undefined,
): UseQueryResult<WithClient<{ tool: CopingToolWithUsage | null }> | null> {
    return useClientEditorQuery(clientId, ['copingToolForm', toolId], (database) =>
        getCopingToolFormData(database, clientId, toolId),
    );
}

export function useSaveCopingTool(
    clientId: string,
): UseMutationResult<void, Error, CopingToolFormValues & { id: string }> {
    return useRecordMutation(({ database, now }, values: CopingToolFormValues & { id: string }) =>
        saveCopingTool(database, { ...values, clientId, updatedAt: now }),
    );
}

/** Adds nothing when the client already has the tool, so that a double tap adds it once. */
export function useAddStarterTool(clientId: string): UseMutationResult<void, Error, StarterCopingTool> {
    return useRecordMutation(({ database, now, createId }, starterTool: StarterCopingTool) => {
        if (!findAddedTool(listCopingTools(database, clientId), starterTool)) {
            saveCopingTool(database, {
                ...starterTool,
                id: createId(),
                clientId,
                favorite: false,
                updatedAt: now,
            });
        }
    });
}

export function useDeleteCopingTool(clientId: string): UseMutationResult<void, Error, string> {
    return useRecordMutation(({ database }, toolId: string) => deleteCopingTool(database, clientId, toolId));
}
