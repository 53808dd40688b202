import { screen } from '@testing-library/react-native';

import { flushUpdates, type RenderedApp } from './renderApp';

/** Presses each button once it appears, then runs the resulting updates. */
export async function pressButtons(user: RenderedApp['user'], ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}
