export function ScanHistoryScreen(): null {
  return null;
}
