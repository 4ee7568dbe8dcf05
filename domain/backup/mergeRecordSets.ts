import type { RecordSet } from '../recordSet';
import { copyAppointmentDeviceIds } from './appointmentDeviceIds';
import { mergeById, selectLaterRecord } from './mergeById';
import { mergeCheckIns } from './mergeCheckIns';
import { findIdentityConflict, findNoteLengthConflict, type MergeConflict } from './mergeConflict';
import { mergeNotes } from './mergeNotes';
import { remapPlanIds } from './remapPlanIds';

export type MergeRefused = { status: 'conflict'; conflict: MergeConflict };
export type MergeResult = { status: 'merged'; records: RecordSet } | MergeRefused;

function combineRecordSets(phone: RecordSet, file: RecordSet, createId: () => string): RecordSet {
    return {
        clients: mergeById(phone.clients, file.clients, selectLaterRecord),
        goals: mergeById(phone.goals, file.goals, selectLaterRecord),
        actionSteps: mergeById(phone.actionSteps, file.actionSteps, selectLaterRecord),
        wrapPlans: mergeById(phone.wrapPlans, file.wrapPlans, (phonePlan, filePlan) =>
            filePlan.versionDate > phonePlan.versionDate ? filePlan : phonePlan,
        ),
        wrapEntries: mergeById(phone.wrapEntries, file.wrapEntries, selectLaterRecord),
        checkIns: mergeCheckIns(phone.checkIns, file.checkIns),
        copingTools: mergeById(phone.copingTools, file.copingTools, selectLaterRecord),
        resources: mergeById(phone.resources, file.resources, selectLaterRecord),
        appointments: mergeById(phone.appointments, file.appointments, selectLaterRecord),
        notes: mergeNotes(phone.notes, file.notes, createId),
    };
}

/** Returns every record that the phone holds after the merge. It has each id of phoneRecords. */
export function mergeRecordSets(
    phoneRecords: RecordSet,
    fileRecords: RecordSet,
    createId: () => string,
): MergeResult {
    const remappedRecords = copyAppointmentDeviceIds(phoneRecords, remapPlanIds(phoneRecords, fileRecords));
    // Plans are compared under the file's ids, and their entries under the remapped ones.
    const identityConflict = findIdentityConflict(phoneRecords, {
        ...remappedRecords,
        wrapPlans: fileRecords.wrapPlans,
    });
    if (identityConflict) {
        return { status: 'conflict', conflict: identityConflict };
    }
    const records = combineRecordSets(phoneRecords, remappedRecords, createId);
    const lengthConflict = findNoteLengthConflict(records);
    return lengthConflict ? { status: 'conflict', conflict: lengthConflict } : { status: 'merged', records };
}
