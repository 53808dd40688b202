import { parseLocalDate } from '@/domain/dates';
import type { DiaryEntry, LocalDate, Reminder, Timestamp, WeightEntry } from '@/domain/records';

import type { SqlReader } from './Database';
import { type Diet, listPlans, loadDiet } from './diets';
import { listWeightEntries, sampleWeights, type WeightPoint } from './healthRecords';
import { selectRecords } from './records';

// These limits keep the report readable in an appointment, whatever the number of records.
const MAX_DIET_COUNT = 4;
const MAX_FOOD_COUNT = 20;
const MAX_REACTION_COUNT = 25;
const MAX_WEIGHT_COUNT = 5;

export interface ReportScope {
  petId: string;
  /** Limits the diary and the weight chart. Null includes all of both. */
  startDate: LocalDate | null;
}

export interface FoodTally {
  foodText: string;
  firstDate: Timestamp;
  lastDate: Timestamp;
  goodCount: number;
  mildCount: number;
  badCount: number;
}

interface DiaryCounts {
  foodCount: number;
  reactionCount: number;
}

/** Each `…Count` is the total before a limit was applied. */
export interface ReportRecords extends DiaryCounts {
  diets: Diet[];
  dietCount: number;
  /** The worst tolerated first. */
  foods: FoodTally[];
  /** Mild and bad entries, latest first. */
  reactions: DiaryEntry[];
  weightPoints: WeightPoint[];
  latestWeights: WeightEntry[];
  /** Current and past ones, latest first. */
  medications: Reminder[];
}

export async function loadReportRecords(reader: SqlReader, { petId, startDate }: ReportScope): Promise<ReportRecords> {
  const startTimestamp = startDate ? parseLocalDate(startDate).toISOString() : '';
  const plans = await listPlans(reader, petId);
  // Window functions run before LIMIT, so each row carries the totals of all foods.
  const foods = await reader.getAllAsync<FoodTally & DiaryCounts>(
    `SELECT foodText, min(date) AS firstDate, max(date) AS lastDate,
       sum(tolerance = 'good') AS goodCount, sum(tolerance = 'mild') AS mildCount, sum(tolerance = 'bad') AS badCount,
       count(*) OVER () AS foodCount, sum(sum(tolerance != 'good')) OVER () AS reactionCount
     FROM diaryEntries WHERE deletedAt IS NULL AND petId = ? AND date >= ?
     GROUP BY coalesce(personalFoodId, productBarcode, lower(foodText))
     ORDER BY badCount DESC, mildCount DESC, lastDate DESC LIMIT ?`,
    [petId, startTimestamp, MAX_FOOD_COUNT],
  );

  return {
    diets: await Promise.all(plans.slice(0, MAX_DIET_COUNT).map((plan) => loadDiet(reader, plan))),
    dietCount: plans.length,
    foods,
    foodCount: foods.at(0)?.foodCount ?? 0,
    reactions: await selectRecords(
      reader,
      'diaryEntry',
      "petId = ? AND date >= ? AND tolerance != 'good' ORDER BY date DESC LIMIT ?",
      [petId, startTimestamp, MAX_REACTION_COUNT],
    ),
    reactionCount: foods.at(0)?.reactionCount ?? 0,
    weightPoints: await sampleWeights(reader, petId, startDate),
    latestWeights: await listWeightEntries(reader, { petId, limit: MAX_WEIGHT_COUNT }),
    medications: await selectRecords(reader, 'reminder', "petId = ? AND type = 'medication' ORDER BY at DESC", [petId]),
  };
}
