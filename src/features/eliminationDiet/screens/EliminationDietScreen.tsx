export function EliminationDietScreen(): null {
  return null;
}
