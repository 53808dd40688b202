export function SavedFoodsScreen(): null {
  return null;
}
