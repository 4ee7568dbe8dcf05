/** The causes for rejecting a backup file, and their user messages. */
import type { z } from 'zod';
import { MAX_BACKUP_MEGABYTES } from '@/constants/backup';
import type { RecordType } from '../recordSet';
import { formatNumber } from '../text';
import { RECORD_NAMES } from './recordNames';

export interface RecordLocation {
    type: RecordType;
    /** Zero-based, in the file's array. */
    index: number;
}

type FileCause = 'tooLarge' | 'unreadable' | 'notUtf8' | 'notJson' | 'notBackup' | 'newerVersion';

export type BackupRejection =
    | { cause: FileCause }
    | { cause: 'missingArray'; type: RecordType }
    /** location is null for a field outside the record arrays. */
    | { cause: 'invalidValue'; location: RecordLocation | null; issue: z.core.$ZodIssue }
    | {
          cause: 'repeatedId' | 'repeatedCheckIn' | 'repeatedPlan';
          location: RecordLocation;
          firstIndex: number;
      }
    | {
          cause: 'missingReference' | 'otherClientReference';
          location: RecordLocation;
          referencedType: RecordType;
      };

const FILE_MESSAGES: Record<FileCause, string> = {
    tooLarge: `The file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that a backup can hold.`,
    unreadable: 'The phone could not read the file. If it is in a cloud folder, download it first.',
    notUtf8:
        'The file is not UTF-8 text. If it was saved again in an editor, use the original or save it as UTF-8.',
    notJson: 'The file is not JSON, or it was cut short. Try downloading or copying it again.',
    notBackup: 'The file is not an Evenstep backup. A backup’s name begins with “evenstep-backup”.',
    newerVersion: 'The backup was made by a newer version of Evenstep. Update the app, then try again.',
};

const FORMAT_DESCRIPTIONS: Record<string, string> = {
    date: 'is not a real date written like 2027-01-31',
    datetime: 'is not a real date and time written like 2027-01-31T17:00:00Z',
    time: 'is not a real time written like 09:15',
    regex: 'has a character that cannot be stored',
};

const TYPE_DESCRIPTIONS: Record<string, string> = {
    string: 'text',
    number: 'a number',
    int: 'a whole number',
    boolean: 'true or false',
    array: 'a list',
    object: 'a set of fields',
};

/** issue must come from a parse with reportInput. */
function describeIssue(issue: z.core.$ZodIssue): string {
    if (issue.input === undefined) {
        return 'is missing';
    }
    switch (issue.code) {
        case 'invalid_type':
            return `must be ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}`;
        case 'too_big':
            return issue.origin === 'string'
                ? `is longer than ${formatNumber(Number(issue.maximum))} characters`
                : `must be ${formatNumber(Number(issue.maximum))} or less`;
        case 'too_small':
            return issue.origin === 'string'
                ? 'is empty'
                : `must be ${formatNumber(Number(issue.minimum))} or more`;
        case 'not_multiple_of':
            return `must be in steps of ${issue.divisor}`;
        case 'invalid_value':
            return `must be ${issue.values.length > 1 ? 'one of ' : ''}${issue.values.join(', ')}`;
        case 'invalid_format':
            return FORMAT_DESCRIPTIONS[issue.format] ?? 'is not written correctly';
        default:
            return 'is out of range';
    }
}

/** "check-in number 2". */
function formatLocation({ type, index }: RecordLocation): string {
    return `${RECORD_NAMES[type].singular} number ${formatNumber(index + 1)}`;
}

function formatInvalidValue(location: RecordLocation | null, issue: z.core.$ZodIssue): string {
    const fieldName = issue.path.filter((key) => typeof key === 'string').join('.');
    const subject = fieldName ? `“${fieldName}”` : 'the record';
    return `In ${location ? formatLocation(location) : 'the file'}, ${subject} ${describeIssue(issue)}.`;
}

const REPEAT_DESCRIPTIONS = {
    repeatedId: 'has the same id as',
    repeatedCheckIn: 'is for the same client and date as',
    repeatedPlan: 'is for the same client as',
};

const REFERENCE_DESCRIPTIONS = {
    missingReference: 'is not in the file',
    otherClientReference: 'belongs to another client',
};

export function formatRejection(rejection: BackupRejection): string {
    switch (rejection.cause) {
        case 'missingArray':
            return `The file’s list of ${RECORD_NAMES[rejection.type].plural} (“${rejection.type}”) is missing.`;
        case 'invalidValue':
            return formatInvalidValue(rejection.location, rejection.issue);
        case 'repeatedId':
        case 'repeatedCheckIn':
        case 'repeatedPlan':
            return `The file’s ${formatLocation(rejection.location)} ${REPEAT_DESCRIPTIONS[rejection.cause]} number ${formatNumber(rejection.firstIndex + 1)}.`;
        case 'missingReference':
        case 'otherClientReference':
            return `The file’s ${formatLocation(rejection.location)} refers to a ${RECORD_NAMES[rejection.referencedType].singular} that ${REFERENCE_DESCRIPTIONS[rejection.cause]}.`;
        default:
            return FILE_MESSAGES[rejection.cause];
    }
}
