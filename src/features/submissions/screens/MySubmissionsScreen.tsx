export function MySubmissionsScreen(): null {
  return null;
}
