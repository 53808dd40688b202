import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type StoreReply = { status: number; body?: unknown } | 'timeout';

interface RecordedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Starts a local HTTP server for one test. It sends `replies` in order and then repeats the last one. */
export async function startStoreServer(...replies: StoreReply[]) {
  const requests: RecordedRequest[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const reply = replies[requests.length] ?? replies.at(-1)!;
      requests.push({ method: request.method, url: request.url, headers: request.headers, body });
      if (reply !== 'timeout') {
        response.writeHead(reply.status).end(JSON.stringify(reply.body));
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
