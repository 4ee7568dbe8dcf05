import type { RecordSet } from '@/domain/recordSet';
import type { Database } from '@/types/database';
import { saveActionStep } from './actionSteps';
import { saveAppointment } from './appointments';
import { saveCheckIn } from './checkIns';
import { saveClient } from './clients';
import { saveCopingTool } from './copingTools';
import { saveGoal } from './goals';
import { saveNote } from './notes';
import { saveResource } from './resources';
import { runInTransaction } from './transaction';
import { saveWrapEntry, saveWrapPlan } from './wrap';

export function saveRecordSet(database: Database, records: RecordSet): void {
    runInTransaction(database, () => {
        records.clients.forEach((client) => saveClient(database, client));
        records.goals.forEach((goal) => saveGoal(database, goal));
        records.actionSteps.forEach((step) => saveActionStep(database, step));
        records.wrapPlans.forEach((plan) => saveWrapPlan(database, plan));
        records.wrapEntries.forEach((entry) => saveWrapEntry(database, entry));
        records.checkIns.forEach((checkIn) => saveCheckIn(database, checkIn));
        records.copingTools.forEach((tool) => saveCopingTool(database, tool));
        records.resources.forEach((resource) => saveResource(database, resource));
        records.appointments.forEach((appointment) => saveAppointment(database, appointment));
        records.notes.forEach((note) => saveNote(database, note));
    });
}
