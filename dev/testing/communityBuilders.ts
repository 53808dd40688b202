import type { AxiosInstance } from 'axios';

import { createHttpClient } from '@/services/api/httpClient';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { buildAccount, buildSyncFields } from './builders';
import type { FakeServer } from '../fakeServer';

export const SUBMITTED_BARCODE = '2000000009001';

export function buildSubmissionRequest(
  fields: Partial<ApiSchemas['SubmissionRequest']> = {},
): ApiSchemas['SubmissionRequest'] {
  return {
    id: buildSyncFields().id,
    barcode: SUBMITTED_BARCODE,
    name: 'Harvest Stew',
    brand: 'Clover Lane',
    species: 'cat',
    ingredientsText: 'Chicken (60%), rice, minerals',
    ...fields,
  };
}

/** Registers an account on the fake server, and returns a client that acts as that user on another phone. */
export function createUserClient(server: FakeServer, fields: Partial<ApiSchemas['Account']> = {}): AxiosInstance {
  const account = buildAccount({ id: buildSyncFields().id, ...fields });
  server.state.accounts.push(account);
  return createHttpClient({ baseURL: 'https://api.bowlwise.test', adapter: server.adapter }).create({
    headers: { Authorization: `Bearer ${account.id}` },
  });
}
