import type { ApiSchemas } from '@/types/ApiSchemas';

import { SAMPLE_PRODUCTS } from './sampleProducts';
import { buildAccount, buildAllergy, buildPet } from '../testing/builders';

export interface FakeServerState {
  accounts: ApiSchemas['Account'][];
  signInCodes: Map<string, { code: string; expiresAt: number; attemptCount: number }>;
  /** The products that everyone sees, by barcode. */
  products: Map<string, ApiSchemas['Product']>;
  /** Pending products by `${userId}/${barcode}`, which only their submitter sees. */
  pendingProducts: Map<string, ApiSchemas['Product']>;
  /** Every accepted write, in order. `since` is an index into it. */
  recordLog: (ApiSchemas['SyncRecord'] & { userId: string })[];
  readOnlyPetIds: string[];
}

const PRO_USER_ID = '00000000-0000-4000-8000-0000000000a2';

function createProRecords(): ApiSchemas['SyncRecord'][] {
  const ownerScope = { userId: PRO_USER_ID };
  const cat = buildPet({ ownerScope, birthDate: '2022-05-14', sex: 'female' });
  const dog = buildPet({ ownerScope, name: 'Bruno', species: 'dog', birthDate: '2019-09-02', sex: 'male' });
  return [
    { type: 'pet', record: cat },
    { type: 'pet', record: dog },
    { type: 'allergy', record: buildAllergy({ petId: cat.id }) },
    { type: 'allergy', record: buildAllergy({ petId: dog.id, allergenId: 'wheat' }) },
  ];
}

export function createFakeServerState(): FakeServerState {
  return {
    accounts: [
      buildAccount({ id: '00000000-0000-4000-8000-0000000000a1', email: 'new@bowlwise.test', introSeen: false }),
      buildAccount({ id: PRO_USER_ID, email: 'pro@bowlwise.test', displayName: 'Anna', isPro: true }),
      buildAccount({ id: '00000000-0000-4000-8000-0000000000a3', email: 'moderator@bowlwise.test', role: 'moderator' }),
    ],
    signInCodes: new Map(),
    products: new Map(Object.values(SAMPLE_PRODUCTS).map((product) => [product.barcode, product])),
    pendingProducts: new Map(),
    recordLog: createProRecords().map((record) => ({ ...record, userId: PRO_USER_ID })),
    readOnlyPetIds: [],
  };
}
