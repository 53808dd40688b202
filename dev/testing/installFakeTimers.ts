afterEach(() => jest.useRealTimers());

/** Lets `jest.advanceTimersByTime` skip a delay. Timeouts and intervals also keep running in real time. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['clearImmediate', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
}
