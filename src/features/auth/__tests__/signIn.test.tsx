import { fireEvent, screen } from '@testing-library/react-native';

import { buildPet } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp, renderApp } from '@dev/testing/renderApp';

import { parseSignInCode } from '../utils/signInCode';

const EMAIL = 'new@bowlwise.test';

async function requestCode({ user, services }, email = EMAIL) {
  await user.paste(await screen.findByLabelText('Email address'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
  await screen.findByLabelText('Sign-in code');
  return services.server.state.signInCodes.get(email.trim().toLowerCase());
}

async function signIn(app, email = EMAIL) {
  const { code } = await requestCode(app, email);
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}

async function renderExpiredSession(pet) {
  const app = await renderApp({ records: { pet: [pet] } });
  await app.services.tokenStorage.setToken('revoked');
  return launchApp(app.services);
}

describe('sign-in', () => {
  it('shows the introduction after the first sign-in', async () => {
    await signIn(await launchApp(), ' New@Bowlwise.test ');

    expect(await screen.findByText('Hello, I’m Plum')).toBeOnTheScreen();
  });

  it('does not repeat an introduction that was skipped offline', async () => {
    const app = await launchApp();
    await signIn(app);
    const skipButton = await screen.findByRole('button', { name: 'Skip' });
    app.services.server.setSwitches({ isOffline: true });
    await app.user.press(skipButton);
    app.services.server.setSwitches({ isOffline: false });

    await launchApp(app.services);

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
  });

  it('rejects an incomplete email address', async () => {
    const { user } = await launchApp();

    await user.paste(screen.getByLabelText('Email address'), 'sam@');
    await user.press(screen.getByRole('button', { name: 'Send me a code' }));

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  it('explains that sign-in needs a connection', async () => {
    const { user, services } = await launchApp();
    services.server.setSwitches({ isOffline: true });

    await user.paste(screen.getByLabelText('Email address'), EMAIL);
    await user.press(screen.getByRole('button', { name: 'Send me a code' }));

    expect(await screen.findByText(/can’t sign in offline/)).toBeOnTheScreen();
  });

  it.each([
    ['an incorrect code', { code: 'other' }, /That code isn’t right/],
    ['an expired code', { expiresAt: 0 }, /That code has expired/],
    ['too many attempts', { attemptCount: 5 }, /tried too often/],
  ])('names the cause for %s', async (_description, storedCodeChanges, expectedMessage) => {
    const app = await launchApp();
    const storedCode = await requestCode(app);
    const { code } = storedCode;
    Object.assign(storedCode, storedCodeChanges);

    fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('signs in with a resent code', async () => {
    const app = await launchApp();
    const expiredCode = await requestCode(app);
    expiredCode.expiresAt = 0;
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), expiredCode.code);

    await app.user.press(await screen.findByRole('button', { name: 'Send a new code' }));
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), app.services.server.state.signInCodes.get(EMAIL).code);

    expect(await screen.findByText('Hello, I’m Plum')).toBeOnTheScreen();
  });

  it.each([
    ['12', '12'],
    ['123 456', '123456'],
    ['1234567', '123456'],
    ['Valid for 10 minutes: 654321.', '654321'],
  ])('parses %j as the code %j', (text, expectedCode) => {
    expect(parseSignInCode(text)).toBe(expectedCode);
  });
});

describe('session', () => {
  it('opens offline', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });

    await renderApp({ services, records: { pet: [buildPet()] } });

    expect(await screen.findByText('Mila')).toBeOnTheScreen();
  });

  it('discards a token that outlived a reinstall', async () => {
    const services = createTestServices();
    await services.tokenStorage.setToken('stale');

    await launchApp(services);

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('asks for sign-in after a 401', async () => {
    await renderExpiredSession(buildPet());

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  it('keeps local data for the same user after a 401', async () => {
    const app = await renderExpiredSession(buildPet());

    await signIn(app, 'sam@bowlwise.test');

    expect(await screen.findByText('Mila')).toBeOnTheScreen();
  });

  it('shows none of the previous user’s pets to a different user', async () => {
    const app = await renderExpiredSession(buildPet());

    await signIn(app, 'moderator@bowlwise.test');

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
  });

  it('does not open the previous user’s data after another user’s sign-in was interrupted', async () => {
    const app = await renderExpiredSession(buildPet());
    jest.spyOn(app.services.sqlDriver, 'openDatabaseAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await signIn(app, 'moderator@bowlwise.test');
    await screen.findByText(/Check that it has free space/);

    await launchApp(app.services);

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('recovers on retry when the database could not be opened', async () => {
    const { services } = await renderApp({ records: { pet: [buildPet()] } });
    jest.spyOn(services.sqlDriver, 'openDatabaseAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    const { user } = await launchApp(services);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Mila')).toBeOnTheScreen();
  });
});
