import { expect, test } from './support/fixtures';
import { createTestEmail } from './support/testServer';

test('acceptance check 1: the introduction shows once, before the empty Pet List', async ({ app }) => {
  await app.signIn(createTestEmail());
  await expect(app.getByText('Hello, I’m Plum')).toBeVisible();
  await app.pressButton('Next');
  await app.pressButton('Next');
  await app.pressButton('Let’s go');
  await expect(app.getByText('Add your first pet')).toBeVisible();

  await app.page.goto('/');

  await expect(app.getByText('Add your first pet')).toBeVisible();
  await expect(app.getByText('Hello, I’m Plum')).toBeHidden();
});

test('signing in offline explains why it fails', async ({ app }) => {
  await app.page.goto('/');
  await app.fillField('Email address', createTestEmail());
  await app.page.context().setOffline(true);

  await app.pressButton('Send me a code');

  await expect(app.getByText('You can’t sign in offline')).toBeVisible();
});
