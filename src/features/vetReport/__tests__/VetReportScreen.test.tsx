import { screen } from '@testing-library/react-native';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildReminder, buildWeightEntry } from '@dev/testing/careBuilders';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { buildChallenge, buildChecks, buildPlan, buildTrialFood } from '@dev/testing/dietBuilders';
import { renderApp } from '@dev/testing/renderApp';

const pet = buildPet();
const petId = pet.id;

async function renderReport(records = {}, options = {}) {
  const app = await renderApp({
    route: { name: 'VetReport', params: { petId } },
    records: { pet: [pet], ...records },
    ...options,
  });
  await screen.findByText('Foods and reactions');
  return app;
}

async function exportHtml(records = {}, options = {}) {
  const { user, services } = await renderReport(records, options);
  await user.press(screen.getByRole('button', { name: 'Share PDF' }));
  return services.documents.sharePdf.mock.calls[0][0].html;
}

describe('VetReportScreen', () => {
  it.each([
    ['3 months', '1 food · 0 reactions'],
    ['Everything', '2 foods · 1 reaction'],
  ])('counts the diary of the period %j', async (period, expected) => {
    const oldEntry = buildDiaryEntry({ petId, foodText: 'Cheese', tolerance: 'bad', date: '2020-05-01T12:00:00.000Z' });
    const { user } = await renderReport({
      diaryEntry: [oldEntry, buildDiaryEntry({ petId }), buildDiaryEntry({ petId })],
    });

    await user.press(screen.getByRole('radio', { name: period }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('says that each section is empty for a new pet', async () => {
    const html = await exportHtml();

    expect(html.match(/None recorded/g)).toHaveLength(6);
  });

  it('says how many reactions are left out', async () => {
    const html = await exportHtml({
      diaryEntry: Array.from({ length: 30 }, () => buildDiaryEntry({ petId, tolerance: 'mild' })),
    });

    expect(html).toContain('Showing 25 of 30');
  });

  it('starts a new line segment after a missed day', async () => {
    const plan = buildPlan({ petId });

    const html = await exportHtml({ eliminationPlan: [plan], dailyCheck: buildChecks(plan, '33.11') });

    expect(html).toMatch(/d="M\d+ \d+L\d+ \d+M\d+ \d+L\d+ \d+"/);
  });

  it('uses the preferred weight unit', async () => {
    const html = await exportHtml(
      { weightEntry: [buildWeightEntry({ petId })] },
      { preferences: { weightUnit: 'lb' } },
    );

    expect(html).toContain('9.26 lb');
  });

  it('escapes every text that the user typed', async () => {
    const text = '<b>Mila</b> & "Co"';
    const plan = buildPlan({ petId, protein: text });

    const html = await exportHtml({
      pet: [{ ...pet, name: text, breed: text, chipNumber: text }],
      allergy: [buildAllergy({ petId, allergenId: null, freeText: text, note: text })],
      reminder: [buildReminder({ petId, title: text, dose: text })],
      diaryEntry: [buildDiaryEntry({ petId, foodText: text, symptoms: text, tolerance: 'bad' })],
      eliminationPlan: [plan],
      trialFood: [buildTrialFood(plan, { name: text })],
      challenge: [buildChallenge(plan, { allergenId: text })],
      dailyCheck: buildChecks(plan, '1').map((check) => ({ ...check, note: text })),
    });

    expect(html).toContain('&lt;b&gt;Mila&lt;/b&gt; &amp; &quot;Co&quot;');
    expect(html).not.toContain('<b>');
  });
});
