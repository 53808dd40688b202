import type { Submission } from '../database/submissions';
import type { FileStorage } from '../files/FileStorage';
import type { SessionResources } from '../UserSession';

/** It allows a 2 MB photo at about 50 kbit/s. */
const PHOTO_TIMEOUT_MS = 5 * 60_000;

export async function uploadPhoto(
  { files, http }: SessionResources,
  submissionId: string,
  fileName: string,
): Promise<void> {
  await http.put(`/submissions/${submissionId}/photo`, await files.readBytes(fileName), {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: PHOTO_TIMEOUT_MS,
  });
}

/** Returns a data URI, so that other people's photos do not accumulate on a moderator's phone. */
export async function downloadPhoto({ files, http }: SessionResources, submissionId: string): Promise<string> {
  const { data, headers } = await http.get<ArrayBuffer>(`/submissions/${submissionId}/photo`, {
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
  });
  // Hermes cannot encode bytes as base64, and the file system can.
  const fileName = `download-${submissionId}`;
  try {
    await files.writeBytes(fileName, new Uint8Array(data));
    return `data:${headers['content-type'] ?? 'image/jpeg'};base64,${await files.readBase64(fileName)}`;
  } finally {
    await files.deleteFile(fileName);
  }
}

export async function deletePhotoFiles(files: FileStorage, submissions: Submission[]): Promise<void> {
  const fileNames = submissions.flatMap(({ photoFileName }) => photoFileName ?? []);
  await Promise.all(fileNames.map((fileName) => files.deleteFile(fileName)));
}
