import { char, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { users } from '../users/tables.js';

export const INVITE_CODE_LENGTH = 6;

export const households = pgTable('households', {
  id: uuid().primaryKey().defaultRandom(),
  creatorId: uuid()
    .notNull()
    .unique('households_creator_id_unique')
    .references(() => users.id),
  inviteCode: char({ length: INVITE_CODE_LENGTH }).notNull().unique('households_invite_code_unique'),
  inviteExpiresAt: timestamptz().notNull(),
  /** The latest sync timestamp issued under this row's lock. */
  syncedAt: timestamptz().notNull(),
});

export type HouseholdRow = typeof households.$inferSelect;
