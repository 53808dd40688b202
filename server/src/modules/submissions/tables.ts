import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../../database/columns.js';
import { productSpecies } from '../products/tables.js';
import { users } from '../users/tables.js';

export const submissionStatus = pgEnum('submission_status', ['pending', 'approved', 'rejected']);

/** Holds the text as it was submitted. A moderator's edits go only to the community product. */
export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey(),
    submittedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    barcode: text().notNull(),
    name: text().notNull(),
    brand: text().notNull(),
    species: productSpecies().notNull(),
    ingredientsText: text().notNull(),
    status: submissionStatus().notNull().default('pending'),
    rejectReason: text(),
    decidedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set on a rejected submission once a corrected one has been sent. */
    isReplaced: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex('submissions_pending_barcode_index')
      .on(table.barcode)
      .where(sql`status = 'pending'`),
    index('submissions_submitted_by_index').on(table.submittedBy, table.createdAt),
    index('submissions_decided_by_index').on(table.decidedBy),
    check('submissions_reject_reason_check', sql`(status = 'rejected') = (reject_reason is not null)`),
  ],
);

export type SubmissionRow = typeof submissions.$inferSelect;

/** Uses a literal, because a prepared statement with a parameter could not use the partial index. */
export const isPending = sql`${submissions.status} = 'pending'`;

export const submissionPhotos = pgTable('submission_photos', {
  submissionId: uuid()
    .primaryKey()
    .references(() => submissions.id, { onDelete: 'cascade' }),
  contentType: text().notNull(),
  content: bytea().notNull(),
});
