import { rankTriggers } from '../triggers';

const TREAT_DAY_INDEXES = [3, 12, 20, 31, 41];

/** 50 days of rabbit, with a treat on each of TREAT_DAY_INDEXES. */
function buildMeals({ treatIds = ['beef'], reactionDayIndexes = TREAT_DAY_INDEXES, tolerance = 'bad' } = {}) {
  return Array.from({ length: 50 }, (_, dayIndex) => ({
    dayIndex,
    allergenIds: TREAT_DAY_INDEXES.includes(dayIndex) ? ['rabbit', ...treatIds] : ['rabbit'],
    tolerance: reactionDayIndexes.includes(dayIndex) ? tolerance : 'good',
  }));
}

function listRankedIds(meals) {
  return rankTriggers(meals, 'dog').triggers.map((trigger) => trigger.allergenId);
}

describe('rankTriggers', () => {
  it('counts the reaction days and good days that follow an allergen', () => {
    expect(rankTriggers(buildMeals(), 'dog')).toMatchObject({
      hasEnoughData: true,
      reactionDayCount: 5,
      goodDayCount: 45,
      triggers: [{ allergenId: 'beef', reactionDayCount: 5, goodDayCount: 0, minDelayDays: 0, maxDelayDays: 0 }],
    });
  });

  it('counts a mild entry as a reaction', () => {
    expect(listRankedIds(buildMeals({ tolerance: 'mild' }))).toEqual(['beef']);
  });

  it('names an allergen despite one unrelated reaction', () => {
    expect(listRankedIds(buildMeals({ reactionDayIndexes: [...TREAT_DAY_INDEXES, 49] }))).toEqual(['beef']);
  });

  it('finds a reaction that comes five days after the meal', () => {
    const reactionDayIndexes = TREAT_DAY_INDEXES.map((dayIndex) => dayIndex + 5);

    expect(listRankedIds(buildMeals({ reactionDayIndexes }))).toEqual(['beef']);
  });

  it('names nothing when the reactions are unrelated to the food', () => {
    expect(listRankedIds(buildMeals({ reactionDayIndexes: [1, 13, 25, 39, 49] }))).toEqual([]);
  });

  it('does not blame a food that was given after the reaction', () => {
    const meals = buildMeals({ treatIds: [] }).flatMap((meal) =>
      meal.tolerance === 'bad' ? [meal, { ...meal, allergenIds: ['rice'], tolerance: 'good' }] : meal,
    );

    expect(listRankedIds(meals)).toEqual([]);
  });

  it('ranks the commoner allergen first when two are always eaten together', () => {
    expect(listRankedIds(buildMeals({ treatIds: ['carrot', 'beef'] }))).toEqual(['beef', 'carrot']);
  });

  it('lists a member in place of its group when both fit alike', () => {
    expect(listRankedIds(buildMeals({ treatIds: ['poultry', 'duck'] }))).toEqual(['duck']);
  });

  it.each([
    ['no meals', []],
    ['two reaction days', buildMeals({ reactionDayIndexes: [3, 12] })],
    ['no good days', buildMeals().filter((meal) => meal.tolerance === 'bad')],
  ])('reports too little data for %s', (_description, meals) => {
    expect(rankTriggers(meals, 'dog')).toMatchObject({ hasEnoughData: false, triggers: [] });
  });
});
