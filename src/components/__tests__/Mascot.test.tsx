import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playTapHaptic } from '@/services/haptics';

import { Mascot } from '../mascot/Mascot';

jest.mock('@/services/haptics');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const INITIAL_STYLE = { transform: [{ scaleX: 1 }, { scaleY: 1 }] };

function renderMascot({ isMotionReduced }) {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(isMotionReduced);
  render(<Mascot />);
  return screen.getByTestId('mascot-idle', { includeHiddenElements: true });
}

it('breathes outside a navigator', () => {
  const mascot = renderMascot({ isMotionReduced: false });

  act(() => jest.advanceTimersByTime(800));

  expect(mascot).not.toHaveAnimatedStyle(INITIAL_STYLE);
});

it('stays still under Reduce Motion, even when pressed', () => {
  const mascot = renderMascot({ isMotionReduced: true });

  fireEvent.press(mascot);
  act(() => jest.advanceTimersByTime(100));

  expect(mascot).toHaveAnimatedStyle(INITIAL_STYLE);
});

it('plays a haptic when pressed', () => {
  const mascot = renderMascot({ isMotionReduced: false });
  playTapHaptic.mockClear();

  fireEvent.press(mascot);

  expect(playTapHaptic).toHaveBeenCalledTimes(1);
});
