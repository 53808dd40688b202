export function PossibleTriggersScreen(): null {
  return null;
}
