export { TrialFoodNotice } from './components/TrialFoodNotice';
export { useDietStatusLine, useTodayCheckIns } from './hooks/useDietSummaries';
export { useRunningDiet } from './hooks/useRunningDiet';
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
export { hasCurrentDietStatus, isBadDuringElimination, isEliminationDate, isOutsideDiet } from './utils/dietWarnings';
export { getTrialFoodStatus } from './utils/trialFoods';
