import type { FileStorage } from '@/services/files/FileStorage';

/** Keeps files in the Cache API, which survives a reload. */
export function openBrowserFileStorage(userId: string): FileStorage {
  const cachePromise = caches.open(userId);

  async function findResponse(fileName: string): Promise<Response | undefined> {
    return (await cachePromise).match(`/${fileName}`);
  }

  async function writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await (await cachePromise).put(`/${fileName}`, new Response(bytes));
  }

  async function readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const response = await findResponse(fileName);
    if (!response) throw new Error(`File ${fileName} does not exist`);
    return response.bytes();
  }

  return {
    writeBytes,
    readBytes,
    importFile: async (sourceUri, fileName) => writeBytes(fileName, await (await fetch(sourceUri)).bytes()),
    readBase64: async (fileName) => (await readBytes(fileName)).toBase64(),
    async findUri(fileName) {
      const response = await findResponse(fileName);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async deleteFile(fileName) {
      await (await cachePromise).delete(`/${fileName}`);
    },
    async deleteAllFiles() {
      await caches.delete(userId);
    },
  };
}
