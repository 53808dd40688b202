export function DiaryScreen(): null {
  return null;
}
