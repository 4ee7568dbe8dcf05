import { z } from 'zod';
import {
    calendarDateSchema,
    idSchema,
    instantSchema,
    multilineSchema,
    requiredSingleLineSchema,
    toOptional,
} from './fieldSchemas';

export const NEED_AREAS = [
    'housing',
    'food',
    'benefits',
    'health',
    'recovery',
    'employment',
    'legal',
    'other',
] as const;
export type NeedArea = (typeof NEED_AREAS)[number];
export const NEED_AREA_LABELS: Record<NeedArea, string> = {
    housing: 'Housing',
    food: 'Food',
    benefits: 'Benefits',
    health: 'Health',
    recovery: 'Recovery',
    employment: 'Employment',
    legal: 'Legal',
    other: 'Other',
};

export const RESOURCE_STATUSES = ['identified', 'referred', 'connected', 'closed'] as const;
export type ResourceStatus = (typeof RESOURCE_STATUSES)[number];
export const RESOURCE_STATUS_LABELS: Record<ResourceStatus, string> = {
    identified: 'Identified',
    referred: 'Referred',
    connected: 'Connected',
    closed: 'Closed',
};

export const resourceSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    needArea: z.enum(NEED_AREAS),
    provider: requiredSingleLineSchema,
    contact: multilineSchema,
    nextStep: multilineSchema,
    status: z.enum(RESOURCE_STATUSES),
    followUpDate: toOptional(calendarDateSchema),
    updatedAt: instantSchema,
});
export type Resource = z.infer<typeof resourceSchema>;

/** Orders by need area, with closed resources last in each area, and otherwise keeps the order of resources. */
export function sortResources<Item extends Resource>(resources: Item[]): Item[] {
    const isClosed = (resource: Item): boolean => resource.status === 'closed';
    const openFirst = [...resources.filter((resource) => !isClosed(resource)), ...resources.filter(isClosed)];
    return NEED_AREAS.flatMap((needArea) => openFirst.filter((resource) => resource.needArea === needArea));
}
