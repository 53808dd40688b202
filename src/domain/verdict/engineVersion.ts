/**
 * A hash of the engine's source and vocabulary. A summary stored under another value must be recomputed.
 * `engineVersion.test.ts` fails, and prints the new value, when the hash changes.
 */
export const ENGINE_VERSION: string = '22acbefb7b3f';
