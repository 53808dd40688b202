import type { ApiSchemas } from '@/types/ApiSchemas';

import { FakeProblem, type FakeRequest, type FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

/** `fake.<accountId>.<expiry in epoch milliseconds>`, as FakeBilling creates it. */
const PURCHASE_ID_PATTERN = /^fake\.([\w-]+)\.(\d+)$/;

export function createAccountRoutes({ accounts, recordLog }: FakeServerState): FakeRoute[] {
  function verifyPurchase({ getAccount, body }: FakeRequest): ApiSchemas['Account'] {
    const account = getAccount();
    const [, buyerId, expiry] = PURCHASE_ID_PATTERN.exec((body as ApiSchemas['StorePurchase']).purchaseId) ?? [];
    if (!buyerId) throw new FakeProblem(404, 'purchase_not_found');
    if (buyerId !== account.id) throw new FakeProblem(409, 'purchase_in_use');
    const isPro = Number(expiry) > Date.now();
    return Object.assign(account, { isPro, proExpiresAt: isPro ? new Date(Number(expiry)).toISOString() : null });
  }

  function deleteAccount({ getAccount }: FakeRequest): void {
    const account = getAccount();
    accounts.splice(accounts.indexOf(account), 1);
    // The entries are disowned instead of removed, because `since` is an index into the log.
    for (const entry of recordLog) {
      if (entry.userId === account.id) entry.userId = '';
    }
  }

  return [
    { method: 'post', path: '/subscriptions', handle: verifyPurchase },
    { method: 'delete', path: '/me', handle: deleteAccount },
  ];
}
