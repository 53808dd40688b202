import { Buffer } from 'node:buffer';

import type { FileStorage } from '@/services/files/FileStorage';

/** `importFile` decodes a base64 data URI, and stores any other URI's text as the content. */
export function createMemoryFileStorage(): FileStorage {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();

  async function readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = contents.get(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  }

  return {
    async importFile(sourceUri, fileName) {
      const [, base64] = sourceUri.split(';base64,');
      contents.set(fileName, new Uint8Array(base64 ? Buffer.from(base64, 'base64') : Buffer.from(sourceUri)));
    },
    async writeBytes(fileName, bytes) {
      contents.set(fileName, bytes);
    },
    readBytes,
    readBase64: async (fileName) => Buffer.from(await readBytes(fileName)).toString('base64'),
    findUri: async (fileName) => (contents.has(fileName) ? `memory://${fileName}` : null),
    async deleteFile(fileName) {
      contents.delete(fileName);
    },
    async deleteAllFiles() {
      contents.clear();
    },
  };
}
