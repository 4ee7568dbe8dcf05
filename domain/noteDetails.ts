import { addMinutes } from 'date-fns/addMinutes';
import { formatClockTime, formatFullDate } from './dateFormat';
import { toCalendarDate, toClockTime, toLocalDate } from './dates';
import { CONTACT_TYPE_LABELS, type Note } from './note';
import type { Settings } from './settings';
import { formatCount } from './text';

interface NoteDetail {
    label: string;
    value: string;
}

/** "45 min". */
export function formatDuration(durationMin: number): string {
    return `${durationMin} min`;
}

/** The end is durationMin of elapsed time after the start, also across a daylight saving change. */
function formatTimeRange({ sessionDate, startTime, durationMin }: Note, is24Hour: boolean): string | null {
    if (startTime === null) {
        return null;
    }
    const end = addMinutes(toLocalDate(sessionDate, startTime), durationMin);
    const range = `${formatClockTime(startTime, is24Hour)} to ${formatClockTime(toClockTime(end), is24Hour)}`;
    return toCalendarDate(end) === sessionDate ? range : `${range} (next day)`;
}

/** The session's details that are set. */
export function listNoteDetails(note: Note, is24Hour: boolean): NoteDetail[] {
    return [
        { label: 'Date', value: formatFullDate(note.sessionDate) },
        { label: 'Time', value: formatTimeRange(note, is24Hour) ?? '' },
        { label: 'Duration', value: formatCount(note.durationMin, 'minute') },
        { label: 'Contact', value: CONTACT_TYPE_LABELS[note.contactType] },
        { label: 'Location', value: note.location?.trim() ?? '' },
    ].filter((detail) => detail.value !== '');
}

/** The text of "Copy with details". It adds no client name. */
export function formatNoteWithDetails(
    note: Note,
    { workerName, workerCredential }: Pick<Settings, 'workerName' | 'workerCredential'>,
    is24Hour: boolean,
): string {
    const lines = listNoteDetails(note, is24Hour).map(({ label, value }) => `${label}: ${value}`);
    const author = [workerName, workerCredential].filter(Boolean).join(', ');
    return [...lines, ...(author ? [`Written by: ${author}`] : []), '', note.body].join('\n');
}
