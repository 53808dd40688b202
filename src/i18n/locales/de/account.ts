import type { account as englishAccount } from '../en/account';

export const account: typeof englishAccount = {};
