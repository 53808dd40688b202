import { impactAsync, notificationAsync } from 'expo-haptics';

import { playErrorHaptic, playSuccessHaptic, playTapHaptic, playVerdictHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['light', playTapHaptic, impactAsync],
  ['success', playSuccessHaptic, notificationAsync],
  ['error', playErrorHaptic, notificationAsync],
])('plays the %s feedback', (expected, playHaptic, nativeFunction) => {
  playHaptic();

  expect(nativeFunction).toHaveBeenCalledWith(expected);
});

it('plays a different haptic for each verdict', () => {
  ['red', 'orange', 'green', 'grey'].forEach((level) => playVerdictHaptic(level));

  const feedbackTypes = [...impactAsync.mock.calls, ...notificationAsync.mock.calls].flat();
  expect(new Set(feedbackTypes).size).toBe(4);
});
