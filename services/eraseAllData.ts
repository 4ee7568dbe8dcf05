import { eraseDatabase } from '@/database/erase';
import type { Appointment } from '@/domain/appointment';
import type { BackupFiles } from '@/types/backupFiles';
import type { Dependencies } from '@/types/dependencies';
import { removeAllReminders, removeDeviceItems } from './appointmentDeviceItems';

export interface EraseResult {
    areCachedFilesRemoved: boolean;
    /** The appointments whose calendar event could not be removed. */
    unremovedAppointments: Appointment[];
}

function removeCachedFiles(backupFiles: BackupFiles): boolean {
    try {
        backupFiles.removeAllFiles();
        return true;
    } catch {
        return false;
    }
}

/** Rejects only when the database is unchanged. */
export async function eraseAllData(dependencies: Dependencies): Promise<EraseResult> {
    const calendarAppointments = eraseDatabase(dependencies.database);
    const areCachedFilesRemoved = removeCachedFiles(dependencies.backupFiles);
    await removeAllReminders(dependencies);
    return {
        areCachedFilesRemoved,
        unremovedAppointments: await removeDeviceItems(dependencies, calendarAppointments),
    };
}
