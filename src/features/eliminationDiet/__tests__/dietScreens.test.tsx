import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addLocalDays, getToday } from '@/domain/dates';
import { listOpenDiets } from '@/services/database/diets';
import { listPetProfiles } from '@/services/database/pets';
import { deriveRecordId } from '@/services/ids';
import { buildPet } from '@dev/testing/builders';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { buildChallenge, buildChecks, buildPlan } from '@dev/testing/dietBuilders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

const CURRENT_TIME = '2027-01-09T12:00';

// The records below are dated when the module loads.
setCurrentTime(CURRENT_TIME);
beforeEach(() => setCurrentTime(CURRENT_TIME));

const pet = buildPet({ vetPhone: '+44 (0)20 7946 0142' });
const petId = pet.id;
const plan = buildPlan({ petId });

async function renderDiet(records = {}, options = {}) {
  const app = await renderApp({
    route: { name: 'EliminationDiet', params: { petId } },
    records: { pet: [pet], eliminationPlan: [plan], ...records },
    ...options,
  });
  await screen.findByText('All check-ins');
  await flushUpdates();
  return app.getSession().database;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectRadios(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('daily checks', () => {
  it('saves the check under an id derived from the plan and the date', async () => {
    const database = await renderDiet();

    await selectRadios('None', 'Loose');
    await pressButton('Save check-in');
    await screen.findByText('Checked in for today');

    const [{ checks }] = await listOpenDiets(database);
    expect(checks).toMatchObject([{ id: await deriveRecordId(plan.id, getToday()), itch: 0, stool: 2 }]);
  });

  it('requires both scores', async () => {
    await renderDiet();

    await selectRadios('Mild');
    await pressButton('Save check-in');

    expect(await screen.findByText('Choose the closest match.')).toBeOnTheScreen();
  });

  it('saves a check for a past day', async () => {
    const database = await renderDiet();

    await pressButton(/All check-ins/);
    await pressButton(/Yesterday/);
    await selectRadios('Often', 'Firm');
    await pressButton('Save check-in');
    await screen.findByText('Often itchy');

    const [{ checks }] = await listOpenDiets(database);
    expect(checks).toMatchObject([{ date: addLocalDays(getToday(), -1) }]);
  });

  it.each([
    ['cat', 'Call your vet today'],
    ['dog', 'Keep a close eye on this'],
  ])('gives advice for a %s that is not eating', async (species, expected) => {
    await renderDiet({ pet: [{ ...pet, species }] });

    await selectRadios('Not eating');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('dials the vet without the trunk prefix', async () => {
    await renderDiet();

    await selectRadios('Not eating');
    await pressButton('Call the vet');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460142');
  });

  it('offers no edit for a read-only pet', async () => {
    await renderDiet({ challenge: [buildChallenge(plan)] }, { readOnlyPetIds: [petId] });

    expect(screen.queryByRole('button', { name: /Save check-in|More options|Record the result/ })).toBeNull();
  });
});

describe('diary warnings', () => {
  it.each([
    [{ tolerance: 'bad' }, 'A bad reaction during the diet'],
    [{ foodText: 'Cheese' }, 'A food outside the diet'],
  ] as const)('warns of the entry %j', async (fields, expected) => {
    await renderDiet({ diaryEntry: [buildDiaryEntry({ petId, ...fields })] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('drops the warning once the food is marked as a trial food', async () => {
    await renderDiet({ diaryEntry: [buildDiaryEntry({ petId, foodText: 'Sunday mix' })] });

    await pressButton('It is a trial food');
    await screen.findByText('Sunday mix');

    expect(screen.queryByText('A food outside the diet')).toBeNull();
  });

  it('warns of another food during a challenge', async () => {
    await renderDiet({
      challenge: [buildChallenge(plan)],
      diaryEntry: [buildDiaryEntry({ petId, foodText: 'Cheese' })],
    });

    expect(await screen.findByText('A food outside the diet')).toBeOnTheScreen();
  });

  it('expects a reaction during a challenge', async () => {
    await renderDiet({ challenge: [buildChallenge(plan)], diaryEntry: [buildDiaryEntry({ petId, tolerance: 'bad' })] });

    expect(screen.queryByText('A bad reaction during the diet')).toBeNull();
  });
});

describe('challenges', () => {
  it('advises waiting before the planned end', async () => {
    await renderDiet({ dailyCheck: buildChecks(plan, '1'.repeat(23)) });

    expect(screen.getByText(/The diet is planned until/)).toBeOnTheScreen();
  });

  it('switches the phase when a challenge starts', async () => {
    const database = await renderDiet({ dailyCheck: buildChecks(plan, '1'.repeat(23)) });

    await pressButton('Start a challenge');
    await selectRadios('Beef');
    await pressButton('Start the challenge');
    await screen.findByText('Challenge day 1');

    const [diet] = await listOpenDiets(database);
    expect(diet.plan).toMatchObject({ phase: 'challenge', challengeAllergenId: 'beef' });
  });

  it('adds a suspected allergy after a reaction', async () => {
    const database = await renderDiet({ challenge: [buildChallenge(plan)] });

    await pressButton('Record the result');
    await selectRadios('Reacted');
    await pressButton('Save');
    await pressButton('Add allergy');
    await flushUpdates();

    const [{ allergies }] = await listPetProfiles(database);
    expect(allergies).toMatchObject([{ allergenId: 'beef', status: 'suspected' }]);
  });

  it('returns to the trial diet after a challenge', async () => {
    await renderDiet({ challenge: [buildChallenge(plan)] });

    await pressButton('Record the result');
    await selectRadios('Tolerated');
    await pressButton('Save');

    expect(await screen.findByText(/Back to the trial food alone/)).toBeOnTheScreen();
  });

  it('points out challenges that two phones started', async () => {
    await renderDiet({ challenge: [buildChallenge(plan), buildChallenge(plan, { allergenId: 'egg' })] });

    expect(screen.getByText('Test one ingredient at a time')).toBeOnTheScreen();
  });
});

describe('plan actions', () => {
  it('extends the plan', async () => {
    await renderDiet();

    await pressButton('More options');
    await pressButton('Extend');
    await pressButton(/10 weeks/);

    expect(await screen.findByText('Day 23 of 70')).toBeOnTheScreen();
  });

  it('says to see the vet when a plan ends without improvement', async () => {
    await renderDiet({ dailyCheck: buildChecks(plan, '3'.repeat(23)) });

    await pressButton('More options');
    await pressButton('Mark complete');
    await pressButton('Complete diet');

    expect(await screen.findByText('Please see your vet')).toBeOnTheScreen();
  });

  it('reopens a completed plan', async () => {
    await renderDiet({ eliminationPlan: [{ ...plan, phase: 'done', completedOn: getToday() }] });

    await pressButton('More options');
    await pressButton('Continue this diet');

    expect(await screen.findByText('Day 23 of 56')).toBeOnTheScreen();
  });

  it('deletes a plan after confirmation', async () => {
    const database = await renderDiet();

    await pressButton('More options');
    await pressButton('Delete diet');
    await pressButton('Delete');
    await screen.findByText('The diet is deleted');

    expect(await listOpenDiets(database)).toEqual([]);
  });

  it('keeps the chosen one of two plans that two phones started', async () => {
    const laterPlan = buildPlan({ petId, protein: 'horse', createdAt: '2026-02-01T00:00:00.000Z' });
    const database = await renderDiet({ eliminationPlan: [plan, laterPlan] });

    await pressButton(/Diet of rabbit and potato/);
    await pressButton('Keep this diet');
    await screen.findByText('The other diet has ended');

    expect(await listOpenDiets(database)).toMatchObject([{ plan: { id: plan.id } }]);
  });
});
