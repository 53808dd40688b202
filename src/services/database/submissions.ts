import type { ApiSchemas } from '@/types/ApiSchemas';

import type { SqlReader, SqlValue, Transaction } from './Database';
import { clearPendingProduct, setPendingProduct } from './products';
import type { ErrorCode } from '../api/AppError';

export type ProductDetails = Pick<ApiSchemas['Submission'], 'name' | 'brand' | 'species' | 'ingredientsText'>;

/**
 * The statuses of a submission that exists only on this phone.
 * - `queued`: it waits to be sent.
 * - `refused`: the server did not accept it.
 * - `superseded`: it was refused, and another text for its barcode has been approved since.
 */
const UNSENT_STATUSES = ['queued', 'refused', 'superseded'] as const;

export const UNSENT_CONDITION = `status IN (${UNSENT_STATUSES.map((status) => `'${status}'`).join(', ')})`;

export interface Submission extends ProductDetails {
  id: string;
  barcode: string;
  status: (typeof UNSENT_STATUSES)[number] | ApiSchemas['Submission']['status'];
  /** The moderator's words. */
  rejectReason: string | null;
  /** Why the server refused an unsent submission, or the photo of a sent one. */
  refusalCode: ErrorCode | null;
  /** The rejected submission that this one corrects. */
  replacesId: string | null;
  /** The photo in `FileStorage`, until it is uploaded. */
  photoFileName: string | null;
  /** The submission under which the server stores the photo: this one, or `replacesId` until this one is sent. */
  remotePhotoId: string | null;
  createdAt: string;
}

const COLUMNS = [
  'id',
  'barcode',
  'name',
  'brand',
  'species',
  'ingredientsText',
  'status',
  'rejectReason',
  'refusalCode',
  'replacesId',
  'photoFileName',
  'remotePhotoId',
  'createdAt',
] satisfies (keyof Submission)[];

export const SUBMISSION_PAGE_SIZE = 30;

export function isUnsent({ status }: Submission): boolean {
  return UNSENT_STATUSES.some((unsentStatus) => unsentStatus === status);
}

export function selectSubmissions(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Submission[]> {
  return reader.getAllAsync(`SELECT * FROM submissions WHERE ${condition}`, parameters);
}

export function findSubmission(reader: SqlReader, id: string): Promise<Submission | null> {
  return reader.getFirstAsync('SELECT * FROM submissions WHERE id = ?', [id]);
}

/** Returns the newest undecided submission for `barcode`. An unsent one is newer whatever the clocks say. */
function findOpenSubmission(reader: SqlReader, barcode: string): Promise<Submission | null> {
  return reader.getFirstAsync(
    `SELECT * FROM submissions WHERE barcode = ? AND status IN ('queued', 'refused', 'pending')
     ORDER BY status = 'pending', createdAt DESC`,
    [barcode],
  );
}

/** Returns one page, newest first. A rejected submission is hidden while its correction is unsent. */
export function listSubmissions(reader: SqlReader, offset: number): Promise<Submission[]> {
  return selectSubmissions(
    reader,
    `id NOT IN (SELECT replacesId FROM submissions WHERE ${UNSENT_CONDITION} AND replacesId IS NOT NULL)
     ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?`,
    [SUBMISSION_PAGE_SIZE, offset],
  );
}

export async function countSubmissions(reader: SqlReader, condition: string): Promise<number> {
  const sql = `SELECT COUNT(*) AS count FROM submissions WHERE ${condition}`;
  return (await reader.getFirstAsync<{ count: number }>(sql, []))?.count ?? 0;
}

/** Counts the submissions whose text or photo exists only on this phone. */
export function countUnsentSubmissions(reader: SqlReader): Promise<number> {
  // With OR instead of UNION, SQLite scans the whole table.
  return countSubmissions(
    reader,
    `id IN (SELECT id FROM submissions WHERE ${UNSENT_CONDITION}
            UNION ALL SELECT id FROM submissions WHERE photoFileName IS NOT NULL)`,
  );
}

/** Makes the open submission for `barcode`, if there is one, the text that this user's verdicts rest on. */
async function updatePendingProduct(transaction: Transaction, barcode: string): Promise<void> {
  const submission = await findOpenSubmission(transaction, barcode);
  if (!submission) return clearPendingProduct(transaction, barcode);
  await setPendingProduct(
    transaction,
    {
      ...submission,
      otherIngredientsTexts: [],
      countries: [],
      source: 'community',
      sourceUrl: null,
      updatedAt: submission.createdAt,
    },
    { isSent: submission.status === 'pending' },
  );
}

export async function upsertSubmission(transaction: Transaction, submission: Submission): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO submissions (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})`,
    COLUMNS.map((column) => submission[column]),
  );
  await updatePendingProduct(transaction, submission.barcode);
}

/** Does nothing if the submission was deleted meanwhile. */
export async function updateSubmission(
  transaction: Transaction,
  id: string,
  changes: Partial<Submission>,
): Promise<void> {
  const submission = await findSubmission(transaction, id);
  if (submission) await upsertSubmission(transaction, { ...submission, ...changes });
}

/** Returns the deleted submissions, whose photo files the caller deletes after the commit. */
export async function deleteSubmissions(
  transaction: Transaction,
  condition: string,
  parameters: SqlValue[],
): Promise<Submission[]> {
  const submissions = await selectSubmissions(transaction, condition, parameters);
  await transaction.runAsync(`DELETE FROM submissions WHERE ${condition}`, parameters);
  for (const { barcode } of submissions) await updatePendingProduct(transaction, barcode);
  return submissions;
}

const SUPERSEDED_CONDITION = `status = 'refused' AND EXISTS (
  SELECT 1 FROM products
  WHERE products.barcode = submissions.barcode AND source = 'community' AND updatedAt > submissions.createdAt)`;

/** A refused text is never reviewed, so it must not hide a newer approved one. Returns whether any was superseded. */
export async function supersedeRefusedSubmissions(transaction: Transaction): Promise<boolean> {
  const submissions = await selectSubmissions(transaction, SUPERSEDED_CONDITION);
  for (const { id } of submissions) await updateSubmission(transaction, id, { status: 'superseded' });
  return submissions.length > 0;
}
