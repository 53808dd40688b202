export function ScanResultScreen(): null {
  return null;
}
