import type { Appointment } from '@/domain/appointment';
import type { Backup } from '@/domain/backup/backupFile';
import type { ImportMode, ImportSummary } from '@/domain/backup/importPlan';
import type { MergeRefused } from '@/domain/backup/mergeRecordSets';
import type { Dependencies } from '@/types/dependencies';
import { removeDeviceItems, rewriteCalendarEvents, rewriteUpcomingEvents } from './appointmentDeviceItems';
import { commitImport } from './commitImport';

export interface CompletedImport {
    status: 'imported';
    mode: ImportMode;
    summary: ImportSummary;
    /** The appointments whose old calendar event could not be removed. */
    unremovedAppointments: Appointment[];
}

/** Reminders and calendar events change only after the commit, so a rejection leaves them as they were. */
export async function importBackup(
    dependencies: Dependencies,
    backup: Backup,
    mode: ImportMode,
): Promise<CompletedImport | MergeRefused> {
    const result = commitImport(dependencies, backup, mode);
    if (result.status === 'conflict') {
        return result;
    }
    // removeDeviceItems also syncs the reminders of every stored appointment.
    const unremovedAppointments = [
        ...(await removeDeviceItems(dependencies, result.removedAppointments)),
        ...(await rewriteCalendarEvents(dependencies, result.appointmentsWithOutdatedEvents)),
        ...(result.hasDetailSettingChanged ? await rewriteUpcomingEvents(dependencies) : []),
    ];
    return { status: 'imported', mode, summary: result.summary, unremovedAppointments };
}
