import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '@dev/testing/renderApp';

describe('LegalDocumentScreen', () => {
  it.each([
    ['Privacy', /We store your email address/],
    ['Terms', /Green doesn’t mean that a food is safe/],
  ])('opens %s while signed out', async (name, expectedText) => {
    const { user } = await launchApp();

    await user.press(screen.getByRole('button', { name }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the language preference', async () => {
    await renderApp({
      route: { name: 'LegalDocument', params: { document: 'privacy' } },
      preferences: { language: 'de' },
    });

    expect(screen.getByRole('heading', { name: 'Export und Löschung' })).toBeOnTheScreen();
  });
});
