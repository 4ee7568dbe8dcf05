import type { CheckIn } from '../checkIn';
import { getCheckInKey } from './integrity';
import { selectLaterRecord } from './mergeById';

function joinFreeTexts(phoneText: string | null, fileText: string | null): string | null {
    if (!fileText || phoneText?.includes(fileText)) {
        return phoneText;
    }
    return !phoneText || fileText.includes(phoneText) ? fileText : `${phoneText}\n\n${fileText}`;
}

/** Combining the result with fileCheckIn again returns an equal check-in. */
function combineCheckIns(phoneCheckIn: CheckIn, fileCheckIn: CheckIn): CheckIn {
    const laterCheckIn = selectLaterRecord(phoneCheckIn, fileCheckIn);
    return {
        ...laterCheckIn,
        id: phoneCheckIn.id,
        sleepHours: laterCheckIn.sleepHours ?? phoneCheckIn.sleepHours ?? fileCheckIn.sleepHours,
        note: joinFreeTexts(phoneCheckIn.note, fileCheckIn.note),
        copingToolIds: [...new Set([...phoneCheckIn.copingToolIds, ...fileCheckIn.copingToolIds])],
    };
}

/** Matches by client and date. A combined note can exceed its length limit, which the caller checks. */
export function mergeCheckIns(phoneCheckIns: CheckIn[], fileCheckIns: CheckIn[]): CheckIn[] {
    const checkInsByKey = new Map(phoneCheckIns.map((checkIn) => [getCheckInKey(checkIn), checkIn]));
    for (const fileCheckIn of fileCheckIns) {
        const key = getCheckInKey(fileCheckIn);
        const phoneCheckIn = checkInsByKey.get(key);
        const resolveMatch = phoneCheckIn?.id === fileCheckIn.id ? selectLaterRecord : combineCheckIns;
        checkInsByKey.set(key, phoneCheckIn ? resolveMatch(phoneCheckIn, fileCheckIn) : fileCheckIn);
    }
    return [...checkInsByKey.values()];
}
