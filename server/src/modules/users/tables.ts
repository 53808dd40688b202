import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid, varchar, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { households } from '../households/tables.js';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_PHONE_NUMBER_LENGTH = 40;

export const userRole = pgEnum('user_role', ['user', 'moderator']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    displayName: varchar({ length: MAX_DISPLAY_NAME_LENGTH }).notNull(),
    phoneNumber: varchar({ length: MAX_PHONE_NUMBER_LENGTH }),
    role: userRole().notNull().default('user'),
    householdId: uuid().references((): AnyPgColumn => households.id),
    householdJoinedAt: timestamptz(),
    isPro: boolean().notNull().default(false),
    proExpiresAt: timestamptz(),
    introSeen: boolean().notNull().default(false),
    createdAt: timestamptz().notNull().defaultNow(),
    /** The latest sync timestamp issued under this row's lock. */
    syncedAt: timestamptz()
      .notNull()
      .default(sql`'epoch'`),
  },
  (table) => [index('users_household_id_index').on(table.householdId)],
);

export type User = typeof users.$inferSelect;
