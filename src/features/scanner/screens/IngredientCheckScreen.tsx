export function IngredientCheckScreen(): null {
  return null;
}
