import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { saveRecord, selectRecords } from '@/services/database/records';
import { openUserSession } from '@/services/UserSession';
import { buildHousehold, buildHouseholdMember, TEST_MEMBER } from '@dev/testing/accountBuilders';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildAttachment } from '@dev/testing/careBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { version: '1.2.3', scheme: 'bowlwise' };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

function renderProfile(options = {}) {
  return renderApp({ route: { name: 'Tabs', params: { screen: 'Account' } }, ...options });
}

function createOfflineServices() {
  const services = createTestServices();
  services.server.setSwitches({ isOffline: true });
  return services;
}

async function listStoredPets(services) {
  const session = await openUserSession(services, { userId: TEST_MEMBER.id, token: '', onUnauthorized: jest.fn() });
  return selectRecords(session.database, 'pet', 'TRUE');
}

describe('AccountScreen', () => {
  it('copies the version and confirms it', async () => {
    const { user } = await renderProfile();

    await pressButtons(user, 'Copy version 1.2.3');

    expect(setStringAsync).toHaveBeenCalledWith('1.2.3');
    expect(screen.getByText('Version number copied')).toBeOnTheScreen();
  });

  it.each([
    ['user', 0],
    ['moderator', 1],
  ])('shows a %s %i links to the moderation queue', async (role, expectedCount) => {
    await renderProfile({ account: { role } });

    expect(screen.queryAllByText('Moderation queue')).toHaveLength(expectedCount);
  });

  it.each([
    [/Appearance/, 'Dark', { appearance: 'dark' }],
    [/Weight unit/, 'Pounds', { weightUnit: 'lb' }],
    [/Language/, 'Deutsch', { language: 'de' }],
  ])('stores the choice of %s', async (rowName, optionName, expectedPreferences) => {
    const { user, store } = await renderProfile({ preferences: { weightUnit: 'kg' } });

    await pressButtons(user, rowName);
    await user.press(screen.getByRole('radio', { name: optionName }));

    expect(store.getState().preferences).toMatchObject(expectedPreferences);
  });

  it('withdraws the AI consent', async () => {
    const { user, store } = await renderProfile({ preferences: { aiConsentUserId: TEST_MEMBER.id } });

    await pressButtons(user, /Withdraw AI consent/);

    expect(store.getState().preferences.aiConsentUserId).toBeNull();
  });

  it.each([
    ['2100-06-15T12:00:00.000Z', /^Active · this period ends .*2100$/],
    ['2020-06-15T12:00:00.000Z', 'Active'],
  ])('describes Pro with proExpiresAt %s as %s', async (proExpiresAt, expectedStatus) => {
    await renderProfile({ account: { isPro: true, proExpiresAt } });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('clears its outcome when the user leaves Profile', async () => {
    const { user } = await renderProfile();
    await pressButtons(user, 'Restore purchases');
    await screen.findByText('Nothing to restore');

    await pressButtons(user, 'Privacy', 'Back');

    expect(screen.queryByText('Nothing to restore')).not.toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the account and its undeleted records as JSON', async () => {
    const pet = buildPet();
    const allergy = buildAllergy({ petId: pet.id });
    const deletedAllergy = buildAllergy({ petId: pet.id, deletedAt: pet.updatedAt });
    const { user, services } = await renderProfile({ records: { pet: [pet], allergy: [allergy, deletedAllergy] } });

    await pressButtons(user, /Export my records/);

    const [{ text }] = services.documents.shareText.mock.lastCall;
    expect(JSON.parse(text)).toMatchObject({ account: { id: TEST_MEMBER.id }, pets: [pet], allergies: [allergy] });
  });

  it('warns while the first pull is incomplete', async () => {
    const { user } = await renderProfile({ services: createOfflineServices() });

    await pressButtons(user, /Export my records/);

    expect(screen.getByText('Some records may be missing')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    const { user, services } = await renderProfile();
    const handle = jest.fn();
    services.server.overrideRoute({ method: 'post', path: '/auth/sign-out', handle });

    await pressButtons(user, 'Sign out', 'Sign out');

    expect(handle).toHaveBeenCalledTimes(1);
  });

  it('removes the local data without a connection', async () => {
    const { user, services } = await renderProfile({
      services: createOfflineServices(),
      records: { pet: [buildPet()] },
    });

    await pressButtons(user, 'Sign out', 'Sign out');

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
    expect(await listStoredPets(services)).toEqual([]);
  });

  it('warns of unsynced records, uploads and submissions', async () => {
    const pet = buildPet();
    const attachment = buildAttachment({ petId: pet.id });
    const { user } = await renderProfile({
      services: createOfflineServices(),
      records: { attachment: [attachment] },
      prepareSession: ({ database }) =>
        database.runTransaction(async (transaction) => {
          await saveRecord(transaction, 'pet', pet);
          await transaction.runAsync('INSERT INTO attachmentUploads (attachmentId) VALUES (?)', [attachment.id]);
          await transaction.runAsync(
            `INSERT INTO submissions (id, barcode, name, brand, species, ingredientsText, status, createdAt)
             VALUES ('1', '4006381333931', 'Duck Pâté', '', 'cat', 'Duck', 'queued', ?)`,
            [pet.createdAt],
          );
        }),
    });

    await pressButtons(user, 'Sign out');

    expect(screen.getByText(/2 changes and 1 unsent product/)).toBeOnTheScreen();
  });
});

describe('AccountEditorScreen', () => {
  const route = { name: 'AccountEditor' };

  it('saves the trimmed name and phone number', async () => {
    const { user, store } = await renderApp({ route });

    await user.paste(screen.getByLabelText('Your name'), ' Alex ');
    await user.paste(screen.getByLabelText('Phone number'), '07700 900123 ');
    await pressButtons(user, 'Save');

    expect(store.getState().session.account).toMatchObject({ displayName: 'Alex', phoneNumber: '07700 900123' });
  });

  it('requires a name', async () => {
    const { user } = await renderApp({ route });

    await user.paste(screen.getByLabelText('Your name'), '  ');
    await pressButtons(user, 'Save');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('keeps the input when the request fails', async () => {
    const { user } = await renderApp({ route, services: createOfflineServices() });

    await user.paste(screen.getByLabelText('Your name'), 'Alex');
    await pressButtons(user, 'Save');

    expect(screen.getByText(/Bowlwise can’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  });
});

describe('AccountDeletionScreen', () => {
  const route = { name: 'AccountDeletion' };

  it('says that store billing continues', async () => {
    await renderApp({ route, account: { isPro: true } });

    expect(screen.getByText(/your store keeps billing you/)).toBeOnTheScreen();
  });

  it('deletes the account on the server and its data on the phone', async () => {
    const { user, services } = await renderApp({ route, records: { pet: [buildPet()] } });

    await pressButtons(user, 'Delete my account', 'Delete for good');

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
    expect(services.server.state.accounts.map(({ id }) => id)).not.toContain(TEST_MEMBER.id);
    expect(await listStoredPets(services)).toEqual([]);
  });

  it('warns a household member of unsent changes', async () => {
    const { user } = await renderApp({
      route,
      services: createOfflineServices(),
      account: { householdId: '00000000-0000-4000-8000-0000000000b0' },
      prepareSession: ({ database }) =>
        database.runTransaction((transaction) => saveRecord(transaction, 'pet', buildPet())),
    });

    await pressButtons(user, 'Delete my account', 'Delete for good');

    expect(await screen.findByText('Some changes aren’t backed up')).toBeOnTheScreen();
  });

  it('keeps the data when the request fails', async () => {
    const services = createOfflineServices();
    const { user } = await renderApp({ route, services, records: { pet: [buildPet()] } });

    await pressButtons(user, 'Delete my account', 'Delete for good');

    expect(screen.getByText(/Bowlwise can’t connect/)).toBeOnTheScreen();
    expect(await listStoredPets(services)).toHaveLength(1);
  });

  it.each([
    ['With all records, because nobody else is in your household', [TEST_MEMBER]],
    ['Your household keeps all records', [TEST_MEMBER, buildHouseholdMember('Alex')]],
  ])('describes a shared pet with %j', async (expectedText, members) => {
    const household = buildHousehold({ members });
    const ownerScope = { householdId: household.id };
    const services = createTestServices();
    services.server.overrideRoute({ method: 'get', path: '/households/{id}', handle: () => household });

    await renderApp({ route, services, account: ownerScope, records: { pet: [buildPet({ ownerScope })] } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
