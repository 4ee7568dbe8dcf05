import { CLIENT_VIEW_GUIDE, CRISIS_GUIDE, SUPPORTS_GUIDE, WRAP_GUIDE } from './planGuides';
import { BACKUP_GUIDE, PRIVACY_GUIDE, TERMS_GUIDE } from './referenceGuides';
import {
    APPOINTMENTS_GUIDE,
    CHECK_INS_GUIDE,
    CLIENTS_GUIDE,
    GOALS_GUIDE,
    NOTES_GUIDE,
} from './sessionGuides';

export const GUIDES = {
    clients: CLIENTS_GUIDE,
    goals: GOALS_GUIDE,
    checkIns: CHECK_INS_GUIDE,
    notes: NOTES_GUIDE,
    wrap: WRAP_GUIDE,
    supports: SUPPORTS_GUIDE,
    appointments: APPOINTMENTS_GUIDE,
    crisis: CRISIS_GUIDE,
    clientView: CLIENT_VIEW_GUIDE,
    terms: TERMS_GUIDE,
    privacy: PRIVACY_GUIDE,
    backup: BACKUP_GUIDE,
};
export type GuideId = keyof typeof GUIDES;

export const GUIDE_GROUPS: { heading: string; guideIds: GuideId[] }[] = [
    {
        heading: 'How to',
        guideIds: [
            'clients',
            'goals',
            'checkIns',
            'notes',
            'wrap',
            'supports',
            'appointments',
            'crisis',
            'clientView',
        ],
    },
    { heading: 'Good to know', guideIds: ['terms', 'privacy', 'backup'] },
];

/** The guide listed after guideId. The first follows the last. */
export function getNextGuideId(guideId: GuideId): GuideId {
    const guideIds = GUIDE_GROUPS.flatMap((group) => group.guideIds);
    return guideIds[(guideIds.indexOf(guideId) + 1) % guideIds.length] ?? guideId;
}
