import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';
import { users } from '../users/tables.js';
import { STORE_NAMES } from './storeVerifier.js';

export const storeName = pgEnum('store_name', STORE_NAMES);

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeName().notNull(),
    subscriptionId: text().notNull(),
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The row grants Pro while this is set. It is in the past while the store cannot confirm a renewal. */
    activeUntil: timestamptz(),
    /** A replaced subscription never grants Pro again, whatever the store reports for it. */
    isReplaced: boolean().notNull().default(false),
    /** The start time of the store request that this row reflects. */
    checkedAt: timestamptz().notNull(),
    /** Null if the subscription can no longer become active. */
    nextCheckAt: timestamptz(),
  },
  (table) => [
    primaryKey({ name: 'subscriptions_pkey', columns: [table.store, table.subscriptionId] }),
    index('subscriptions_user_id_index').on(table.userId),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
