import type { aiHelp as englishAiHelp } from '../en/aiHelp';

export const aiHelp: typeof englishAiHelp = {};
