import type { Attachment } from '@/domain/records';
import { getStoredFileName } from '@/services/database/attachments';

const KNOWN_EXTENSION_PATTERN = /\.(pdf|png|jpe?g)$/i;

/** iOS chooses the viewer by the extension, so the extension must match the content. */
export function getSharedFileName({ fileName, mimeType }: Pick<Attachment, 'fileName' | 'mimeType'>): string {
  return getStoredFileName({ id: fileName.replace(KNOWN_EXTENSION_PATTERN, ''), mimeType });
}
