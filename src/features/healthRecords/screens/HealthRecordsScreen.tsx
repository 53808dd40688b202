export function HealthRecordsScreen(): null {
  return null;
}
