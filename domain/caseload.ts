import type { Client, ClientStatus } from './client';

export interface CaseloadEntry extends Pick<
    Client,
    'id' | 'displayName' | 'preferredName' | 'status' | 'intakeDate'
> {
    nextAppointmentAt: string | null;
    openStepCount: number;
    overdueCount: number;
}

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

// Letters whose stroke is not a combining mark, so NFD leaves them whole.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

/** Removes case and accents, and unifies the apostrophe that iOS types with the plain one. */
function normalizeForSearch(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øłđıß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
        .replace(/[‘’]/g, "'");
}

export function sortByName(entries: CaseloadEntry[]): CaseloadEntry[] {
    return [...entries].sort((first, second) => nameCollator.compare(first.displayName, second.displayName));
}

/** The entries whose display name or preferred name contains searchText, by status. */
export function searchCaseload(
    entries: CaseloadEntry[],
    searchText: string,
): Record<ClientStatus, CaseloadEntry[]> {
    const searchTerm = normalizeForSearch(searchText.trim());
    const matches: Record<ClientStatus, CaseloadEntry[]> = { active: [], paused: [], closed: [] };
    for (const entry of entries) {
        if (
            searchTerm === '' ||
            normalizeForSearch(`${entry.displayName}\n${entry.preferredName ?? ''}`).includes(searchTerm)
        ) {
            matches[entry.status].push(entry);
        }
    }
    return matches;
}

/** The display names that more than one client has. */
export function findSharedNames(entries: CaseloadEntry[]): Set<string> {
    const seenNames = new Set<string>();
    const sharedNames = new Set<string>();
    for (const { displayName } of entries) {
        (seenNames.has(displayName) ? sharedNames : seenNames).add(displayName);
    }
    return sharedNames;
}
