import { addLocalDays, getToday, parseLocalDate } from '@/domain/dates';
import type { Pet } from '@/domain/records';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildReminder, buildWeightEntry } from '@dev/testing/careBuilders';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { buildChallenge, buildChecks, buildPlan, buildTrialFood } from '@dev/testing/dietBuilders';
import type { RecordSet } from '@dev/testing/RecordSet';

const ITCH_SCORES = '3332322.22212..112111011101.100100010000100.00010000100000100000010000001123322111100100000';
const STOOL_SCORES = '2211211010100000010000000100000000000000000000000000000000000000000000000112211000';

/** A cat with a complete profile, on day `dayNumber` of a trial that tests fish from day 58 and beef from day 72. */
export function buildTrialRecords(dayNumber: number, petFields: Partial<Pet> = {}): RecordSet & { pet: Pet[] } {
  const today = getToday();
  const pet = buildPet({
    sex: 'female',
    birthDate: addLocalDays(today, -1600),
    chipNumber: '900 000 000 000 123',
    vetName: 'Riverside Clinic',
    vetPhone: '020 7946 0142',
    notes: 'Hides under the bed when frightened.',
    ...petFields,
  });
  const petId = pet.id;
  const plan = buildPlan({ petId, dayNumber });
  const challenges = [
    { allergenId: 'fish', startOffset: 57, endOffset: 63, outcome: 'tolerated' as const },
    { allergenId: 'beef', startOffset: 71, endOffset: 75, outcome: 'reacted' as const },
  ]
    .filter(({ startOffset }) => startOffset < dayNumber)
    .map(({ allergenId, startOffset, endOffset, outcome }) => {
      const result = endOffset < dayNumber && { outcome, endDate: addLocalDays(plan.startDate, endOffset) };
      return buildChallenge(plan, { allergenId, startDate: addLocalDays(plan.startDate, startOffset), ...result });
    });

  return {
    pet: [pet],
    allergy: [buildAllergy({ petId }), buildAllergy({ petId, allergenId: 'dairy', status: 'suspected' })],
    reminder: [buildReminder({ petId })],
    weightEntry: [4.2, 4.15, 4.3, 4.45].map((kg, index) =>
      buildWeightEntry({ petId, kg, date: addLocalDays(today, -25 * index) }),
    ),
    diaryEntry: [
      buildDiaryEntry({ petId }),
      buildDiaryEntry({
        petId,
        date: parseLocalDate(addLocalDays(plan.startDate, -2)).toISOString(),
        foodText: 'Country Pâté',
        tolerance: 'bad',
        symptoms: 'Scratched her ears all night',
      }),
    ],
    eliminationPlan: [plan],
    trialFood: [buildTrialFood(plan)],
    dailyCheck: buildChecks(plan, ITCH_SCORES.slice(0, Math.max(0, dayNumber - 1)), STOOL_SCORES),
    challenge: challenges,
  };
}
