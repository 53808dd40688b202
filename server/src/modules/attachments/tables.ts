import { foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../../database/columns.js';
import { attachmentMimeType, attachments } from '../records/tables.js';
import { users } from '../users/tables.js';

export const attachmentContents = pgTable(
  'attachment_contents',
  {
    petId: uuid().notNull(),
    attachmentId: uuid().notNull(),
    /** The user whose storage limit the content counts against. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Detected from the content. */
    mimeType: attachmentMimeType().notNull(),
    content: bytea().notNull(),
  },
  (table) => [
    primaryKey({ name: 'attachment_contents_pkey', columns: [table.petId, table.attachmentId] }),
    foreignKey({
      name: 'attachment_contents_attachment_fk',
      columns: [table.petId, table.attachmentId],
      foreignColumns: [attachments.petId, attachments.id],
    }).onDelete('cascade'),
    index('attachment_contents_uploader_id_index').on(table.uploaderId),
  ],
);
