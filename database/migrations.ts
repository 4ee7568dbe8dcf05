/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. Append to it; never edit a released entry.
 * Columns carry the names of the record's fields.
 */
export const MIGRATIONS: string[] = [
    `
    CREATE TABLE clients (
        id TEXT PRIMARY KEY,
        displayName TEXT NOT NULL,
        preferredName TEXT,
        pronouns TEXT,
        program TEXT NOT NULL,
        status TEXT NOT NULL,
        intakeDate TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;

    CREATE TABLE goals (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        title TEXT NOT NULL,
        specific TEXT NOT NULL,
        measurable TEXT NOT NULL,
        achievable TEXT NOT NULL,
        relevant TEXT NOT NULL,
        targetDate TEXT,
        status TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX goalsByClient ON goals (clientId);

    CREATE TABLE actionSteps (
        id TEXT PRIMARY KEY,
        goalId TEXT NOT NULL REFERENCES goals ON DELETE CASCADE,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        text TEXT NOT NULL,
        dueDate TEXT,
        done INTEGER NOT NULL,
        doneAt TEXT,
        sortOrder INTEGER NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX actionStepsByGoal ON actionSteps (goalId, sortOrder);
    CREATE INDEX actionStepsByClient ON actionSteps (clientId, done, dueDate);
    CREATE INDEX openActionStepsByDueDate ON actionSteps (dueDate) WHERE done = 0;

    CREATE TABLE wrapPlans (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL UNIQUE REFERENCES clients ON DELETE CASCADE,
        versionDate TEXT NOT NULL
    ) STRICT;

    CREATE TABLE wrapEntries (
        id TEXT PRIMARY KEY,
        planId TEXT NOT NULL REFERENCES wrapPlans ON DELETE CASCADE,
        section TEXT NOT NULL,
        text TEXT NOT NULL,
        sortOrder INTEGER NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX wrapEntriesByPlan ON wrapEntries (planId, sortOrder);

    CREATE TABLE checkIns (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        date TEXT NOT NULL,
        mood INTEGER NOT NULL,
        energy INTEGER NOT NULL,
        sleepQuality INTEGER NOT NULL,
        stress INTEGER NOT NULL,
        sleepHours REAL,
        note TEXT,
        copingToolIds TEXT NOT NULL, -- JSON array
        updatedAt TEXT NOT NULL,
        UNIQUE (clientId, date)
    ) STRICT;

    CREATE TABLE copingTools (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        name TEXT NOT NULL,
        category TEXT NOT NULL,
        howTo TEXT NOT NULL,
        favorite INTEGER NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX copingToolsByClient ON copingTools (clientId);

    CREATE TABLE resources (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        needArea TEXT NOT NULL,
        provider TEXT NOT NULL,
        contact TEXT NOT NULL,
        nextStep TEXT NOT NULL,
        status TEXT NOT NULL,
        followUpDate TEXT,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX resourcesByClient ON resources (clientId, followUpDate, status);
    CREATE INDEX openResourcesByFollowUpDate ON resources (followUpDate) WHERE status <> 'closed';

    CREATE TABLE appointments (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        title TEXT NOT NULL,
        startsAt TEXT NOT NULL,
        location TEXT,
        notes TEXT,
        reminderLead TEXT NOT NULL,
        reminderId TEXT,
        calendarEventId TEXT,
        updatedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX appointmentsByClient ON appointments (clientId, startsAt);
    CREATE INDEX appointmentsByStart ON appointments (startsAt);
    CREATE INDEX appointmentsByLead ON appointments (reminderLead, startsAt);
    CREATE INDEX appointmentsByReminder ON appointments (reminderId) WHERE reminderId IS NOT NULL;

    CREATE TABLE notes (
        id TEXT PRIMARY KEY,
        clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
        format TEXT NOT NULL,
        sessionDate TEXT NOT NULL,
        startTime TEXT,
        durationMin INTEGER NOT NULL,
        contactType TEXT NOT NULL,
        location TEXT,
        state TEXT NOT NULL,
        finalizedAt TEXT,
        updatedAt TEXT NOT NULL,
        body TEXT NOT NULL -- last, so that reading the other columns skips its overflow pages
    ) STRICT;
    CREATE INDEX notesByClient ON notes (clientId, sessionDate);
    CREATE INDEX notesByDate ON notes (sessionDate, updatedAt, state, durationMin);
    CREATE INDEX draftNotesByDate ON notes (sessionDate) WHERE state = 'draft';

    CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        appearance TEXT NOT NULL DEFAULT 'system',
        workerName TEXT,
        workerCredential TEXT,
        showAppointmentDetails INTEGER NOT NULL DEFAULT 0,
        lockEnabled INTEGER NOT NULL DEFAULT 0,
        lastBackupAt TEXT
    ) STRICT;
    INSERT INTO settings DEFAULT VALUES;

    CREATE TABLE deviceState (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        clientViewClientId TEXT,
        lockOfferedAt TEXT,
        backupNoticeDismissedAt TEXT,
        lastChangedAt TEXT
    ) STRICT;
    INSERT INTO deviceState DEFAULT VALUES;
    `,
];
