import type { submissions as englishSubmissions } from '../en/submissions';

export const submissions: typeof englishSubmissions = {};
