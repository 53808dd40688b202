import { DAY_MS, MINUTE_MS } from '../../durations.js';
import type { StoreSubscription } from './storeVerifier.js';

const CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

export function computeRetryTime(now: Date): Date {
  return new Date(now.getTime() + RETRY_INTERVAL_MS);
}

export function computeNextCheckTime({ activeUntil, needsAcknowledgement }: StoreSubscription, now: Date): Date {
  // A store can report a subscription as active after its period has ended, while it processes the renewal.
  const isRenewing = activeUntil !== null && activeUntil <= now;
  if (isRenewing || needsAcknowledgement) {
    return computeRetryTime(now);
  }
  return new Date(Math.min(now.getTime() + CHECK_INTERVAL_MS, activeUntil?.getTime() ?? Infinity));
}
