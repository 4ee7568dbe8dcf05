import { deleteAllRecords, getRecordSet, saveRecordSet } from '@/database/recordSet';
import { getSettings, updateSettings } from '@/database/settings';
import type { Appointment } from '@/domain/appointment';
import { listOutdatedEvents } from '@/domain/backup/appointmentDeviceIds';
import type { Backup } from '@/domain/backup/backupFile';
import {
    planMerge,
    planReplace,
    summarizeChanges,
    type ImportMode,
    type ImportSummary,
} from '@/domain/backup/importPlan';
import type { MergeRefused } from '@/domain/backup/mergeRecordSets';
import { sumRecordCounts } from '@/domain/recordSet';
import type { Dependencies } from '@/types/dependencies';
import { commitRecordChange } from './commitRecordChange';

type ImportDependencies = Pick<Dependencies, 'database' | 'clock' | 'createId'>;

export interface CommittedImport {
    status: 'committed';
    summary: ImportSummary;
    removedAppointments: Appointment[];
    appointmentsWithOutdatedEvents: Appointment[];
    /** Whether showAppointmentDetails changed. */
    hasDetailSettingChanged: boolean;
}

function commitReplace(dependencies: ImportDependencies, backup: Backup): CommittedImport {
    const phoneRecords = getRecordSet(dependencies.database);
    const { showAppointmentDetails } = getSettings(dependencies.database);
    const { records, changes } = planReplace(phoneRecords, backup.records);
    commitRecordChange(dependencies, ({ database }) => {
        deleteAllRecords(database);
        saveRecordSet(database, records);
        updateSettings(database, backup.settings);
    });
    return {
        status: 'committed',
        summary: summarizeChanges(changes),
        removedAppointments: changes.removed.appointments,
        appointmentsWithOutdatedEvents: listOutdatedEvents(phoneRecords.appointments, records.appointments),
        hasDetailSettingChanged: showAppointmentDetails !== backup.settings.showAppointmentDetails,
    };
}

function commitMerge(dependencies: ImportDependencies, backup: Backup): CommittedImport | MergeRefused {
    const phoneRecords = getRecordSet(dependencies.database);
    const plan = planMerge(phoneRecords, backup.records, dependencies.createId);
    if (plan.status === 'conflict') {
        return plan;
    }
    const { added, updated } = plan.changes;
    const summary = summarizeChanges(plan.changes);
    if (sumRecordCounts(summary.counts.added) + sumRecordCounts(summary.counts.updated) > 0) {
        commitRecordChange(dependencies, ({ database }) => {
            saveRecordSet(database, added);
            saveRecordSet(database, updated);
        });
    }
    return {
        status: 'committed',
        summary,
        removedAppointments: [],
        appointmentsWithOutdatedEvents: listOutdatedEvents(phoneRecords.appointments, updated.appointments),
        hasDetailSettingChanged: false,
    };
}

/** The database part of an import: one transaction, which a thrown error rolls back. */
export function commitImport(
    dependencies: ImportDependencies,
    backup: Backup,
    mode: ImportMode,
): CommittedImport | MergeRefused {
    return mode === 'replace' ? commitReplace(dependencies, backup) : commitMerge(dependencies, backup);
}
