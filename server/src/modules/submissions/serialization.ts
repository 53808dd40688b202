import { getTableColumns, sql } from 'drizzle-orm';
import type { Submission } from './schemas.js';
import { submissionPhotos, submissions, type SubmissionRow } from './tables.js';

/** The selection that `serializeSubmission` takes. */
export const submissionColumns = {
  ...getTableColumns(submissions),
  hasPhoto: sql<boolean>`exists (select from ${submissionPhotos} where ${submissionPhotos.submissionId} = ${submissions.id})`,
};

export function serializeSubmission(row: SubmissionRow & { hasPhoto: boolean }): Submission {
  return {
    id: row.id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    species: row.species,
    ingredientsText: row.ingredientsText,
    status: row.status,
    rejectReason: row.rejectReason,
    hasPhoto: row.hasPhoto,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
