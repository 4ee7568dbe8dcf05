import { isBackupNoticeDue } from '@/domain/backup/backupNotice';
import { DAY_MS, TEST_NOW } from '../../fixtures/time';

function getInstantDaysAgo(dayCount) {
    return dayCount === undefined ? null : new Date(Date.parse(TEST_NOW) - dayCount * DAY_MS).toISOString();
}

test.each([
    ['no records', { changed: 1, backup: 30 }, false],
    ['no export and a first record 14 days old', { first: 14, changed: 1 }, false],
    ['no export and a first record over 14 days old', { first: 14.01, changed: 14.01 }, true],
    ['changes since an export 14 days old', { first: 90, backup: 14, changed: 1 }, false],
    ['changes since an export over 14 days old', { first: 90, backup: 14.01, changed: 1 }, true],
    ['no changes since an old export', { first: 90, backup: 30, changed: 31 }, false],
    ['a dismissal 14 days ago', { first: 90, changed: 1, dismissed: 14 }, false],
    ['a dismissal over 14 days ago', { first: 90, changed: 1, dismissed: 14.01 }, true],
])('with %s (days ago: %j), the notice is due: %s', (_name, ages, expectedResult) => {
    const status = {
        firstRecordAt: getInstantDaysAgo(ages.first),
        lastBackupAt: getInstantDaysAgo(ages.backup),
        lastChangedAt: getInstantDaysAgo(ages.changed),
        backupNoticeDismissedAt: getInstantDaysAgo(ages.dismissed),
    };

    expect(isBackupNoticeDue(status, TEST_NOW)).toBe(expectedResult);
});
