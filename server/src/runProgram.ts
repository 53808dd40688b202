import { unwrapQueryError } from './database/errors.js';

/** Runs an entry point. A failure prints its message without a stack trace and exits with status 1. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const cause = unwrapQueryError(error);
    process.stderr.write(`${cause instanceof Error ? cause.message : String(cause)}\n`, () => process.exit(1));
  }
}
