export function VetReportScreen(): null {
  return null;
}
