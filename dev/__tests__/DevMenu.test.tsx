import { render, screen, userEvent } from '@testing-library/react-native';

import { createHttpClient } from '@/services/api/httpClient';

import { DevMenu } from '../DevMenu';
import { fakeServer } from '../standIns';

jest.mock('../standIns', () => ({ fakeServer: jest.requireActual('../fakeServer').createFakeServer() }));

afterEach(() => fakeServer.setSwitches({ isOffline: false, isFailing: false }));

it.each([
  ['Offline', { code: 'ERR_NETWORK' }],
  ['Status 500', { status: 500 }],
])('makes requests fail with the switch %s', async (switchName, expectedError) => {
  render(<DevMenu />);

  await userEvent.press(screen.getByRole('button', { name: 'Dev menu' }));
  await userEvent.press(screen.getByRole('switch', { name: switchName }));

  await expect(createHttpClient({ adapter: fakeServer.adapter }).get('/me')).rejects.toMatchObject(expectedError);
});
