import type { Reminder } from '@/domain/records';

export type ReminderParamList = {
  ReminderDetail: { reminderId: string };
  /** `type` is the initial type of a new reminder. */
  ReminderEditor: { petId: string; reminderId?: string; type?: Reminder['type'] };
};
