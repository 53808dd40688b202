import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import { onTestFinished } from 'vitest';

export type RequestResponder = (request: Request, response: Response) => unknown;

/** Starts a local HTTP server for the current test, and records its requests. */
export async function startHttpServer(respond: RequestResponder) {
  const requests: Request[] = [];
  const server = express()
    .use(express.json(), express.urlencoded(), (request: Request, response: Response) => {
      requests.push(request);
      respond(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
