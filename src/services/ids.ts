import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function createRecordId(): string {
  return randomUUID();
}

/** Returns a version 8 UUID that every phone derives alike, so that they all write the same record. */
export async function deriveRecordId(parentId: string, key: string): Promise<string> {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${parentId}/${key}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
