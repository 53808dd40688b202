// `refusalCode` is set when the server refuses a dirty record.
const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  isDirty INTEGER NOT NULL,
  refusalCode TEXT`;

// There are no foreign keys, because a pull can deliver a record before its parent.
export const CREATE_RECORD_TABLES = `
  CREATE TABLE pets (
    ${SYNC_COLUMNS},
    ownerScope TEXT NOT NULL,
    name TEXT NOT NULL,
    species TEXT NOT NULL,
    birthDate TEXT,
    sex TEXT,
    breed TEXT,
    chipNumber TEXT,
    vetName TEXT,
    vetPhone TEXT,
    photoAttachmentId TEXT,
    notes TEXT,
    isReadOnly INTEGER NOT NULL DEFAULT 0,
    isAwaitingRecords INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX petsDirty ON pets (updatedAt) WHERE isDirty = 1;

  CREATE TABLE allergies (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    allergenId TEXT,
    freeText TEXT,
    status TEXT NOT NULL,
    note TEXT
  );
  CREATE INDEX allergiesByPetId ON allergies (petId);
  CREATE INDEX allergiesDirty ON allergies (updatedAt) WHERE isDirty = 1;

  CREATE TABLE diaryEntries (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    date TEXT NOT NULL,
    productBarcode TEXT,
    personalFoodId TEXT,
    foodText TEXT NOT NULL,
    amountGrams INTEGER,
    tolerance TEXT NOT NULL,
    symptoms TEXT
  );
  CREATE INDEX diaryEntriesByPetId ON diaryEntries (petId, date, id);
  CREATE INDEX diaryEntriesDirty ON diaryEntries (updatedAt) WHERE isDirty = 1;

  CREATE TABLE eliminationPlans (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    protein TEXT,
    carb TEXT,
    prescribedFood TEXT,
    startDate TEXT NOT NULL,
    lengthDays INTEGER NOT NULL,
    phase TEXT NOT NULL,
    challengeAllergenId TEXT,
    completedOn TEXT
  );
  CREATE INDEX eliminationPlansByPetId ON eliminationPlans (petId);
  CREATE INDEX eliminationPlansDirty ON eliminationPlans (updatedAt) WHERE isDirty = 1;

  CREATE TABLE trialFoods (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    planId TEXT NOT NULL,
    productBarcode TEXT,
    personalFoodId TEXT,
    name TEXT NOT NULL
  );
  CREATE INDEX trialFoodsByPetId ON trialFoods (petId, planId);
  CREATE INDEX trialFoodsDirty ON trialFoods (updatedAt) WHERE isDirty = 1;

  CREATE TABLE dailyChecks (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    planId TEXT NOT NULL,
    date TEXT NOT NULL,
    itch INTEGER NOT NULL,
    stool INTEGER NOT NULL,
    appetite TEXT NOT NULL,
    note TEXT
  );
  CREATE INDEX dailyChecksByPetId ON dailyChecks (petId, planId, date);
  CREATE INDEX dailyChecksDirty ON dailyChecks (updatedAt) WHERE isDirty = 1;

  CREATE TABLE challenges (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    planId TEXT NOT NULL,
    allergenId TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    outcome TEXT
  );
  CREATE INDEX challengesByPetId ON challenges (petId, planId);
  CREATE INDEX challengesDirty ON challenges (updatedAt) WHERE isDirty = 1;

  CREATE TABLE reminders (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    dose TEXT,
    at TEXT NOT NULL,
    additionalTimes TEXT NOT NULL,
    repeat TEXT NOT NULL,
    endDate TEXT,
    active INTEGER NOT NULL
  );
  CREATE INDEX remindersByPetId ON reminders (petId);
  CREATE INDEX remindersDirty ON reminders (updatedAt) WHERE isDirty = 1;

  CREATE TABLE doses (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    reminderId TEXT NOT NULL,
    scheduledAt TEXT NOT NULL,
    givenAt TEXT NOT NULL,
    givenByName TEXT NOT NULL
  );
  CREATE INDEX dosesByReminderId ON doses (reminderId, scheduledAt);
  CREATE INDEX dosesByScheduledAt ON doses (scheduledAt);
  CREATE INDEX dosesDirty ON doses (updatedAt) WHERE isDirty = 1;

  CREATE TABLE weightEntries (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    date TEXT NOT NULL,
    kg REAL NOT NULL
  );
  CREATE INDEX weightEntriesByPetId ON weightEntries (petId, date);
  CREATE INDEX weightEntriesDirty ON weightEntries (updatedAt) WHERE isDirty = 1;

  CREATE TABLE vaccinations (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    name TEXT NOT NULL,
    givenOn TEXT NOT NULL,
    dueOn TEXT
  );
  CREATE INDEX vaccinationsByPetId ON vaccinations (petId);
  CREATE INDEX vaccinationsDirty ON vaccinations (updatedAt) WHERE isDirty = 1;

  CREATE TABLE findings (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    note TEXT,
    attachmentIds TEXT NOT NULL
  );
  CREATE INDEX findingsByPetId ON findings (petId, date);
  CREATE INDEX findingsDirty ON findings (updatedAt) WHERE isDirty = 1;

  CREATE TABLE attachments (
    ${SYNC_COLUMNS},
    petId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    mimeType TEXT NOT NULL
  );
  CREATE INDEX attachmentsByPetId ON attachments (petId);
  CREATE INDEX attachmentsDirty ON attachments (updatedAt) WHERE isDirty = 1;

  CREATE TABLE personalFoods (
    ${SYNC_COLUMNS},
    name TEXT NOT NULL,
    barcode TEXT,
    ingredientsText TEXT NOT NULL
  );
  CREATE INDEX personalFoodsByBarcode ON personalFoods (barcode);
  CREATE INDEX personalFoodsDirty ON personalFoods (updatedAt) WHERE isDirty = 1;

  CREATE TABLE scans (
    ${SYNC_COLUMNS},
    scannedPetId TEXT,
    productBarcode TEXT,
    personalFoodId TEXT,
    name TEXT NOT NULL,
    scannedAt TEXT NOT NULL
  );
  CREATE INDEX scansByScannedAt ON scans (scannedAt, id);
  CREATE INDEX scansDirty ON scans (updatedAt) WHERE isDirty = 1;
`;
