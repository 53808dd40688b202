import type { Challenge, DailyCheck, EliminationPlan, LocalDate, TrialFood } from '@/domain/records';

import type { SqlReader, Transaction } from './Database';
import { deleteRecord, findRecord, type RecordDraft, saveRecord, selectRecords, updateRecord } from './records';

/** A plan with the records that belong to it. Checks and challenges are in chronological order. */
export interface Diet {
  plan: EliminationPlan;
  trialFoods: TrialFood[];
  checks: DailyCheck[];
  challenges: Challenge[];
}

// Two phones can each start a plan offline. This order makes both pick the same one as current after sync.
const PLAN_ORDER = "ORDER BY phase = 'done', createdAt DESC, id";

export async function loadDiet(reader: SqlReader, plan: EliminationPlan): Promise<Diet> {
  const condition = 'petId = ? AND planId = ?';
  const parameters = [plan.petId, plan.id];
  return {
    plan,
    trialFoods: await selectRecords(reader, 'trialFood', `${condition} ORDER BY createdAt, id`, parameters),
    checks: await selectRecords(reader, 'dailyCheck', `${condition} ORDER BY date`, parameters),
    challenges: await selectRecords(reader, 'challenge', `${condition} ORDER BY startDate, createdAt, id`, parameters),
  };
}

export async function findDiet(reader: SqlReader, planId: string): Promise<Diet | null> {
  const plan = await findRecord(reader, 'eliminationPlan', planId);
  return plan && loadDiet(reader, plan);
}

/** Returns the open plans, newest first, and then the completed ones. */
export function listPlans(reader: SqlReader, petId: string): Promise<EliminationPlan[]> {
  return selectRecords(reader, 'eliminationPlan', `petId = ? ${PLAN_ORDER}`, [petId]);
}

/** Returns the uncompleted diets of all pets. A pet's current diet precedes its others. */
export async function listOpenDiets(reader: SqlReader): Promise<Diet[]> {
  const plans = await selectRecords(reader, 'eliminationPlan', `phase != 'done' ${PLAN_ORDER}`);
  return Promise.all(plans.map((plan) => loadDiet(reader, plan)));
}

function listOpenChallenges(reader: SqlReader, planId: string): Promise<Challenge[]> {
  return selectRecords(reader, 'challenge', 'planId = ? AND endDate IS NULL ORDER BY startDate, id', [planId]);
}

/** A challenge that is still open ends without an outcome. */
export async function completePlan(transaction: Transaction, planId: string, completedOn: LocalDate): Promise<void> {
  for (const challenge of await listOpenChallenges(transaction, planId)) {
    await saveRecord(transaction, 'challenge', { ...challenge, endDate: completedOn });
  }
  await updateRecord(transaction, 'eliminationPlan', planId, { phase: 'done', challengeAllergenId: null, completedOn });
}

/** Makes `keptPlan` its pet's only open plan. */
export async function completeOtherPlans(
  transaction: Transaction,
  keptPlan: Pick<EliminationPlan, 'id' | 'petId'>,
  completedOn: LocalDate,
): Promise<void> {
  for (const plan of await listPlans(transaction, keptPlan.petId)) {
    if (plan.id !== keptPlan.id && plan.phase !== 'done') await completePlan(transaction, plan.id, completedOn);
  }
}

export async function deleteDiet(transaction: Transaction, planId: string): Promise<void> {
  const diet = await findDiet(transaction, planId);
  if (!diet) return;
  for (const { id } of diet.trialFoods) await deleteRecord(transaction, 'trialFood', id);
  for (const { id } of diet.checks) await deleteRecord(transaction, 'dailyCheck', id);
  for (const { id } of diet.challenges) await deleteRecord(transaction, 'challenge', id);
  await deleteRecord(transaction, 'eliminationPlan', planId);
}

async function updatePlanPhase(transaction: Transaction, planId: string): Promise<void> {
  const plan = await findRecord(transaction, 'eliminationPlan', planId);
  if (!plan || plan.phase === 'done') return;
  const [openChallenge] = await listOpenChallenges(transaction, planId);
  await saveRecord(transaction, 'eliminationPlan', {
    ...plan,
    phase: openChallenge ? 'challenge' : 'elimination',
    challengeAllergenId: openChallenge?.allergenId ?? null,
  });
}

export async function saveChallenge(transaction: Transaction, challenge: RecordDraft<'challenge'>): Promise<void> {
  await saveRecord(transaction, 'challenge', challenge);
  await updatePlanPhase(transaction, challenge.planId);
}

export async function deleteChallenge(transaction: Transaction, { id, planId }: Challenge): Promise<void> {
  await deleteRecord(transaction, 'challenge', id);
  await updatePlanPhase(transaction, planId);
}
