export { TrialFoodNotice } from './components/TrialFoodNotice';
export { type RunningDiet, useRunningDiet } from './hooks/useRunningDiet';
export { formatPlanFood } from './utils/dietLabels';
export { getTrialFoodStatus, type TrialFoodStatus } from './utils/trialFoods';
