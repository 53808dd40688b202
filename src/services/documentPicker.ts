import { getDocumentAsync } from 'expo-document-picker';

import { MAX_ATTACHMENT_BYTES } from '@/domain/limits';
import type { Attachment } from '@/domain/records';

import type { PickedFile } from './database/attachments';
import { createRecordId } from './ids';

const SIGNATURES: { mimeType: Attachment['mimeType']; bytes: number[] }[] = [
  { mimeType: 'application/pdf', bytes: [0x25, 0x50, 0x44, 0x46] },
  { mimeType: 'image/jpeg', bytes: [0xff, 0xd8, 0xff] },
  { mimeType: 'image/png', bytes: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
];

type DocumentResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'tooLarge' | 'unsupportedType'; fileName: string };

/** Refuses what the server would refuse. As on the server, the type follows from the content, not from the name. */
export async function pickDocument(): Promise<DocumentResult> {
  const { assets } = await getDocumentAsync({ type: SIGNATURES.map(({ mimeType }) => mimeType) });
  if (!assets?.[0]) return { status: 'cancelled' };
  const { uri, name: fileName, size } = assets[0];
  // The reported size avoids reading a huge file, but not every document provider reports one.
  if (size && size > MAX_ATTACHMENT_BYTES) return { status: 'tooLarge', fileName };

  const content = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  if (content.length > MAX_ATTACHMENT_BYTES) return { status: 'tooLarge', fileName };
  const signature = SIGNATURES.find(({ bytes }) => bytes.every((byte, index) => content[index] === byte));
  if (!signature) return { status: 'unsupportedType', fileName };
  return { status: 'picked', file: { id: createRecordId(), uri, fileName, mimeType: signature.mimeType } };
}
