export const CREATE_SYNC_TABLES = `
  CREATE TABLE syncState (since TEXT, householdJoinedAt TEXT, isPullComplete INTEGER NOT NULL);
  INSERT INTO syncState VALUES (NULL, NULL, 0);

  -- The pets of the records that an incomplete pull has delivered, possibly before the pet itself.
  CREATE TABLE awaitedPets (petId TEXT PRIMARY KEY NOT NULL);

  -- serverRecord is the JSON of the version that a discard restores, or NULL if the server has none.
  CREATE TABLE refusedRecords (type TEXT NOT NULL, id TEXT NOT NULL, serverRecord TEXT, PRIMARY KEY (type, id));

  CREATE TABLE attachmentUploads (
    sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    attachmentId TEXT NOT NULL UNIQUE,
    refusalCode TEXT
  );
  CREATE TABLE attachmentDownloads (
    sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    attachmentId TEXT NOT NULL UNIQUE
  );
`;
