import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
    deleteCheckIn,
    getCheckInFormData,
    listCheckInScores,
    type CheckInFormData,
} from '@/database/checkIns';
import type { CheckInScores } from '@/domain/checkIn';
import { saveDailyCheckIn, type DailyCheckIn } from '@/services/saveDailyCheckIn';
import { useClientEditorQuery, useClientScreenQuery, type WithClient } from './useClientQuery';
import { useRecordMutation } from './useRecordMutation';

export function useCheckInHistory(
    clientId: string,
): UseQueryResult<WithClient<{ checkIns: CheckInScores[] }> | null> {
    return useClientScreenQuery(clientId, ['checkInHistory'], (database) => ({
        checkIns: listCheckInScores(database, clientId),
    }));
}

export function useCheckInFormData(
    clientId: string,
    date: string,
): UseQueryResult<WithClient<CheckInFormData> | null> {
    return useClientEditorQuery(clientId, ['checkInForm', date], (database) =>
        getCheckInFormData(database, clientId, date),
    );
}

export function useSaveCheckIn(): UseMutationResult<void, Error, DailyCheckIn> {
    return useRecordMutation(saveDailyCheckIn);
}

export function useDeleteCheckIn(): UseMutationResult<void, Error, string> {
    return useRecordMutation(({ database }, checkInId: string) => deleteCheckIn(database, checkInId));
}
