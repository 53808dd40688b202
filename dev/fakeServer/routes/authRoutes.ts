import { deriveRecordId } from '@/services/ids';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { buildAccount } from '../../testing/builders';
import { FakeProblem, type FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

const SIGN_IN_CODE_TTL_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

export function createAuthRoutes({ accounts, signInCodes }: FakeServerState): FakeRoute[] {
  function createCode({ email }: ApiSchemas['CodeRequest']): void {
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    signInCodes.set(email.toLowerCase(), { code, expiresAt: Date.now() + SIGN_IN_CODE_TTL_MS, attemptCount: 0 });
  }

  async function verifyCode(request: ApiSchemas['VerificationRequest']): Promise<ApiSchemas['Session']> {
    const email = request.email.toLowerCase();
    const signInCode = signInCodes.get(email);
    if (!signInCode || signInCode.expiresAt < Date.now()) throw new FakeProblem(400, 'code_expired');
    signInCode.attemptCount += 1;
    if (signInCode.attemptCount > MAX_ATTEMPT_COUNT) throw new FakeProblem(400, 'too_many_attempts');
    if (signInCode.code !== request.code) throw new FakeProblem(400, 'code_incorrect');
    signInCodes.delete(email);

    let account = accounts.find((candidate) => candidate.email === email);
    if (!account) {
      // A derived id finds the phone's database again after a reload has reset the state.
      account = buildAccount({ id: await deriveRecordId('account', email), email, introSeen: false });
      accounts.push(account);
    }
    return { token: account.id, account };
  }

  return [
    { method: 'post', path: '/auth/code', handle: ({ body }) => createCode(body as ApiSchemas['CodeRequest']) },
    {
      method: 'post',
      path: '/auth/verify',
      handle: ({ body }) => verifyCode(body as ApiSchemas['VerificationRequest']),
    },
    { method: 'post', path: '/auth/sign-out', handle: () => undefined },
    { method: 'get', path: '/me', handle: ({ getAccount }) => getAccount() },
    { method: 'patch', path: '/me', handle: ({ getAccount, body }) => Object.assign(getAccount(), body) },
  ];
}
