import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/bowlwise',
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'hello@bowlwise.test',
};

describe('loadConfig', () => {
  it('uses the default for an empty variable', () => {
    expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
  });

  it('accepts the address of a PostgreSQL socket', () => {
    const DATABASE_URL = 'postgresql:///bowlwise?host=/var/run/postgresql';

    expect(loadConfig({ ...ENVIRONMENT, DATABASE_URL })).toMatchObject({ DATABASE_URL });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/bowlwise'],
    ['SMTP_URL', undefined],
    ['MAIL_FROM', 'Bowlwise'],
    ['PORT', 'http'],
    ['OPEN_DATA_BASE_URL', 'localhost:8080'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it('requires AI_MODEL with AI_BASE_URL', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, AI_BASE_URL: 'http://model.invalid/v1' })).toThrow('AI_MODEL');
  });
});
