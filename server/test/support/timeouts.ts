/** Bounds every wait that is expected to end. It is long, so that only a hang fails a test on a loaded machine. */
export const TEST_TIMEOUT_MS = 120_000;
