export const CREATE_SUBMISSION_TABLES = `
  CREATE TABLE submissions (
    id TEXT PRIMARY KEY NOT NULL,
    barcode TEXT NOT NULL,
    name TEXT NOT NULL,
    brand TEXT NOT NULL,
    species TEXT NOT NULL,
    ingredientsText TEXT NOT NULL,
    status TEXT NOT NULL,
    rejectReason TEXT,
    refusalCode TEXT,
    replacesId TEXT,
    photoFileName TEXT,
    remotePhotoId TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX submissionsByCreation ON submissions (createdAt, id);
  CREATE INDEX submissionsByBarcode ON submissions (barcode);
  CREATE INDEX submissionsByStatus ON submissions (status);
  CREATE INDEX submissionsWithPhotoFile ON submissions (photoFileName) WHERE photoFileName IS NOT NULL;
`;
