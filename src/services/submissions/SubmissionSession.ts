import type { UserSession } from '../UserSession';

export type SubmissionSession = Pick<UserSession, 'database' | 'files' | 'http' | 'signal'>;
