export function HouseholdScreen(): null {
  return null;
}
