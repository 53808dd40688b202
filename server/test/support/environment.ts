import { databaseUrl } from './database.js';

/** Overrides each default or inherited variable that would enable a request to an external host. */
export const TEST_ENVIRONMENT = {
  DATABASE_URL: databaseUrl,
  PORT: '0',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hello@bowlwise.test',
  OPEN_DATA_BASE_URL: 'http://open-data.invalid',
  AI_BASE_URL: '',
  npm_config_update_notifier: 'false',
};
