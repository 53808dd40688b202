import { and, desc, eq } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../database/client.js';
import type { AppDependencies } from '../../dependencies.js';
import { DAY_MS } from '../../durations.js';
import { HttpError } from '../../http/HttpError.js';
import type { PageQuery } from '../../http/schemas.js';
import { parseBarcode } from '../products/barcode.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.js';
import type { Submission, SubmissionPage, SubmissionRequest } from './schemas.js';
import { serializeSubmission, submissionColumns } from './serialization.js';
import { submissionPhotos, submissions, type SubmissionRow } from './tables.js';

const SUBMISSION_RATE_LIMIT: RateLimit = { name: 'submissions', maxCount: 100, windowMs: DAY_MS };
const SUBMITTED_FIELDS = ['submittedBy', 'barcode', 'name', 'brand', 'species', 'ingredientsText'] as const;

type NewSubmission = Pick<SubmissionRow, 'id' | (typeof SUBMITTED_FIELDS)[number]>;

/** Returns the stored copy of `submission`, and throws if its id belongs to a different submission. */
async function findStoredCopy(database: Queryable, submission: NewSubmission): Promise<Submission | undefined> {
  const [row] = await database.select(submissionColumns).from(submissions).where(eq(submissions.id, submission.id));
  if (row && SUBMITTED_FIELDS.some((field) => row[field] !== submission[field])) {
    throw new HttpError(409, 'submission_id_conflict', `Submission ${submission.id} exists with different content`);
  }
  return row && serializeSubmission(row);
}

async function replaceRejectedSubmission(
  transaction: Transaction,
  rejectedId: string,
  replacement: NewSubmission,
): Promise<void> {
  const { rowCount } = await transaction
    .update(submissions)
    .set({ isReplaced: true })
    .where(
      and(
        eq(submissions.id, rejectedId),
        eq(submissions.submittedBy, replacement.submittedBy),
        eq(submissions.status, 'rejected'),
      ),
    );
  if (rowCount === 1) {
    await transaction
      .update(submissionPhotos)
      .set({ submissionId: replacement.id })
      .where(eq(submissionPhotos.submissionId, rejectedId));
  }
}

export async function submitProduct(
  { database, clock }: AppDependencies,
  userId: string,
  { replacesId, ...request }: SubmissionRequest,
): Promise<Submission> {
  const submission: NewSubmission = { ...request, barcode: parseBarcode(request.barcode), submittedBy: userId };
  const previousCopy = await findStoredCopy(database, submission);
  if (previousCopy) {
    return previousCopy;
  }
  await consumeRateLimit(database, SUBMISSION_RATE_LIMIT, userId);

  return database.transaction(async (transaction) => {
    const now = clock.now();
    // A conflict is either a concurrent retry with the same id or another pending submission for the barcode.
    const { rowCount } = await transaction
      .insert(submissions)
      .values({ ...submission, createdAt: now, updatedAt: now })
      .onConflictDoNothing();
    if (rowCount === 1 && replacesId) {
      await replaceRejectedSubmission(transaction, replacesId, submission);
    }
    const storedCopy = await findStoredCopy(transaction, submission);
    if (!storedCopy) {
      throw new HttpError(409, 'already_under_review', `Barcode ${submission.barcode} is already under review`);
    }
    return storedCopy;
  });
}

export async function listSubmissions(database: Database, userId: string, page: PageQuery): Promise<SubmissionPage> {
  const isListed = and(eq(submissions.submittedBy, userId), eq(submissions.isReplaced, false));
  const rows = await database
    .select(submissionColumns)
    .from(submissions)
    .where(isListed)
    .orderBy(desc(submissions.createdAt), submissions.id)
    .offset(page.offset)
    .limit(page.limit);
  return { submissions: rows.map(serializeSubmission), totalCount: await database.$count(submissions, isListed) };
}
