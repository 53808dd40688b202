import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import followRedirects from 'follow-redirects';
import split2 from 'split2';
import { SERVER_VERSION } from '../../version.js';

const IDLE_TIMEOUT_MS = 60_000;

/** Avoids fetch, which fails a complete download if the server closes the connection before the body is consumed. */
function openDownload(url: URL): Promise<Readable> {
  const client = url.protocol === 'https:' ? followRedirects.https : followRedirects.http;
  const options = { headers: { 'User-Agent': `Bowlwise/${SERVER_VERSION}` }, timeout: IDLE_TIMEOUT_MS };
  return new Promise((resolve, reject) => {
    const request = client.get(url, options, (response) => {
      if (response.statusCode === 200) {
        resolve(response);
      } else {
        response.destroy();
        reject(new Error(`The server returned status ${response.statusCode}`));
      }
    });
    request.on('timeout', () => request.destroy(new Error(`No data for ${IDLE_TIMEOUT_MS} ms`)));
    request.on('error', reject);
  });
}

function parseLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch (cause) {
    throw new Error(`Line ${lineNumber} is not JSON. Expected a complete UTF-8 .jsonl or .jsonl.gz file`, { cause });
  }
}

/** Yields the JSON value of each line of a file or download, which is gzip if its name ends in `.gz`. */
export async function* readExportEntries(source: URL): AsyncGenerator<unknown> {
  try {
    const input = source.protocol === 'file:' ? createReadStream(source) : await openDownload(source);
    const decoders = source.pathname.toLowerCase().endsWith('.gz') ? [createGunzip()] : [];
    // Unlike node:readline, split2 does not split at U+2028, which a JSON string can hold.
    const lines = split2((line: string) => line.trim());
    // pipeline passes an error on to `lines`, so the loop receives it.
    pipeline([input, ...decoders, lines], () => {});
    let lineNumber = 0;
    for await (const line of lines as AsyncIterable<string>) {
      lineNumber += 1;
      if (line) {
        yield parseLine(line, lineNumber);
      }
    }
  } catch (cause) {
    throw new Error(`Cannot read ${source.href}: ${(cause as Error).message}`, { cause });
  }
}
