import { updateDeviceState } from '@/database/settings';
import { runInTransaction } from '@/database/transaction';
import type { Database } from '@/types/database';
import type { Dependencies } from '@/types/dependencies';

export interface WriteContext {
    database: Database;
    /** The instant to store in updatedAt. */
    now: string;
    createId: () => string;
}

/** Runs a user's change to records in one transaction that also sets lastChangedAt. */
export function commitRecordChange<Result>(
    { database, clock, createId }: Pick<Dependencies, 'database' | 'clock' | 'createId'>,
    write: (context: WriteContext) => Result,
): Result {
    const now = clock.getNow().toISOString();
    return runInTransaction(database, () => {
        const result = write({ database, now, createId });
        updateDeviceState(database, { lastChangedAt: now });
        return result;
    });
}
