import { parseLocalDate } from '@/domain/dates';
import { isBadDuringElimination, isOutsideDiet } from '@/features/eliminationDiet';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';

const DIET = {
  plan: { protein: 'rabbit', carb: 'potato', prescribedFood: null, startDate: '2027-01-01', phase: 'elimination' },
  trialFoods: [],
  challenges: [{ allergenId: 'beef', startDate: '2027-03-01', endDate: '2027-03-07', outcome: 'reacted' }],
};

function buildBeefEntry(localDate) {
  const date = parseLocalDate(localDate).toISOString();
  return buildDiaryEntry({ petId: 'pet', date, foodText: 'Beef', tolerance: 'bad' });
}

describe.each([
  ['before the diet', '2026-12-31', false],
  ['on the first day', '2027-01-01', true],
  ['during a beef challenge that has since ended', '2027-03-07', false],
  ['after that challenge', '2027-03-08', true],
])('a bad meal of beef %s', (_description, date, isWarningExpected) => {
  it(`has isBadDuringElimination ${isWarningExpected}`, () => {
    expect(isBadDuringElimination(DIET, buildBeefEntry(date))).toBe(isWarningExpected);
  });

  it(`has isOutsideDiet ${isWarningExpected}`, () => {
    expect(isOutsideDiet(DIET, buildBeefEntry(date))).toBe(isWarningExpected);
  });
});
