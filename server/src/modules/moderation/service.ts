import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import type { AppDependencies } from '../../dependencies.js';
import { HttpError } from '../../http/HttpError.js';
import type { PageQuery } from '../../http/schemas.js';
import { openDataProducts } from '../openData/tables.js';
import { resolveProduct } from '../products/resolution.js';
import { publishCommunityProduct } from '../products/service.js';
import { communityProducts } from '../products/tables.js';
import type { Submission } from '../submissions/schemas.js';
import { serializeSubmission, submissionColumns } from '../submissions/serialization.js';
import { isPending, submissions } from '../submissions/tables.js';
import type { Decision, ModerationQueue } from './schemas.js';

export async function getModerationQueue(database: Database, page: PageQuery): Promise<ModerationQueue> {
  const rows = await database
    .select({ submission: submissionColumns, communityProduct: communityProducts, openDataProduct: openDataProducts })
    .from(submissions)
    .leftJoin(communityProducts, eq(communityProducts.barcode, submissions.barcode))
    .leftJoin(openDataProducts, eq(openDataProducts.barcode, submissions.barcode))
    .where(isPending)
    .orderBy(submissions.createdAt, submissions.id)
    .offset(page.offset)
    .limit(page.limit);
  return {
    items: rows.map((row) => ({
      submission: serializeSubmission(row.submission),
      currentProduct: resolveProduct(row) ?? null,
    })),
    totalCount: await database.$count(submissions, isPending),
  };
}

export async function decideSubmission(
  { database, clock }: AppDependencies,
  moderatorId: string,
  barcode: string,
  decision: Decision,
): Promise<Submission> {
  const { submissionId } = decision;
  const isTarget = and(eq(submissions.id, submissionId), eq(submissions.barcode, barcode));
  const outcome =
    decision.action === 'reject'
      ? { status: 'rejected' as const, rejectReason: decision.reason }
      : { status: 'approved' as const };
  const updatedAt = clock.now();

  return database.transaction(async (transaction) => {
    // Of two concurrent updates, the second waits for the row lock and then no longer matches isPending.
    const [row] = await transaction
      .update(submissions)
      .set({ ...outcome, decidedBy: moderatorId, updatedAt })
      .where(and(isTarget, isPending))
      .returning(submissionColumns);
    if (!row) {
      throw (await transaction.$count(submissions, isTarget)) > 0
        ? new HttpError(409, 'already_decided', `Submission ${submissionId} is no longer pending`)
        : new HttpError(404, 'submission_not_found', `Barcode ${barcode} has no submission ${submissionId}`);
    }
    if (row.status === 'approved') {
      const { name, brand, species, ingredientsText } = decision.action === 'edit' ? decision.product : row;
      await publishCommunityProduct(transaction, { barcode, name, brand, species, ingredientsText, updatedAt });
    }
    return serializeSubmission(row);
  });
}
