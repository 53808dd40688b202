import { randomUUID } from 'node:crypto';
import { buildProviderProduct, createBarcode } from '../../dev/inventedProducts.js';
import { saveOpenDataProducts } from '../../src/modules/openData/cache.js';
import { parseProviderProduct } from '../../src/modules/openData/providerProduct.js';
import type { Submission } from '../../src/modules/submissions/schemas.js';
import { createSignedInClient, type SignedInClient } from './clients.js';
import { database } from './database.js';

export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

let barcodeCount = 0;

export function createUniqueBarcode() {
  barcodeCount += 1;
  return createBarcode(barcodeCount);
}

/** Caches an open-data product and returns its barcode. `fields` are in the provider's format. */
export async function storeOpenDataProduct(fields: object = {}) {
  const product = parseProviderProduct(buildProviderProduct(createUniqueBarcode(), fields))!;
  await saveOpenDataProducts(database, [product], new Date());
  return product.barcode;
}

export function buildSubmission(overrides: object = {}) {
  return {
    id: randomUUID(),
    barcode: createUniqueBarcode(),
    name: 'Turkey Terrine',
    brand: 'Fernhill',
    species: 'cat',
    ingredientsText: 'Turkey (70%), carrots, minerals',
    ...overrides,
  };
}

export async function submitProduct(client: SignedInClient, overrides: object = {}): Promise<Submission> {
  return (await client.post('/products').send(buildSubmission(overrides)).expect(201)).body;
}

export function uploadPhoto(client: SignedInClient, submissionId: string, content: Buffer) {
  return client.put(`/submissions/${submissionId}/photo`).type('image/jpeg').send(content);
}

/** Sends the decision as a new moderator. */
export async function decideSubmission({ id, barcode }: Submission, decision: object = { action: 'approve' }) {
  const moderator = await createSignedInClient({ role: 'moderator' });
  return moderator.post(`/moderation/${barcode}`).send({ submissionId: id, ...decision });
}

export function rejectSubmission(submission: Submission, reason = 'The photo is blurred') {
  return decideSubmission(submission, { action: 'reject', reason });
}
