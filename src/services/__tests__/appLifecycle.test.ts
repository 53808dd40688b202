import { act, renderHook } from '@testing-library/react-native';

import { setIsConnected } from '@dev/testing/netInfoMock';

import { addReconnectListener } from '../appLifecycle';
import { useToday } from '../useToday';

afterEach(() => jest.useRealTimers());

it('reports a reconnect only after the phone was offline', () => {
  const listener = jest.fn();
  const removeListener = addReconnectListener(listener);

  [true, false, true, true].forEach(setIsConnected);
  removeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('changes today’s date at midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-10');
});
