import type { UseQueryResult } from '@tanstack/react-query';
import { getClientPlans } from '@/database/clientPlans';
import type { ClientPlans } from '@/domain/createHandout';
import { useClientEditorQuery, type WithClient } from './useClientQuery';
import { useToday } from './useTime';

/** Never served from the cache, so that an outdated plan cannot be shared. */
export function useClientPlans(clientId: string): UseQueryResult<WithClient<ClientPlans> | null> {
    const today = useToday();
    return useClientEditorQuery(clientId, ['clientPlans'], (database) =>
        getClientPlans(database, clientId, today),
    );
}
