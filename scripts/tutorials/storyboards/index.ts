import type { TutorialId } from '@/domain/help/tutorial';
import type { Storyboard } from '../types';
import { checkInAndNote } from './checkInAndNote';
import { clientAndGoal } from './clientAndGoal';
import { wrapPlan } from './wrapPlan';

export const STORYBOARDS: Record<TutorialId, Storyboard> = {
    'client-and-goal': clientAndGoal,
    'check-in-and-note': checkInAndNote,
    'wrap-plan': wrapPlan,
};
