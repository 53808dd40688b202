import { createScheduler } from '../scheduler';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startScheduler(task: () => Promise<void>) {
  const abortController = new AbortController();
  return { ...createScheduler({ task, signal: abortController.signal }), abortController };
}

it('merges the requests made during a run into one later run', async () => {
  const startTimes: number[] = [];
  const scheduler = startScheduler(() => {
    startTimes.push(performance.now());
    return new Promise((resolve) => setTimeout(resolve, 100));
  });
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(10);

  void scheduler.requestRun();
  void scheduler.requestRun();
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0, 100]);
});

it.each([
  [0, [1, 2, 4, 8, 16, 32, 60, 60]],
  [1, [2, 4, 8, 16, 32, 64, 120, 120]],
])('retries with capped backoff when the random value is %i', async (randomValue, expectedDelaysSeconds) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await startScheduler(() => Promise.reject('Failure')).requestRun();

  const delaysSeconds = [];
  while (delaysSeconds.length < expectedDelaysSeconds.length) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - startTime) / 1000);
  }

  expect(delaysSeconds).toEqual(expectedDelaysSeconds);
});

it('cancels the retry after a successful run', async () => {
  const scheduler = startScheduler(jest.fn().mockRejectedValueOnce('Failure').mockResolvedValue(undefined));
  await scheduler.requestRun();

  await scheduler.requestRun();

  expect(jest.getTimerCount()).toBe(0);
});

it('runs nothing after the signal has aborted', async () => {
  const task = jest.fn().mockRejectedValue('Failure');
  const scheduler = startScheduler(task);
  await scheduler.requestRun();

  scheduler.abortController.abort();
  await jest.runAllTimersAsync();
  await scheduler.requestRun();

  expect(task).toHaveBeenCalledTimes(1);
});
