import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

import { App } from '../App';

async function mountAndUnmountApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await flushUpdates();
  await screen.unmountAsync();
}

it('loads the session once when Android recreates the activity', async () => {
  const services = createTestServices();
  const getToken = jest.spyOn(services.tokenStorage, 'getToken');

  await mountAndUnmountApp(services);
  await mountAndUnmountApp(services);

  expect(getToken).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the appearance %s to native UI as %s', async (appearance, expectedColorScheme) => {
  const { services } = await renderApp({ preferences: { appearance } });

  expect(services.setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
