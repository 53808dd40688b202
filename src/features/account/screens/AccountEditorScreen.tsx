export function AccountEditorScreen(): null {
  return null;
}
