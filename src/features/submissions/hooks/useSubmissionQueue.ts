export function useSubmissionQueue(): void {}
