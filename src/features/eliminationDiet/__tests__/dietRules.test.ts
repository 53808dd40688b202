import { addLocalDays, getToday } from '@/domain/dates';
import { buildChallenge, buildChecks, buildDiet, buildPlan } from '@dev/testing/dietBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

import { getDayNumber, listDietDays } from '../utils/dietDays';
import { formatDietStatus } from '../utils/dietLabels';
import { computeDietOutcome, getDietStage, isChallengeOffered, listWaitReasons } from '../utils/dietRules';

const CURRENT_TIME = '2027-01-09T12:00';

// The records below are dated when the module loads.
setCurrentTime(CURRENT_TIME);
beforeEach(() => setCurrentTime(CURRENT_TIME));

const today = getToday();

function buildScoredDiet({
  itch = '',
  stool = '',
  dayNumber = itch.length,
}: {
  itch?: string;
  stool?: string;
  dayNumber?: number;
}) {
  const plan = buildPlan({ petId: 'pet', dayNumber });
  return buildDiet({ plan, checks: buildChecks(plan, itch, stool) });
}

describe('isChallengeOffered', () => {
  it.each([
    ['13 checks', '0'.repeat(13), false],
    ['a mean of exactly 1', '20'.repeat(7), true],
    ['a mean just above 1', `2${'1'.repeat(13)}`, false],
    ['high scores before the last 14 checks', `333${'1'.repeat(14)}`, true],
    ['14 checks with missed days between them', '1.'.repeat(14), true],
  ])('decides for %s', (_description, itch, expected) => {
    expect(isChallengeOffered(buildScoredDiet({ itch }).checks)).toBe(expected);
  });
});

describe('listWaitReasons', () => {
  it.each([
    [[], { itch: '0'.repeat(57) }],
    [['lengthNotOver'], { itch: '0'.repeat(56) }],
    [['poorStool'], { itch: '0'.repeat(57), stool: '2'.repeat(57) }],
    [['worsening'], { itch: `${'0'.repeat(55)}12` }],
    [['noRecentCheck'], { itch: '0'.repeat(50), dayNumber: 57 }],
  ])('returns %j', (expected, options) => {
    expect(listWaitReasons(buildScoredDiet(options), today)).toEqual(expected);
  });

  it.each([
    ['reacted', 13, ['washout']],
    ['reacted', 14, []],
    ['tolerated', 6, ['washout']],
    ['tolerated', 7, []],
  ] as const)('checks the washout after a challenge %s %i days ago', (outcome, ageDays, expected) => {
    const diet = buildScoredDiet({ itch: '0'.repeat(80) });
    diet.challenges.push(buildChallenge(diet.plan, { outcome, endDate: addLocalDays(today, -ageDays) }));

    expect(listWaitReasons(diet, today)).toEqual(expected);
  });
});

describe('computeDietOutcome', () => {
  it.each([
    ['improved', { itch: '33333331111111' }],
    ['improved', { itch: '00000000', stool: '22220000' }],
    ['notImproved', { itch: '33333332222222' }],
    ['notImproved', { itch: '11111111111111' }],
    ['notImproved', { itch: '33330000', stool: '00003333' }],
    ['unknown', { itch: '33000' }],
  ])('returns %s for %j', (expected, options) => {
    expect(computeDietOutcome(buildScoredDiet(options))).toBe(expected);
  });

  it('ignores a flare during a challenge', () => {
    const diet = buildScoredDiet({ itch: '333300003333' });
    diet.challenges.push(buildChallenge(diet.plan, { startDate: addLocalDays(today, -3) }));

    expect(computeDietOutcome(diet)).toBe('improved');
  });
});

describe('diet days', () => {
  it.each([
    [-2, 'upcoming', 'Starts in 3 days'],
    [0, 'upcoming', 'Starts tomorrow'],
    [1, 'transition', 'Day 1 of 56'],
    [8, 'early', 'Day 8 of 56'],
    [23, 'middle', 'Day 23 of 56'],
    [49, 'late', 'Day 49 of 56'],
    [56, 'finalWeek', 'Day 56 of 56'],
    [57, 'lengthOver', 'Day 57 of the diet'],
  ])('describes day %i', (dayNumber, expectedStage, expectedStatus) => {
    const diet = buildScoredDiet({ dayNumber });

    expect([getDietStage(diet, today), formatDietStatus(diet, today)]).toEqual([expectedStage, expectedStatus]);
  });

  it('counts a leap day', () => {
    expect(getDayNumber({ startDate: '2028-02-28' }, '2028-03-01')).toBe(3);
  });

  it('lists a missed day without a check', () => {
    const days = listDietDays(buildScoredDiet({ itch: '3.1.' }), today);

    expect(days.map(({ check }) => check?.itch)).toEqual([3, undefined, 1, undefined]);
  });

  it('keeps a check that another phone saved after the completion', () => {
    const diet = buildScoredDiet({ itch: '321' });
    diet.plan.completedOn = diet.plan.startDate;

    expect(listDietDays(diet, today)).toHaveLength(3);
  });
});
