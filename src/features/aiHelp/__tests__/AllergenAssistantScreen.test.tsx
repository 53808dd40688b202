import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/services/database/records';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { buildAccount, buildAllergy, buildPet } from '@dev/testing/builders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

const REPORT = 'An allergy to beef is confirmed. We suspect wheat. She still reacts to chicken.';

async function renderAssistant(aiConsentUserId = buildAccount().id) {
  const pet = buildPet();
  const app = await renderApp({
    route: { name: 'AllergenAssistant', params: { petId: pet.id } },
    records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] },
    account: { isPro: true },
    preferences: { aiConsentUserId },
  });
  return {
    ...app,
    setReply: (handle) => app.services.server.overrideRoute({ method: 'post', path: '/ai/allergens', handle }),
    listAddedAllergies: () => selectRecords(app.getSession().database, 'allergy', `allergenId IS NOT 'chicken'`),
    async submitReport(report = REPORT) {
      await app.user.paste(screen.getByLabelText('Vet report'), report);
      await app.user.press(screen.getByRole('button', { name: 'Find allergens' }));
    },
  };
}

describe('consent', () => {
  it.each([null, 'another user'])('with the consent of %j sends nothing if the user declines', async (userId) => {
    const { user, submitReport, setReply } = await renderAssistant(userId);
    const handleRequest = jest.fn();
    setReply(handleRequest);

    await submitReport();
    await user.press(await screen.findByRole('button', { name: 'Not now' }));
    await flushUpdates();

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('is asked only once', async () => {
    const { user, submitReport } = await renderAssistant(null);
    await submitReport();
    await user.press(await screen.findByRole('button', { name: 'Agree and send' }));
    await user.press(await screen.findByRole('button', { name: 'Back to the report' }));

    await submitReport('She reacts to lamb.');

    expect(await screen.findByRole('button', { name: 'Add Lamb' })).toBeOnTheScreen();
  });
});

describe('proposals', () => {
  it('show their passages and save nothing yet', async () => {
    const { submitReport, listAddedAllergies } = await renderAssistant();

    await submitReport();

    expect(await screen.findByText('“We suspect wheat.”')).toBeOnTheScreen();
    expect(await listAddedAllergies()).toEqual([]);
  });

  it('leave out what the pet already has', async () => {
    const { submitReport } = await renderAssistant();

    await submitReport();

    expect(await screen.findByText('Already covered for Mila: chicken.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Chicken' })).not.toBeOnTheScreen();
  });

  it('are confirmed one by one', async () => {
    const { user, submitReport, listAddedAllergies } = await renderAssistant();
    await submitReport();

    await user.press(await screen.findByRole('button', { name: 'Skip Wheat' }));
    await user.press(screen.getByRole('button', { name: 'Add Beef' }));

    await screen.findByText('Added · Vet-confirmed');
    expect(await listAddedAllergies()).toMatchObject([{ allergenId: 'beef', status: 'confirmed' }]);
  });

  it('are saved with the status that the user chooses', async () => {
    const { user, submitReport } = await renderAssistant();
    await submitReport('An allergy to beef is confirmed.');

    await user.press(await screen.findByRole('radio', { name: 'Suspected' }));
    await user.press(screen.getByRole('button', { name: 'Add Beef' }));

    expect(await screen.findByText('Added · Suspected')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { user, submitReport, listAddedAllergies } = await renderAssistant();
    await submitReport();
    await user.press(await screen.findByRole('button', { name: 'Add Beef' }));

    await user.press(await screen.findByRole('button', { name: 'Undo for Beef' }));

    await screen.findByRole('button', { name: 'Add Beef' });
    expect(await listAddedAllergies()).toEqual([]);
  });

  it('ask before they are left undecided', async () => {
    const { user, submitReport } = await renderAssistant();
    await submitReport();

    await user.press(await screen.findByRole('button', { name: 'Done' }));

    expect(await screen.findByText('2 allergens aren’t added yet')).toBeOnTheScreen();
  });

  it('are replaced by a message when there are none', async () => {
    const { submitReport } = await renderAssistant();

    await submitReport('Routine check-up.');

    expect(await screen.findByText('No new allergens found')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  it.each([
    [403, 'pro_required', /part of Bowlwise Pro/],
    [429, 'rate_limited', /used up today’s AI help/],
    [502, 'ai_failed', /didn’t give a usable answer/],
    [503, 'ai_not_configured', /isn’t set up/],
    [504, 'ai_timeout', /took too long/],
  ])('with status %i %s is explained, and keeps the report and manual entry', async (status, code, expectedMessage) => {
    const { submitReport, setReply } = await renderAssistant();
    setReply(() => Promise.reject(new FakeProblem(status, code)));

    await submitReport();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vet report')).toHaveDisplayValue(REPORT);
    expect(screen.getByRole('button', { name: 'Add an allergen yourself' })).toBeEnabled();
  });
});
