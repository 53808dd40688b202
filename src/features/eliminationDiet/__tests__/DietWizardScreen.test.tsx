import { screen } from '@testing-library/react-native';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { buildChecks, buildPlan, buildTrialFood } from '@dev/testing/dietBuilders';
import { renderApp } from '@dev/testing/renderApp';

const pet = buildPet();
const petId = pet.id;

async function renderDiet(records = {}) {
  const { user } = await renderApp({
    route: { name: 'EliminationDiet', params: { petId } },
    records: { pet: [pet], ...records },
  });
  return user;
}

async function pressControls(user, ...names) {
  for (const name of names) await user.press(await screen.findByRole(/^(button|radio)$/, { name }));
}

describe('diet wizard', () => {
  it('starts a 56-day plan today', async () => {
    const user = await renderDiet();

    await pressControls(user, 'Plan a diet', 'Continue', 'Rabbit', 'Potato', 'Continue', 'Start the diet');

    expect(await screen.findByText('Day 1 of 56')).toBeOnTheScreen();
  });

  it('starts a plan with a prescribed food for another pet', async () => {
    const user = await renderDiet({ pet: [pet, buildPet({ name: 'Bruno' })] });

    await pressControls(user, 'Plan a diet', 'Bruno', /A food from the vet/, 'Continue');
    await user.paste(screen.getByLabelText('Name of the food'), ' Hydro Care ');
    await pressControls(user, 'Continue', 'Start the diet');

    expect(await screen.findByText('Bruno · Hydro Care only')).toBeOnTheScreen();
  });

  it('requires both ingredients', async () => {
    const user = await renderDiet();

    await pressControls(user, 'Plan a diet', 'Continue', 'Rabbit', 'Continue');

    expect(await screen.findByText('Choose a carbohydrate.')).toBeOnTheScreen();
  });

  it('keeps the input when going back a step', async () => {
    const user = await renderDiet();

    await pressControls(user, 'Plan a diet', 'Continue', 'Horse', 'Potato', 'Continue', 'Back');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('Horse');
  });

  it.each([
    [{ allergy: [buildAllergy({ petId, allergenId: 'poultry' })] }, /allergies include poultry/],
    [{ diaryEntry: [buildDiaryEntry({ petId, foodText: 'Duck strips' })] }, /has eaten duck/],
  ])('warns of a protein that is not novel (%#)', async (records, expected) => {
    const user = await renderDiet(records);

    await pressControls(user, 'Plan a diet', 'Continue');
    await user.paste(screen.getByLabelText('Protein'), 'duck breast');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['55', /a shorter diet can miss an allergy/],
    ['41', /from 42 to 84/],
    ['8 weeks', /from 42 to 84/],
  ])('comments on the length %j', async (length, expected) => {
    const user = await renderDiet();

    await pressControls(user, 'Plan a diet', 'Continue', 'Rabbit', 'Potato', 'Continue');
    await user.paste(screen.getByLabelText(/^Length/), length);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('restart', () => {
  const plan = buildPlan({ petId, dayNumber: 3 });

  async function restartPlan(records) {
    const user = await renderDiet({ eliminationPlan: [plan], ...records });
    await pressControls(user, 'More options', /Restart/, 'Continue', 'Continue', 'Start the diet');
    await screen.findByText('Day 1 of 56');
    return user;
  }

  it('keeps the earlier plan readable', async () => {
    const user = await restartPlan({ dailyCheck: buildChecks(plan, '3') });

    await pressControls(user, /Diet of rabbit and potato/, /All check-ins/);

    expect(await screen.findByText('Constant itching')).toBeOnTheScreen();
  });

  it('copies the trial foods when the food is unchanged', async () => {
    await restartPlan({ trialFood: [buildTrialFood(plan)] });

    expect(screen.getByText('Rabbit Dinner')).toBeOnTheScreen();
  });
});
