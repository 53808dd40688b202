/** Converts a form field's text to a nullable record field. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Joins the parts that are present with a middle dot: "Cat · 4 years". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
