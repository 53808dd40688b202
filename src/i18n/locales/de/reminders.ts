import type { reminders as englishReminders } from '../en/reminders';

export const reminders: typeof englishReminders = {};
