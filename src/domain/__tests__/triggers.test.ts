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

function addAllergens(meals, allergenIds, dayIndexes) {
  return meals.map((meal) =>
    dayIndexes.includes(meal.dayIndex) ? { ...meal, allergenIds: [...meal.allergenIds, ...allergenIds] } : meal,
  );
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

  it('lists a group in place of its members when reactions follow each of them', () => {
    const meals = addAllergens(
      addAllergens(buildMeals({ treatIds: ['poultry'] }), ['duck'], [3, 20, 41]),
      ['turkey'],
      [12, 31],
    );

    expect(listRankedIds(meals)).toEqual(['poultry']);
  });

  it('lists a second member although its group fits better', () => {
    const meals = addAllergens(buildMeals({ treatIds: ['gluten', 'wheat'] }), ['barley'], [3, 12, 20, 31]);

    expect(listRankedIds(meals)).toEqual(['wheat', 'barley']);
  });

  it('does not name an allergen that is eaten every day', () => {
    const meals = buildMeals({ treatIds: [] }).map((meal) => ({
      ...meal,
      allergenIds: ['beef'],
      tolerance: meal.tolerance === 'bad' ? 'good' : 'bad',
    }));

    expect(listRankedIds(meals)).toEqual([]);
  });

  it('does not count the days of one flare as independent reactions', () => {
    const reactionDayIndexes = [20, 21, 22, 23, 24];
    const meals = addAllergens(buildMeals({ treatIds: [], reactionDayIndexes }), ['carrot'], reactionDayIndexes);

    expect(listRankedIds(meals)).toEqual([]);
  });

  it.each([
    ['beef', ['beef']],
    ['carrot', []],
  ])('weighs the prevalence of %s when only two reactions follow it', (allergenId, expectedIds) => {
    const meals = addAllergens(buildMeals({ treatIds: [], reactionDayIndexes: [3, 20, 41] }), [allergenId], [3, 20]);

    expect(listRankedIds(meals)).toEqual(expectedIds);
  });

  it('reports an inseparable allergen that is too rare to be listed itself', () => {
    const meals = addAllergens(
      buildMeals({ treatIds: [], reactionDayIndexes: [3, 20, 41] }),
      ['beef', 'carrot'],
      [3, 20],
    );

    expect(rankTriggers(meals, 'dog').triggers).toMatchObject([{ allergenId: 'beef', inseparableIds: ['carrot'] }]);
  });

  it('reports no group as inseparable beside its member', () => {
    expect(rankTriggers(buildMeals({ treatIds: ['beef', 'poultry', 'duck'] }), 'dog').triggers).toMatchObject([
      { allergenId: 'beef', inseparableIds: ['duck'] },
      { allergenId: 'duck', inseparableIds: ['beef'] },
    ]);
  });

  it.each([
    ['no meals', []],
    ['two reaction days', buildMeals({ reactionDayIndexes: [3, 12] })],
    ['no good days', buildMeals().filter((meal) => meal.tolerance === 'bad')],
  ])('reports too little data for %s', (_description, meals) => {
    expect(rankTriggers(meals, 'dog')).toMatchObject({ hasEnoughData: false, triggers: [] });
  });
});
