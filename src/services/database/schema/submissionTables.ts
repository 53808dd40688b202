export const CREATE_SUBMISSION_TABLES = '';
