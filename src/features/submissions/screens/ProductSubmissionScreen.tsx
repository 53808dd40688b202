export function ProductSubmissionScreen(): null {
  return null;
}
