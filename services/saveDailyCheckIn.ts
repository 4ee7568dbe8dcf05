import { getCheckInFormData, saveCheckIn } from '@/database/checkIns';
import type { CheckIn } from '@/domain/checkIn';
import type { WriteContext } from './commitRecordChange';

export type DailyCheckIn = Omit<CheckIn, 'id' | 'updatedAt'>;

/** Creates or updates the client's one check-in for values.date, without the ids of deleted coping tools. */
export function saveDailyCheckIn({ database, now, createId }: WriteContext, values: DailyCheckIn): void {
    const { checkIn, copingTools } = getCheckInFormData(database, values.clientId, values.date);
    const existingToolIds = new Set(copingTools.map((tool) => tool.id));
    saveCheckIn(database, {
        ...values,
        id: checkIn?.id ?? createId(),
        copingToolIds: values.copingToolIds.filter((toolId) => existingToolIds.has(toolId)),
        updatedAt: now,
    });
}
