import { beforeEach, describe, expect, it } from 'vitest';
import type { AppDependencies } from '../../src/dependencies.js';
import { sessions, signInCodes } from '../../src/modules/auth/tables.js';
import { rateLimits } from '../../src/modules/rateLimits/tables.js';
import { createTestApp, createTestClock, createTestConfig } from '../support/app.js';
import { createAnonymousClient, createUser } from '../support/clients.js';
import { database } from '../support/database.js';

const EMAIL = 'sam@bowlwise.test';
const CODE_TTL_MS = 10 * 60_000;

async function createSignInClient(overrides: Partial<AppDependencies> = {}) {
  const sentCodes: string[] = [];
  const sendSignInCode = (_email: string, code: string) => Promise.resolve(void sentCodes.push(code));
  const client = await createAnonymousClient(createTestApp({ mailer: { sendSignInCode }, ...overrides }));
  return {
    client,
    requestCode: async (email = EMAIL) => {
      await client.post('/auth/code').send({ email }).expect(204);
      return sentCodes.at(-1)!;
    },
    verifyCode: (code: string, email = EMAIL) => client.post('/auth/verify').send({ email, code }),
  };
}

function createIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function runConcurrently<Result>(count: number, operation: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

beforeEach(async () => {
  await database.delete(rateLimits);
});

describe('POST /auth/code', () => {
  it('sends six digits', async () => {
    const { requestCode } = await createSignInClient();

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  it('does not store the code in plain text', async () => {
    const { requestCode } = await createSignInClient();

    const code = await requestCode();

    const rows = await database.select().from(signInCodes);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it.each([
    '',
    'sam',
    'sam@',
    'a@bowlwise.test, b@bowlwise.test',
    `${EMAIL}\r\nBcc: x@bowlwise.test`,
    `${'a'.repeat(250)}@b.test`,
  ])('returns 400 for the address %j', async (email) => {
    const { client } = await createSignInClient();

    const response = await client.post('/auth/code').send({ email });

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('email') });
  });

  it('returns 429 with Retry-After for the sixth code to one address, on any instance', async () => {
    const { requestCode } = await createSignInClient();
    const otherInstance = await createSignInClient();
    await runConcurrently(5, () => requestCode());

    const response = await otherInstance.client.post('/auth/code').send({ email: EMAIL.toUpperCase() });

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3500);
  });

  it.each([
    { proxyCount: '0', expectedRefusedCount: 1 },
    { proxyCount: '1', expectedRefusedCount: 0 },
  ])(
    'refuses $expectedRefusedCount of 61 requests with distinct X-Forwarded-For when TRUSTED_PROXY_COUNT is $proxyCount',
    async ({ proxyCount, expectedRefusedCount }) => {
      const { client } = await createSignInClient({ config: createTestConfig({ TRUSTED_PROXY_COUNT: proxyCount }) });

      const responses = await runConcurrently(61, (index) =>
        client
          .post('/auth/code')
          .set('X-Forwarded-For', `192.0.2.${index}`)
          .send({ email: `${index}@bowlwise.test` }),
      );

      expect(responses.filter(({ status }) => status === 429)).toHaveLength(expectedRefusedCount);
    },
  );
});

describe('POST /auth/verify', () => {
  it('creates a free account at the first sign-in', async () => {
    const { requestCode, verifyCode } = await createSignInClient();

    const response = await verifyCode(await requestCode());

    expect(response.body.account).toMatchObject({
      email: EMAIL,
      displayName: 'sam',
      role: 'user',
      isPro: false,
      introSeen: false,
    });
  });

  it('returns a token that authorizes requests', async () => {
    const { client, requestCode, verifyCode } = await createSignInClient();
    const { token } = (await verifyCode(await requestCode())).body;

    const response = await client.get('/me').auth(token, { type: 'bearer' });

    expect(response.body.email).toBe(EMAIL);
  });

  it('does not store the token in plain text', async () => {
    const { requestCode, verifyCode } = await createSignInClient();

    const { token } = (await verifyCode(await requestCode())).body;

    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(token);
  });

  it('finds the existing account whatever the case and spacing of the address', async () => {
    const user = await createUser({ email: 'kim@bowlwise.test', displayName: 'Kim' });
    const { requestCode, verifyCode } = await createSignInClient();

    const response = await verifyCode(await requestCode(' Kim@Bowlwise.test'), 'KIM@bowlwise.test ');

    expect(response.body.account).toMatchObject({ id: user.id, displayName: 'Kim' });
  });

  it('accepts a code pasted with spaces', async () => {
    const { requestCode, verifyCode } = await createSignInClient();
    const code = await requestCode();

    const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('returns code_incorrect for another code', async () => {
    const { requestCode, verifyCode } = await createSignInClient();

    const response = await verifyCode(createIncorrectCode(await requestCode()));

    expect(response.body).toMatchObject({ status: 400, code: 'code_incorrect' });
  });

  it("refuses another address's code", async () => {
    const { requestCode, verifyCode } = await createSignInClient();

    const response = await verifyCode(await requestCode(), 'other@bowlwise.test');

    expect(response.status).toBe(400);
  });

  it.each([
    { outcome: 'accepts', elapsedMs: CODE_TTL_MS - 1, expectedCode: undefined },
    { outcome: 'refuses', elapsedMs: CODE_TTL_MS, expectedCode: 'code_expired' },
  ])('$outcome a code after $elapsedMs ms', async ({ elapsedMs, expectedCode }) => {
    const clock = createTestClock();
    const { requestCode, verifyCode } = await createSignInClient({ clock });
    const code = await requestCode();
    clock.advance(elapsedMs);

    const response = await verifyCode(code);

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    { outcome: 'accepts', failureCount: 4, expectedCode: undefined },
    { outcome: 'refuses', failureCount: 5, expectedCode: 'too_many_attempts' },
  ])('$outcome the correct code after $failureCount failures', async ({ failureCount, expectedCode }) => {
    const { requestCode, verifyCode } = await createSignInClient();
    const code = await requestCode();
    await runConcurrently(failureCount, () => verifyCode(createIncorrectCode(code)));

    const response = await verifyCode(code);

    expect(response.body.code).toBe(expectedCode);
  });

  it('compares only five of many concurrent attempts', async () => {
    const { requestCode, verifyCode } = await createSignInClient();
    const code = await requestCode();

    const responses = await runConcurrently(20, () => verifyCode(createIncorrectCode(code)));

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  it('allows new attempts for a new code', async () => {
    const { requestCode, verifyCode } = await createSignInClient();
    const firstCode = await requestCode();
    await runConcurrently(5, () => verifyCode(createIncorrectCode(firstCode)));

    const response = await verifyCode(await requestCode());

    expect(response.status).toBe(200);
  });

  it('redeems a code once when it arrives twice', async () => {
    const { requestCode, verifyCode } = await createSignInClient();
    const code = await requestCode();

    const responses = await runConcurrently(2, () => verifyCode(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});
