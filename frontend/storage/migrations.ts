/** Step N takes `PRAGMA user_version` from N − 1 to N. A released step never changes: add another. */
export const MIGRATIONS = [
    `CREATE TABLE projects (
        id TEXT PRIMARY KEY,
        title TEXT NOT NULL,
        targetWords INTEGER NOT NULL,
        startDate TEXT NOT NULL,
        deadline TEXT NOT NULL,
        restDays TEXT NOT NULL,
        remindersOn INTEGER NOT NULL,
        reminderTime TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL,
        folderName TEXT NOT NULL,
        lastChapterId TEXT,
        nextNote TEXT NOT NULL,
        replannedOn TEXT,
        manifestHash TEXT NOT NULL
    ) STRICT;
    CREATE TABLE chapters (
        projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
        id TEXT NOT NULL,
        title TEXT NOT NULL,
        position INTEGER NOT NULL,
        filePath TEXT NOT NULL,
        wordCount INTEGER NOT NULL,
        updatedAt TEXT NOT NULL,
        textHash TEXT NOT NULL,
        fileStamp TEXT,
        caret INTEGER NOT NULL,
        PRIMARY KEY (projectId, id)
    ) STRICT, WITHOUT ROWID;
    CREATE TABLE tallies (
        projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
        date TEXT NOT NULL,
        wordsAtStartOfDay INTEGER NOT NULL,
        wordsAtEndOfDay INTEGER NOT NULL,
        wordsAdded INTEGER NOT NULL,
        PRIMARY KEY (projectId, date)
    ) STRICT, WITHOUT ROWID;
    CREATE TABLE milestones (
        projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
        kind TEXT NOT NULL,
        reachedAt TEXT NOT NULL,
        shared INTEGER NOT NULL,
        seen INTEGER NOT NULL,
        PRIMARY KEY (projectId, kind)
    ) STRICT, WITHOUT ROWID;
    CREATE TABLE sprints (
        projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
        endedAt TEXT NOT NULL,
        minutes INTEGER NOT NULL,
        words INTEGER NOT NULL,
        PRIMARY KEY (projectId, endedAt)
    ) STRICT, WITHOUT ROWID;
    CREATE TABLE friends (
        projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
        id TEXT NOT NULL,
        name TEXT NOT NULL,
        sentAt TEXT NOT NULL,
        targetWords INTEGER NOT NULL,
        startDate TEXT NOT NULL,
        deadline TEXT NOT NULL,
        totals TEXT NOT NULL,
        PRIMARY KEY (projectId, id)
    ) STRICT, WITHOUT ROWID;`,
];
