import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { createInterface, type Interface } from 'node:readline';

import { type AxiosInstance, create } from 'axios';
import { Client } from 'pg';

import type { ApiSchemas } from '@/types/ApiSchemas';

import { startLocalServer } from './localServer';

const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/bowlwise';
const LISTENING_PATTERN = /listening on (\S+)/;

export interface TestUser extends Pick<ApiSchemas['Session'], 'account' | 'token'> {
  http: AxiosInstance;
}

export interface TestServer {
  url: string;
  runSql(sql: string, parameters?: unknown[]): Promise<Record<string, unknown>[]>;
  /** Runs `requestCode` and returns the code that the server's dev mailer then prints for `email`. */
  captureSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
  /** Signs in through the API. The default address creates a new account. */
  signIn(email?: string): Promise<TestUser>;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(CLUSTER_URL), { pathname: databaseName }).href;
}

async function runSql(databaseName: string, sql: string, parameters?: unknown[]): Promise<Record<string, unknown>[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function waitForLine(output: Interface, isExpected: (line: string) => boolean): Promise<string> {
  for await (const [line] of on(output, 'line', { close: ['close'] })) {
    if (isExpected(line)) return line;
  }
  throw new Error('The server exited before it printed the expected line');
}

export function createTestEmail(): string {
  return `sam.${randomUUID().slice(0, 8)}@bowlwise.test`;
}

/** Starts the real server's dev entry on a new database, with a local open-data provider that knows no product. */
export async function startTestServer(): Promise<TestServer> {
  const databaseName = `bowlwise_e2e_${randomUUID().slice(0, 8)}`;
  const provider = await startLocalServer((_request, response) => {
    response.writeHead(404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ status: 'failure', result: { id: 'product_not_found' } }));
  });
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATABASE_POOL_SIZE: '5',
      OPEN_DATA_BASE_URL: provider.url,
      AI_BASE_URL: '',
    },
  });
  const exit = once(child, 'exit');
  const output = createInterface(child.stdout);
  const listeningLine = await waitForLine(output, (line) => LISTENING_PATTERN.test(line));
  const url = LISTENING_PATTERN.exec(listeningLine)?.[1] ?? '';
  const http = create({ baseURL: url, proxy: false });

  async function captureSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
    // All tests sign in from one IP address.
    await runSql(databaseName, 'DELETE FROM rate_limits');
    const prefix = `Sign-in code for ${email}: `;
    const [line] = await Promise.all([waitForLine(output, (text) => text.startsWith(prefix)), requestCode()]);
    return line.slice(prefix.length);
  }

  return {
    url,
    captureSignInCode,
    runSql: (sql, parameters) => runSql(databaseName, sql, parameters),
    async signIn(email = createTestEmail()) {
      const code = await captureSignInCode(email, () => http.post('/auth/code', { email }));
      const { data } = await http.post<ApiSchemas['Session']>('/auth/verify', { email, code });
      return { ...data, http: http.create({ headers: { Authorization: `Bearer ${data.token}` } }) };
    },
    async stop() {
      child.kill();
      await exit;
      provider.stop();
      await runSql('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
