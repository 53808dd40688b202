export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;
const NON_DIGIT_PATTERN = /\D/g;

/** Extracts the digits from typed text, or the code from a pasted sentence that holds other numbers too. */
export function parseSignInCode(text: string): string {
  const codeText = COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(NON_DIGIT_PATTERN, '').slice(0, SIGN_IN_CODE_LENGTH);
}
