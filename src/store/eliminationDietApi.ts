import { getToday } from '@/domain/dates';
import type { Challenge, EliminationPlan } from '@/domain/records';
import type { Transaction } from '@/services/database/Database';
import {
  completeOtherPlans,
  completePlan,
  deleteChallenge,
  deleteDiet,
  type Diet,
  findDiet,
  listOpenDiets,
  listPlans,
  saveChallenge,
} from '@/services/database/diets';
import { deleteRecord, type RecordDraft, saveRecord, updateRecord } from '@/services/database/records';
import { deriveRecordId } from '@/services/ids';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

export const DIET_TAGS = ['eliminationPlan', 'trialFood', 'dailyCheck', 'challenge'] as const;

interface DietHistoryArgument {
  petId: string;
  /** Defaults to the current plan, or to the latest one if all are completed. */
  planId?: string;
}

interface DietHistory {
  diet: Diet | null;
  otherPlans: EliminationPlan[];
}

type TrialFoodDraft = Omit<RecordDraft<'trialFood'>, 'id'>;

interface StartPlanArgument {
  plan: RecordDraft<'eliminationPlan'>;
  /** An earlier plan's foods, to be copied to `plan`. */
  trialFoods: TrialFoodDraft[];
}

type PlanChanges = Pick<EliminationPlan, 'id'> & Partial<Pick<EliminationPlan, 'lengthDays' | 'phase' | 'completedOn'>>;

async function getDietHistory(
  { petId, planId }: DietHistoryArgument,
  { database }: EndpointContext,
): Promise<DietHistory> {
  const plans = await listPlans(database, petId);
  const selectedId = planId ?? plans.at(0)?.id;
  return {
    diet: selectedId ? await findDiet(database, selectedId) : null,
    otherPlans: plans.filter((plan) => plan.id !== selectedId),
  };
}

async function saveTrialFood(transaction: Transaction, food: TrialFoodDraft): Promise<void> {
  const id = await deriveRecordId(food.planId, `food/${food.productBarcode ?? food.personalFoodId ?? food.name}`);
  await saveRecord(transaction, 'trialFood', { ...food, id });
}

function startPlan({ plan, trialFoods }: StartPlanArgument, { database }: EndpointContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await completeOtherPlans(transaction, plan, getToday());
    await saveRecord(transaction, 'eliminationPlan', plan);
    for (const food of trialFoods) await saveTrialFood(transaction, { ...food, petId: plan.petId, planId: plan.id });
  });
}

async function saveDailyCheck(
  check: Omit<RecordDraft<'dailyCheck'>, 'id'>,
  { database }: EndpointContext,
): Promise<void> {
  const id = await deriveRecordId(check.planId, check.date);
  await database.runTransaction((transaction) => saveRecord(transaction, 'dailyCheck', { ...check, id }));
}

export const {
  useCompleteOtherPlansMutation,
  useCompletePlanMutation,
  useDeleteChallengeMutation,
  useDeleteDailyCheckMutation,
  useDeleteDietMutation,
  useDeleteTrialFoodMutation,
  useGetDietHistoryQuery,
  useListOpenDietsQuery,
  useSaveChallengeMutation,
  useSaveDailyCheckMutation,
  useSaveTrialFoodMutation,
  useStartPlanMutation,
  useUpdatePlanMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOpenDiets: build.query<Diet[], void>({
      queryFn: createQueryFn((_argument, { database }) => listOpenDiets(database)),
      providesTags: DIET_TAGS,
    }),
    getDietHistory: build.query({ queryFn: createQueryFn(getDietHistory), providesTags: DIET_TAGS }),
    startPlan: build.mutation({ queryFn: createQueryFn(startPlan), invalidatesTags: DIET_TAGS }),
    updatePlan: build.mutation({
      queryFn: createQueryFn(({ id, ...changes }: PlanChanges, { database }) =>
        database.runTransaction((transaction) => updateRecord(transaction, 'eliminationPlan', id, changes)),
      ),
      invalidatesTags: ['eliminationPlan'],
    }),
    completePlan: build.mutation({
      queryFn: createQueryFn((planId: string, { database }) =>
        database.runTransaction((transaction) => completePlan(transaction, planId, getToday())),
      ),
      invalidatesTags: DIET_TAGS,
    }),
    completeOtherPlans: build.mutation({
      queryFn: createQueryFn((keptPlan: EliminationPlan, { database }) =>
        database.runTransaction((transaction) => completeOtherPlans(transaction, keptPlan, getToday())),
      ),
      invalidatesTags: DIET_TAGS,
    }),
    deleteDiet: build.mutation({
      queryFn: createQueryFn((planId: string, { database }) =>
        database.runTransaction((transaction) => deleteDiet(transaction, planId)),
      ),
      invalidatesTags: DIET_TAGS,
    }),
    saveDailyCheck: build.mutation({ queryFn: createQueryFn(saveDailyCheck), invalidatesTags: ['dailyCheck'] }),
    deleteDailyCheck: build.mutation({
      queryFn: createQueryFn((checkId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'dailyCheck', checkId)),
      ),
      invalidatesTags: ['dailyCheck'],
    }),
    saveChallenge: build.mutation({
      queryFn: createQueryFn((challenge: RecordDraft<'challenge'>, { database }) =>
        database.runTransaction((transaction) => saveChallenge(transaction, challenge)),
      ),
      invalidatesTags: ['challenge', 'eliminationPlan'],
    }),
    deleteChallenge: build.mutation({
      queryFn: createQueryFn((challenge: Challenge, { database }) =>
        database.runTransaction((transaction) => deleteChallenge(transaction, challenge)),
      ),
      invalidatesTags: ['challenge', 'eliminationPlan'],
    }),
    saveTrialFood: build.mutation({
      queryFn: createQueryFn((food: TrialFoodDraft, { database }) =>
        database.runTransaction((transaction) => saveTrialFood(transaction, food)),
      ),
      invalidatesTags: ['trialFood'],
    }),
    deleteTrialFood: build.mutation({
      queryFn: createQueryFn((trialFoodId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'trialFood', trialFoodId)),
      ),
      invalidatesTags: ['trialFood'],
    }),
  }),
});
