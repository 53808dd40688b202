export function DiaryEntryEditorScreen(): null {
  return null;
}
