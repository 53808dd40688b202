export { TrialFoodNotice } from './components/TrialFoodNotice';
export { type TodayCheckIn, useDietStatusLine, useTodayCheckIns } from './hooks/useDietSummaries';
export { type RunningDiet, useRunningDiet } from './hooks/useRunningDiet';
export { getDayNumber, listDietDays } from './utils/dietDays';
export {
  formatChallengedFood,
  formatChallengeOutcome,
  formatCheckLabels,
  formatDateRange,
  formatDietStatus,
  formatPlanFood,
  formatScore,
} from './utils/dietLabels';
export { computeMeanScore, findComparisonChecks, SCORE_NAMES, SCORES } from './utils/dietRules';
export { getTrialFoodStatus, type TrialFoodStatus } from './utils/trialFoods';
