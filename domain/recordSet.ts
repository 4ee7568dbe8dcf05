import type { ActionStep } from './actionStep';
import type { Appointment } from './appointment';
import type { CheckIn } from './checkIn';
import type { Client } from './client';
import type { CopingTool } from './copingTool';
import type { Goal } from './goal';
import type { Note } from './note';
import type { Resource } from './resource';
import type { WrapEntry, WrapPlan } from './wrap';

/** Records of every type, keyed by table name. */
export interface RecordSet {
    clients: Client[];
    goals: Goal[];
    actionSteps: ActionStep[];
    wrapPlans: WrapPlan[];
    wrapEntries: WrapEntry[];
    checkIns: CheckIn[];
    copingTools: CopingTool[];
    resources: Resource[];
    appointments: Appointment[];
    notes: Note[];
}

export function createEmptyRecordSet(): RecordSet {
    return {
        clients: [],
        goals: [],
        actionSteps: [],
        wrapPlans: [],
        wrapEntries: [],
        checkIns: [],
        copingTools: [],
        resources: [],
        appointments: [],
        notes: [],
    };
}
