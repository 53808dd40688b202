export type ReminderParamList = {
  ReminderEditor: { petId: string; reminderId?: string };
};
