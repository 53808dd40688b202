import { describe, expect, it } from 'vitest';
import { createTestApp, createTestClock } from '../support/app.js';
import { createSignedInClient } from '../support/clients.js';
import { buildSubmission, rejectSubmission, storeOpenDataProduct, submitProduct } from '../support/products.js';

describe('POST /products', () => {
  it('stores a pending submission under the normalized barcode', async () => {
    const client = await createSignedInClient();
    const submission = buildSubmission({ barcode: '0 36000 29145 2' });

    const response = await client.post('/products').send(submission).expect(201);

    expect(response.body).toMatchObject({
      ...submission,
      barcode: '0036000291452',
      status: 'pending',
      hasPhoto: false,
    });
  });

  it('returns 409 for any spelling of a barcode that is under review', async () => {
    await submitProduct(await createSignedInClient(), { barcode: '04252614' });
    const client = await createSignedInClient();

    const response = await client.post('/products').send(buildSubmission({ barcode: '042100005264' }));

    expect(response.body).toMatchObject({ status: 409, code: 'already_under_review' });
  });

  it('accepts one of several concurrent submissions for a barcode', async () => {
    const { barcode } = buildSubmission();
    const clients = await Promise.all([createSignedInClient(), createSignedInClient(), createSignedInClient()]);

    const responses = await Promise.all(
      clients.map((client) => client.post('/products').send(buildSubmission({ barcode }))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('stores concurrent retries once', async () => {
    const client = await createSignedInClient();
    const request = buildSubmission();

    await Promise.all([submitProduct(client, request), submitProduct(client, request), submitProduct(client, request)]);

    expect((await client.get('/submissions')).body.totalCount).toBe(1);
  });

  it('returns the decision for a retry that arrives after it', async () => {
    const client = await createSignedInClient();
    const request = buildSubmission();
    await rejectSubmission(await submitProduct(client, request));

    expect((await submitProduct(client, request)).status).toBe('rejected');
  });

  it('returns 409 for a known id with different content', async () => {
    const client = await createSignedInClient();
    const submission = await submitProduct(client);

    const response = await client.post('/products').send({ ...submission, ingredientsText: 'Chicken' });

    expect(response.body).toMatchObject({ status: 409, code: 'submission_id_conflict' });
  });

  it("returns 409 for another user's id", async () => {
    const submission = await submitProduct(await createSignedInClient());
    const client = await createSignedInClient();

    const response = await client.post('/products').send(submission);

    expect(response.body).toMatchObject({ status: 409, code: 'submission_id_conflict' });
  });

  it.each([
    ['U+0000', 'Ter\0rine'],
    ['an unpaired surrogate', 'Terrine \ud83d'],
  ])('removes %s from the text', async (_character, name) => {
    const submission = await submitProduct(await createSignedInClient(), { name });

    expect(submission.name).toBe('Terrine');
  });

  it('ignores a status in the request', async () => {
    const submission = await submitProduct(await createSignedInClient(), { status: 'approved' });

    expect(submission.status).toBe('pending');
  });

  it.each([
    { field: 'id', value: '1' },
    { field: 'barcode', value: '042100005265' },
    { field: 'name', value: ' ' },
    { field: 'species', value: 'bird' },
    { field: 'ingredientsText', value: '' },
    { field: 'ingredientsText', value: 'a'.repeat(20_001) },
  ])('returns 400 naming an invalid $field', async ({ field, value }) => {
    const client = await createSignedInClient();

    const response = await client.post('/products').send(buildSubmission({ [field]: value }));

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringMatching(new RegExp(field, 'i')) });
  });

  it('returns 429 for the 101st submission of a day, but not for a retry', async () => {
    const client = await createSignedInClient();
    const submissions = await Promise.all(Array.from({ length: 100 }, () => submitProduct(client)));

    const newResponse = await client.post('/products').send(buildSubmission());
    const retryResponse = await client.post('/products').send(submissions[0]);

    expect([newResponse.status, retryResponse.status]).toEqual([429, 201]);
  });
});

describe('a pending submission', () => {
  it('is visible to its submitter', async () => {
    const client = await createSignedInClient();
    const { barcode, ingredientsText } = await submitProduct(client);

    const response = await client.get(`/products/${barcode}`);

    expect(response.body).toMatchObject({ ingredientsText, status: 'pending', source: 'community', sourceUrl: null });
  });

  it.each(['user', 'moderator'] as const)('is not found by the scan of another %s', async (role) => {
    const { barcode } = await submitProduct(await createSignedInClient());
    const client = await createSignedInClient({ role });

    expect((await client.get(`/products/${barcode}`)).status).toBe(404);
  });

  it('corrects a known product for its submitter only', async () => {
    const barcode = await storeOpenDataProduct({ ingredients_text: 'Duck' });
    const [submitter, otherUser] = await Promise.all([createSignedInClient(), createSignedInClient()]);

    await submitProduct(submitter, { barcode, ingredientsText: 'Chicken' });

    expect((await submitter.get(`/products/${barcode}`)).body.ingredientsText).toBe('Chicken');
    expect((await otherUser.get(`/products/${barcode}`)).body.ingredientsText).toBe('Duck');
  });
});

describe('a rejected submission', () => {
  it('is listed with its reason', async () => {
    const client = await createSignedInClient();

    await rejectSubmission(await submitProduct(client), 'The list is cut off');

    expect((await client.get('/submissions')).body.submissions).toMatchObject([
      { status: 'rejected', rejectReason: 'The list is cut off' },
    ]);
  });

  it("is no longer found by its submitter's scan", async () => {
    const client = await createSignedInClient();
    const submission = await submitProduct(client);

    await rejectSubmission(submission);

    expect((await client.get(`/products/${submission.barcode}`)).status).toBe(404);
  });

  it('is replaced in the list by its correction', async () => {
    const client = await createSignedInClient();
    const rejected = await submitProduct(client);
    await rejectSubmission(rejected);

    const correction = await submitProduct(client, { barcode: rejected.barcode, replacesId: rejected.id });

    expect((await client.get('/submissions')).body).toEqual({ submissions: [correction], totalCount: 1 });
  });

  it('cannot be replaced by another user', async () => {
    const client = await createSignedInClient();
    const rejected = await submitProduct(client);
    await rejectSubmission(rejected);

    await submitProduct(await createSignedInClient(), { barcode: rejected.barcode, replacesId: rejected.id });

    expect((await client.get('/submissions')).body.totalCount).toBe(1);
  });
});

describe('GET /submissions', () => {
  it("omits other users' submissions", async () => {
    await submitProduct(await createSignedInClient());
    const client = await createSignedInClient();

    expect((await client.get('/submissions')).body).toEqual({ submissions: [], totalCount: 0 });
  });

  it('pages from the newest', async () => {
    const clock = createTestClock();
    const client = await createSignedInClient({ app: createTestApp({ clock }) });
    const olderSubmission = await submitProduct(client);
    clock.advance(1000);
    await submitProduct(client);

    const response = await client.get('/submissions').query({ offset: 1, limit: 1 });

    expect(response.body).toEqual({ submissions: [olderSubmission], totalCount: 2 });
  });
});
