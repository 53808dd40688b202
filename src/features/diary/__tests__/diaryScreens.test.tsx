import { act, screen } from '@testing-library/react-native';

import { deleteRecord, selectRecords } from '@/services/database/records';
import { baseApi } from '@/store/baseApi';
import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { deliverRemoteEdit } from '@dev/testing/deliverRemoteEdit';
import { buildDiaryEntry, buildDiaryWithTrigger, getPastTimestamp } from '@dev/testing/diaryBuilders';
import { buildPlan } from '@dev/testing/dietBuilders';
import { pressButtons } from '@dev/testing/pressButtons';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';
import { buildPersonalFood } from '@dev/testing/scanBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

const CURRENT_TIME = '2027-01-09T12:00';

// The records below are dated when the module loads.
setCurrentTime(CURRENT_TIME);
beforeEach(() => setCurrentTime(CURRENT_TIME));

const pet = buildPet();
const petId = pet.id;
const TUNA_ENTRY = buildDiaryEntry({ petId, date: getPastTimestamp(1), foodText: 'Tuna', amountGrams: 40 });

function renderDiary(records = {}, options = {}) {
  return renderApp({
    route: { name: 'Tabs', params: { screen: 'Diary' } },
    records: { pet: [pet], ...records },
    ...options,
  });
}

async function startEntry(user, foodText) {
  await pressButtons(user, 'Log a food');
  await user.paste(await screen.findByLabelText('Food'), foodText);
}

/** Returns the stored entries, the oldest first. */
async function saveEntry({ user, getSession }) {
  await pressButtons(user, 'Save');
  await screen.findByText('Saved in Mila’s diary');
  await flushUpdates();
  return selectRecords(getSession().database, 'diaryEntry', 'TRUE ORDER BY date');
}

describe('diary', () => {
  it('shows a new free-text entry with its amount and symptoms', async () => {
    const { user } = await renderDiary();

    await startEntry(user, 'Boiled turkey');
    await user.paste(screen.getByLabelText('Amount'), '62,5');
    await user.press(screen.getByRole('radio', { name: 'Mild' }));
    await pressButtons(user, 'Itching');
    await pressButtons(user, 'Save');

    expect(await screen.findByRole('button', { name: /63\sg · Itching/ })).toHaveTextContent(/Boiled turkey.*Mild/);
    expect(await screen.findByRole('button', { name: 'Log Boiled turkey again' })).toBeOnTheScreen();
  });

  it('links an entry to a catalogue product and shows its verdict', async () => {
    const app = await renderDiary({ allergy: [buildAllergy({ petId })] });

    await startEntry(app.user, 'tender');
    await pressButtons(app.user, /Tender Bites Adult/);

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
    expect(await saveEntry(app)).toMatchObject([{ productBarcode: SAMPLE_PRODUCTS.chicken.barcode }]);
  });

  it('links an entry to a saved food', async () => {
    const food = buildPersonalFood({ name: 'Market jerky' });
    const app = await renderDiary({ personalFood: [food] });

    await startEntry(app.user, 'jerky');
    await pressButtons(app.user, /Market jerky/);

    expect(await saveEntry(app)).toMatchObject([{ personalFoodId: food.id, foodText: 'Market jerky' }]);
  });

  it('warns when free text names an allergen of the pet', async () => {
    const { user } = await renderDiary({ allergy: [buildAllergy({ petId, allergenId: 'dairy' })] });

    await startEntry(user, 'A bit of cheese');

    expect(await screen.findByText('Contains dairy')).toBeOnTheScreen();
  });

  it('requires a food', async () => {
    const { user } = await renderDiary();

    await startEntry(user, '  ');
    await pressButtons(user, 'Save');

    expect(await screen.findByText('Type a food or choose one.')).toBeOnTheScreen();
  });

  it('logs a recent food again in two taps, without its reaction', async () => {
    const app = await renderDiary({ diaryEntry: [{ ...TUNA_ENTRY, tolerance: 'bad', symptoms: 'Vomiting' }] });

    await pressButtons(app.user, 'Log Tuna again');
    const [, newEntry] = await saveEntry(app);

    expect(newEntry).toMatchObject({ foodText: 'Tuna', amountGrams: 40, tolerance: 'good', symptoms: null });
  });

  it('edits an entry', async () => {
    const app = await renderDiary({ diaryEntry: [TUNA_ENTRY] });

    await pressButtons(app.user, /40\sg/);
    await app.user.press(await screen.findByRole('radio', { name: 'Bad' }));

    expect(await saveEntry(app)).toMatchObject([{ id: TUNA_ENTRY.id, date: TUNA_ENTRY.date, tolerance: 'bad' }]);
  });

  it('keeps symptoms that another phone added while the editor was open', async () => {
    const app = await renderDiary({ diaryEntry: [TUNA_ENTRY] });
    await pressButtons(app.user, /40\sg/);
    await app.user.press(await screen.findByRole('radio', { name: 'Bad' }));

    await deliverRemoteEdit(app, { diaryEntry: [{ ...TUNA_ENTRY, symptoms: 'Red ears' }] });

    expect(await saveEntry(app)).toMatchObject([{ tolerance: 'bad', symptoms: 'Red ears' }]);
  });

  it('keeps the input when the entry is deleted elsewhere', async () => {
    const app = await renderDiary({ diaryEntry: [TUNA_ENTRY] });
    await pressButtons(app.user, /40\sg/);
    await app.user.press(await screen.findByRole('radio', { name: 'Mild' }));
    await app.user.paste(screen.getByLabelText('Symptoms'), 'Red ears');

    await act(async () => {
      await app
        .getSession()
        .database.runTransaction((transaction) => deleteRecord(transaction, 'diaryEntry', TUNA_ENTRY.id));
      app.store.dispatch(baseApi.util.invalidateTags(['diaryEntry']));
    });

    expect(await saveEntry(app)).toMatchObject([{ symptoms: 'Red ears' }]);
  });

  it('restores a deleted entry on undo', async () => {
    const { user } = await renderDiary({ diaryEntry: [TUNA_ENTRY] });
    await pressButtons(user, /40\sg/);
    await pressButtons(user, 'Delete entry');
    await screen.findByText('Nothing in the bowl yet');

    await pressButtons(user, 'Undo');

    expect(await screen.findByRole('button', { name: 'Log Tuna again' })).toBeOnTheScreen();
  });

  it('shows only the entries of the selected pet', async () => {
    const { user } = await renderDiary({ pet: [pet, buildPet({ name: 'Bruno' })], diaryEntry: [TUNA_ENTRY] });
    await screen.findByText('Yesterday');

    await user.press(screen.getByRole('radio', { name: 'Bruno' }));

    expect(await screen.findByText('Nothing in the bowl yet')).toBeOnTheScreen();
  });

  it('offers no edits for a read-only pet', async () => {
    await renderDiary({ diaryEntry: [TUNA_ENTRY] }, { readOnlyPetIds: [petId] });

    expect(await screen.findByText('Tuna')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Tuna|Log a food/ })).toBeNull();
  });
});

describe('diary during a diet', () => {
  const eliminationPlan = [buildPlan({ petId, protein: 'rabbit', carb: 'potato' })];

  it('warns of a food outside the plan before it is saved', async () => {
    const { user } = await renderDiary({ eliminationPlan });

    await startEntry(user, 'Cheese');

    expect(await screen.findByText('Not part of Mila’s diet')).toBeOnTheScreen();
  });

  it('marks only the entries outside the plan', async () => {
    const diaryEntry = ['Cheese', 'Rabbit and potato'].map((foodText) => buildDiaryEntry({ petId, foodText }));
    await renderDiary({ eliminationPlan, diaryEntry });

    expect(await screen.findAllByText('Outside the diet')).toHaveLength(1);
  });

  it('warns of a bad entry', async () => {
    await renderDiary({ eliminationPlan, diaryEntry: [buildDiaryEntry({ petId, tolerance: 'bad' })] });

    expect(await screen.findByText('A bad reaction during the diet')).toBeOnTheScreen();
  });
});

describe('possible triggers', () => {
  const route = { name: 'PossibleTriggers', params: { petId } };

  it('names an allergen from free text, with its counts', async () => {
    const { user } = await renderDiary({ diaryEntry: buildDiaryWithTrigger(petId, 'A bit of cheese') });

    await pressButtons(user, /Possible triggers/);

    expect(await screen.findByRole('heading', { name: 'Dairy' })).toBeOnTheScreen();
    expect(screen.getByText('Before 5 of 5 bad days')).toBeOnTheScreen();
  });

  it('says which ingredients cannot be told apart, and calls none of them the likeliest', async () => {
    await renderDiary({ diaryEntry: buildDiaryWithTrigger(petId, 'Chicken, cheese, carrot') }, { route });

    expect(await screen.findByText('Always eaten on the same days: Dairy, Carrot')).toBeOnTheScreen();
    expect(screen.queryByText('Most likely')).not.toBeOnTheScreen();
  });

  it('marks the likeliest trigger once the other ingredient was tolerated alone', async () => {
    const cheeseEntry = buildDiaryEntry({ petId, date: getPastTimestamp(8), foodText: 'Cheese' });
    await renderDiary({ diaryEntry: [...buildDiaryWithTrigger(petId, 'Chicken, cheese'), cheeseEntry] }, { route });

    expect(await screen.findByText('Most likely')).toBeOnTheScreen();
    expect(screen.queryByText('The diary can’t tell them apart.')).not.toBeOnTheScreen();
  });

  it('adds a trigger as a suspected allergy', async () => {
    const { user, getSession } = await renderDiary({ diaryEntry: buildDiaryWithTrigger(petId, 'Cheese') }, { route });

    await pressButtons(user, 'Add as suspected: Dairy');
    await screen.findByText('In Mila’s allergies');

    const allergies = await selectRecords(getSession().database, 'allergy', 'TRUE');
    expect(allergies).toMatchObject([{ petId, allergenId: 'dairy', status: 'suspected' }]);
  });

  it('says when there is too little data', async () => {
    await renderDiary({ diaryEntry: [TUNA_ENTRY] }, { route });

    expect(await screen.findByText('Too little to go on yet')).toBeOnTheScreen();
  });

  it('says when nothing stands out, and how many foods are unknown', async () => {
    await renderDiary({ diaryEntry: buildDiaryWithTrigger(petId, 'Something from the garden') }, { route });

    expect(await screen.findByText('Nothing stands out')).toBeOnTheScreen();
    expect(screen.getByText(/no ingredient of 5 entries/)).toBeOnTheScreen();
  });
});
