import type { ClientPlans } from '@/domain/createHandout';
import type { Database } from '@/types/database';
import { listCopingTools } from './copingTools';
import { listGoalsWithSteps } from './goals';
import { listResources } from './resources';
import { getWrapPlan, listWrapEntries } from './wrap';

export function getClientPlans(database: Database, clientId: string, today: string): ClientPlans {
    return {
        goals: listGoalsWithSteps(database, clientId, today),
        wrapPlan: getWrapPlan(database, clientId),
        wrapEntries: listWrapEntries(database, clientId),
        copingTools: listCopingTools(database, clientId),
        resources: listResources(database, clientId, today),
    };
}
