export function ReminderEditorScreen(): null {
  return null;
}
