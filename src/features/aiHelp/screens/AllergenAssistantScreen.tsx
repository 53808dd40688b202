export function AllergenAssistantScreen(): null {
  return null;
}
