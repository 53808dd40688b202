import { render } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';

import '@/i18n';

import { AppErrorBoundary } from '../AppErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

function FailingScreen() {
  throw new Error('Render failed');
}

it('hides the splash screen after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();

  render(<FailingScreen />, { wrapper: AppErrorBoundary });

  expect(hideAsync).toHaveBeenCalled();
});
