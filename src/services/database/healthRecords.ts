import type { Attachment, Finding, LocalDate, Vaccination, WeightEntry } from '@/domain/records';

import { JSON_LIST, type SqlReader } from './Database';
import { selectRecords } from './records';

export interface PetPage {
  petId: string;
  limit: number;
}

export type WeightPoint = Pick<WeightEntry, 'date' | 'kg'>;

/** About one bucket for every five points of a phone's width. */
const WEIGHT_BUCKET_COUNT = 60;

/** Returns the latest `limit` entries, latest first. */
export function listWeightEntries(reader: SqlReader, { petId, limit }: PetPage): Promise<WeightEntry[]> {
  return selectRecords(reader, 'weightEntry', 'petId = ? ORDER BY date DESC, createdAt DESC LIMIT ?', [petId, limit]);
}

/**
 * Returns the weights from `startDate` on, oldest first. The period is divided into equal buckets, and the last
 * entry at or before each boundary is read through the index, so the cost does not grow with the entry count.
 */
export function sampleWeights(reader: SqlReader, petId: string, startDate: LocalDate | null): Promise<WeightPoint[]> {
  const entries = 'weightEntries WHERE petId = ?1 AND deletedAt IS NULL AND date >= ?2';
  return reader.getAllAsync<WeightPoint>(
    `WITH RECURSIVE
       period (firstDay, lastDay) AS (
         SELECT julianday((SELECT min(date) FROM ${entries})), julianday((SELECT max(date) FROM ${entries}))
       ),
       buckets (bucketIndex) AS (SELECT 0 UNION ALL SELECT bucketIndex + 1 FROM buckets WHERE bucketIndex < ?3),
       boundaries (endDate) AS (SELECT date(firstDay + (lastDay - firstDay) * bucketIndex / ?3) FROM period, buckets)
     SELECT date, kg FROM weightEntries WHERE id IN (
       SELECT (SELECT id FROM ${entries} AND date <= endDate ORDER BY date DESC, createdAt DESC LIMIT 1) FROM boundaries
     ) ORDER BY date`,
    [petId, startDate ?? '', WEIGHT_BUCKET_COUNT],
  );
}

/** Latest first. */
export function listVaccinations(reader: SqlReader, petId: string): Promise<Vaccination[]> {
  return selectRecords(reader, 'vaccination', 'petId = ? ORDER BY givenOn DESC, createdAt DESC', [petId]);
}

/** Returns the latest `limit` findings, latest first. */
export function listFindings(reader: SqlReader, { petId, limit }: PetPage): Promise<Finding[]> {
  return selectRecords(reader, 'finding', 'petId = ? ORDER BY date DESC, createdAt DESC LIMIT ?', [petId, limit]);
}

export function listAttachments(reader: SqlReader, attachmentIds: string[]): Promise<Attachment[]> {
  return selectRecords(reader, 'attachment', `id IN ${JSON_LIST}`, [JSON.stringify(attachmentIds)]);
}
