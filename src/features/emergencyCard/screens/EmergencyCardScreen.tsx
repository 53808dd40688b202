export function EmergencyCardScreen(): null {
  return null;
}
