export const CREATE_SYNC_TABLES = `
  CREATE TABLE attachmentUploads (attachmentId TEXT PRIMARY KEY NOT NULL);
`;
