import type { auth as englishAuth } from '../en/auth';

export const auth: typeof englishAuth = {};
