import type { diary as englishDiary } from '../en/diary';

export const diary: typeof englishDiary = {};
