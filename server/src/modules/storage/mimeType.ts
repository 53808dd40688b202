import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../../http/HttpError.js';

/** Returns the MIME type of `content`. Throws 415 `unsupported_media_type` unless it is one of `allowedTypes`. */
export async function detectMimeType<MimeType extends string>(
  content: Buffer,
  allowedTypes: MimeType[],
): Promise<MimeType> {
  const fileType = await fileTypeFromBuffer(content);
  const mimeType = allowedTypes.find((allowedType) => allowedType === fileType?.mime);
  if (!mimeType) {
    const detail = `Content type ${fileType?.mime ?? 'unknown'} is not one of ${allowedTypes.join(', ')}`;
    throw new HttpError(415, 'unsupported_media_type', detail);
  }
  return mimeType;
}
