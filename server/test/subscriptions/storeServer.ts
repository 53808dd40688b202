import { startHttpServer } from '../support/httpServer.js';

export type StoreReply = { status: number; body?: unknown } | 'timeout';

/** Starts a local HTTP server for one test. It sends `replies` in order and then repeats the last one. */
export function startStoreServer(...replies: StoreReply[]) {
  return startHttpServer((_request, response) => {
    const reply = replies.length > 1 ? replies.shift()! : replies[0]!;
    if (reply !== 'timeout') {
      response.status(reply.status).json(reply.body);
    }
  });
}
