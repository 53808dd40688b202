export function FoodSearchScreen(): null {
  return null;
}
