import { useState } from 'react';
import { useDependencies } from './useDependencies';

/** Returns existingId, or one new id for the editor's lifetime, so that a repeated save updates one record. */
export function useRecordId(existingId: string | undefined): string {
    const { createId } = useDependencies();
    const [newId] = useState(createId);
    return existingId ?? newId;
}
