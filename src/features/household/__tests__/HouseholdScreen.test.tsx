import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { saveRecord } from '@/services/database/records';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { buildHousehold, buildHouseholdMember, TEST_MEMBER } from '@dev/testing/accountBuilders';
import { buildAccount, buildPet, buildSyncFields } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

const route = { name: 'Household' };
const OTHER_MEMBER = buildHouseholdMember('Alex');

/** The signed-in user has created a household on the fake server, and `memberNames` have joined it. */
function renderAsCreator(memberNames = []) {
  const services = createTestServices();
  async function prepareSession({ http }) {
    const { data: household } = await http.post('/households');
    for (const displayName of memberNames) {
      const member = buildAccount({ id: buildSyncFields().id, displayName, householdId: household.id });
      services.server.state.accounts.push(member);
    }
  }
  return renderApp({ route, services, account: { isPro: true }, prepareSession });
}

function renderHousehold(household, services = createTestServices()) {
  services.server.overrideRoute({ method: 'get', path: '/households/{id}', handle: () => household });
  return renderApp({ route, services, account: { householdId: household.id } });
}

function saveUnsyncedPet({ database }) {
  return database.runTransaction((transaction) => saveRecord(transaction, 'pet', buildPet()));
}

describe('creating a household', () => {
  it('leads a free user to the paywall', async () => {
    const { user } = await renderApp({ route });

    await pressButtons(user, 'Create a household');

    expect(screen.getByText('Inviting people needs Pro.')).toBeOnTheScreen();
  });

  it('names the pets that will move', async () => {
    const records = { pet: [buildPet(), buildPet({ name: 'Bruno' })] };
    const { user } = await renderApp({ route, records, account: { isPro: true } });

    await pressButtons(user, 'Create a household');

    expect(screen.getByText(/Mila and Bruno move into the household/)).toBeOnTheScreen();
  });

  it('moves a pet that was not synced yet', async () => {
    const { user, getSession } = await renderApp({ route, account: { isPro: true } });
    await saveUnsyncedPet(getSession());

    await pressButtons(user, 'Create a household', 'Create');

    expect(await screen.findByText('Mila')).toBeOnTheScreen();
    expect(screen.queryByText('Only yours')).not.toBeOnTheScreen();
  });
});

describe('joining a household', () => {
  async function submitInviteCode(text, handle) {
    const { user, services } = await renderApp({ route });
    services.server.overrideRoute({ method: 'post', path: '/households/join', handle });
    await pressButtons(user, 'Join with a code');
    await user.paste(screen.getByLabelText('Invite code'), text);
    await pressButtons(user, 'Join');
  }

  it('sends the normalized code', async () => {
    const handle = jest.fn(() => buildHousehold());

    await submitInviteCode(' k7m 2qx', handle);

    expect(handle).toHaveBeenCalledWith(expect.objectContaining({ body: { inviteCode: 'K7M2QX' } }));
  });

  it.each(['', 'K7M'])('uses no attempt for the incomplete code %j', async (text) => {
    const handle = jest.fn();

    await submitInviteCode(text, handle);

    expect(screen.getByText('Enter the 6 letters and digits of the code.')).toBeOnTheScreen();
    expect(handle).not.toHaveBeenCalled();
  });

  it.each([
    [404, 'invite_not_found', /No household has that code/],
    [410, 'invite_expired', /That code has expired/],
    [409, 'household_full', /already has four people/],
    [403, 'creator_pro_required', /creator needs Pro before anyone can join/],
    [429, 'rate_limited', /That was a lot of tries/],
  ])('explains %i %s and keeps the code', async (status, code, expectedMessage) => {
    await submitInviteCode('K7M2QX', () => Promise.reject(new FakeProblem(status, code)));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
  });
});

describe('invites', () => {
  it('opens the share sheet with the code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderHousehold(buildHousehold({ inviteCode: 'K7M2QX' }));

    await pressButtons(user, 'Share code');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7M2QX') });
  });

  it('shows the new code after a renewal', async () => {
    const { user } = await renderAsCreator();
    const previousLabel = (await screen.findByLabelText(/^Invite code:/)).props['aria-label'];

    await pressButtons(user, 'New code', 'Get a new code');

    expect(screen.getByLabelText(/^Invite code:/)).not.toHaveAccessibleName(previousLabel);
  });

  it.each([
    ['The invite code has expired', { inviteExpiresAt: '2020-01-01T00:00:00.000Z' }],
    ['Invites are paused', { isCreatorPro: false }],
    ['Full house', { members: [TEST_MEMBER, ...['Alex', 'Kim', 'Noor'].map(buildHouseholdMember)] }],
  ])('shows %j instead of an unusable code', async (expectedText, fields) => {
    await renderHousehold(buildHousehold(fields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Share code')).not.toBeOnTheScreen();
  });
});

describe('members and pets', () => {
  it('lets the creator remove a member', async () => {
    const { user } = await renderAsCreator(['Alex']);

    await pressButtons(user, 'Remove Alex', 'Remove');

    expect(screen.getByText('Members · 1 of 4')).toBeOnTheScreen();
  });

  it('offers a member neither removal nor a new code', async () => {
    await renderHousehold(buildHousehold({ members: [OTHER_MEMBER, TEST_MEMBER] }));

    expect(await screen.findByText('Sam (you)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove|New code/ })).not.toBeOnTheScreen();
  });

  it('pushes unsynced changes before leaving', async () => {
    const { user, services, getSession } = await renderAsCreator(['Alex']);
    const pet = await saveUnsyncedPet(getSession());
    const handle = jest.fn(() => services.server.state.recordLog.map(({ record }) => record.id));
    services.server.overrideRoute({ method: 'delete', path: '/households/{id}/members/{userId}', handle });

    await pressButtons(user, 'Leave household', 'Leave');

    expect(handle).toHaveReturnedWith(expect.arrayContaining([pet.id]));
  });

  it('asks again before leaving when the push fails', async () => {
    const { user, services, getSession } = await renderAsCreator(['Alex']);
    await saveUnsyncedPet(getSession());
    services.server.setSwitches({ isFailing: true });

    await pressButtons(user, 'Leave household', 'Leave');

    expect(screen.getByText(/1 change is only on this phone/)).toBeOnTheScreen();
  });

  it('lets a sole member dissolve the household', async () => {
    const { user } = await renderAsCreator();

    await pressButtons(user, 'Dissolve household', 'Dissolve');

    expect(screen.getByText('Create a household')).toBeOnTheScreen();
  });

  it('shares a personal pet after a confirmation', async () => {
    async function prepareSession(session) {
      await session.http.post('/households');
      await saveUnsyncedPet(session);
    }
    const { user } = await renderApp({ route, account: { isPro: true }, prepareSession });

    await pressButtons(user, 'Share Mila', 'Share with household');

    expect(screen.getByText('Mila')).toBeOnTheScreen();
    expect(screen.queryByText('Only yours')).not.toBeOnTheScreen();
  });

  it('shows the introduction to a member who was removed', async () => {
    await renderApp({ route, account: { householdId: buildHousehold().id } });

    expect(await screen.findByText('Join with a code')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  it('loads the household on reconnect', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });
    setIsConnected(false);
    await renderHousehold(buildHousehold(), services);
    await screen.findByText('You’re offline');

    services.server.setSwitches({ isOffline: false });
    await act(async () => setIsConnected(true));

    expect(await screen.findByText('Sam (you)')).toBeOnTheScreen();
  });

  it('disables leaving', async () => {
    await renderHousehold(buildHousehold({ members: [OTHER_MEMBER, TEST_MEMBER] }));

    await act(async () => setIsConnected(false));

    expect(await screen.findByRole('button', { name: 'Leave household' })).toBeDisabled();
  });
});
