import type { LocalDateTime } from '@/domain/records';

afterEach(() => jest.useRealTimers());

/** Stops `Date` at `time`. Timers keep running in real time. */
export function setCurrentTime(time: LocalDateTime): void {
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
