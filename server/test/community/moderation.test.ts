import { beforeEach, describe, expect, it } from 'vitest';
import { submissions } from '../../src/modules/submissions/tables.js';
import { createSignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { runScript } from '../support/processes.js';
import {
  createUniqueBarcode,
  decideSubmission,
  rejectSubmission,
  storeOpenDataProduct,
  submitProduct,
} from '../support/products.js';

const submitter = await createSignedInClient();
const otherUser = await createSignedInClient({ isPro: true });
const moderator = await createSignedInClient({ role: 'moderator' });

beforeEach(async () => {
  await database.delete(submissions);
});

describe('GET /moderation', () => {
  it('returns 403 without the moderator role', async () => {
    expect((await otherUser.get('/moderation')).body).toMatchObject({ status: 403, code: 'moderator_required' });
  });

  it('lists only pending submissions, oldest first', async () => {
    const olderSubmission = await submitProduct(submitter);
    await decideSubmission(await submitProduct(submitter));
    const newerSubmission = await submitProduct(submitter);

    const response = await moderator.get('/moderation');

    expect(response.body).toEqual({
      items: [
        { submission: olderSubmission, currentProduct: null },
        { submission: newerSubmission, currentProduct: null },
      ],
      totalCount: 2,
    });
  });

  it('includes the current text for a correction', async () => {
    await submitProduct(submitter, { barcode: await storeOpenDataProduct({ ingredients_text: 'Duck' }) });

    const response = await moderator.get('/moderation');

    expect(response.body.items[0].currentProduct).toMatchObject({ ingredientsText: 'Duck', source: 'openData' });
  });
});

describe('POST /moderation/{barcode}', () => {
  it('returns 403 without the moderator role', async () => {
    const { id, barcode } = await submitProduct(submitter);

    const response = await submitter.post(`/moderation/${barcode}`).send({ action: 'approve', submissionId: id });

    expect(response.status).toBe(403);
  });

  it('publishes an approved submission', async () => {
    const submission = await submitProduct(submitter);

    await decideSubmission(submission);

    expect((await otherUser.get(`/products/${submission.barcode}`)).body).toMatchObject({
      ingredientsText: submission.ingredientsText,
      status: 'approved',
      source: 'community',
    });
  });

  it("publishes the moderator's edits", async () => {
    const submission = await submitProduct(submitter);
    const product = { name: 'Turkey Pâté', brand: 'Fernhill Farm', species: 'both', ingredientsText: 'Turkey, egg' };

    await decideSubmission(submission, { action: 'edit', product });

    expect((await submitter.get(`/products/${submission.barcode}`)).body).toMatchObject({
      ...product,
      status: 'approved',
    });
  });

  it('replaces every language of the open data with an approved correction', async () => {
    const barcode = await storeOpenDataProduct({ ingredients_text_de: 'Ente' });

    await decideSubmission(await submitProduct(submitter, { barcode, ingredientsText: 'Chicken' }));

    expect((await otherUser.get(`/products/${barcode}`)).body).toMatchObject({
      ingredientsText: 'Chicken',
      otherIngredientsTexts: [],
    });
  });

  it.each([
    { decision: { action: 'approve' }, expected: 'Corrected' },
    { decision: { action: 'reject', reason: 'Wrong pack' }, expected: 'Original' },
  ])('serves the text $expected after $decision.action of a second submission', async ({ decision, expected }) => {
    const barcode = createUniqueBarcode();
    await decideSubmission(await submitProduct(submitter, { barcode, ingredientsText: 'Original' }));

    await decideSubmission(await submitProduct(submitter, { barcode, ingredientsText: 'Corrected' }), decision);

    expect((await otherUser.get(`/products/${barcode}`)).body.ingredientsText).toBe(expected);
  });

  it("keeps an approved product after its submitter's account is deleted", async () => {
    const client = await createSignedInClient();
    const submission = await submitProduct(client);
    await decideSubmission(submission);

    await client.delete('/me').expect(204);

    expect((await otherUser.get(`/products/${submission.barcode}`)).status).toBe(200);
  });

  it('accepts one of two concurrent decisions', async () => {
    const submission = await submitProduct(submitter);

    const responses = await Promise.all([decideSubmission(submission), rejectSubmission(submission)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('does not apply a decision to a later submission for the barcode', async () => {
    const reviewedSubmission = await submitProduct(submitter);
    await rejectSubmission(reviewedSubmission);
    await submitProduct(submitter, { barcode: reviewedSubmission.barcode });

    const response = await decideSubmission(reviewedSubmission);

    expect(response.body).toMatchObject({ status: 409, code: 'already_decided' });
  });

  it('returns 404 when the submission belongs to another barcode', async () => {
    const submission = await submitProduct(submitter);

    const response = await decideSubmission({ ...submission, barcode: createUniqueBarcode() });

    expect(response.body).toMatchObject({ status: 404, code: 'submission_not_found' });
  });

  it.each([
    { action: 'reject' },
    { action: 'reject', reason: ' ' },
    { action: 'edit', product: {} },
    { action: 'delete' },
  ])('returns 400 for %j', async (decision) => {
    const response = await decideSubmission(await submitProduct(submitter), decision);

    expect(response.status).toBe(400);
  });
});

describe('npm run set:role', () => {
  it.each([
    { oldRole: 'user', newRole: 'moderator', expectedStatus: 200 },
    { oldRole: 'moderator', newRole: 'user', expectedStatus: 403 },
  ] as const)('applies the role $newRole to an open session', async ({ oldRole, newRole, expectedStatus }) => {
    const client = await createSignedInClient({ role: oldRole });

    await runScript('set:role', [client.user.email.toUpperCase(), newRole]);

    expect((await client.get('/moderation')).status).toBe(expectedStatus);
  });

  it('exits with 1 and names an unknown address', async () => {
    const result = await runScript('set:role', ['unknown@bowlwise.test', 'moderator']);

    expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining('unknown@bowlwise.test') });
  });
});
