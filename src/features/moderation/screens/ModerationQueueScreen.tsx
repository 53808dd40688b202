export function ModerationQueueScreen(): null {
  return null;
}
