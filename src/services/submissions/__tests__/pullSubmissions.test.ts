import { upsertProducts } from '@/services/database/products';
import { countSubmissions, findSubmission } from '@/services/database/submissions';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildProduct } from '@dev/testing/builders';
import { buildSubmissionRequest, createUserClient, SUBMITTED_BARCODE } from '@dev/testing/communityBuilders';

import { createTestQueue } from './createTestQueue';

const REJECTION = { action: 'reject', reason: 'Blurred photo' };

async function createQueueWithPendingSubmission(fields = {}) {
  const queue = await createTestQueue();
  const id = await queue.enqueueDraft(fields);
  await queue.runQueue();
  return { ...queue, id };
}

function cacheProduct(session, fields) {
  const product = buildProduct({ barcode: SUBMITTED_BARCODE, ...fields });
  return session.database.runTransaction((transaction) => upsertProducts(transaction, [product]));
}

async function createApprovedSubmissions({ session, sendDecision }, count) {
  for (let index = 0; index < count; index += 1) {
    const request = buildSubmissionRequest({ barcode: SAMPLE_PRODUCTS.salmon.barcode });
    await session.http.post('/products', request);
    await sendDecision(request.id, { action: 'approve' });
  }
}

describe('a decision', () => {
  it('replaces the pending product with the text that the moderator published', async () => {
    const { id, sendDecision, runQueue, findLocalProduct } = await createQueueWithPendingSubmission();
    const product = { name: 'Stew', brand: '', species: 'cat', ingredientsText: 'Chicken, rice, wheat' };
    await sendDecision(id, { action: 'edit', product });

    await runQueue();

    expect(await findLocalProduct()).toMatchObject({ ...product, status: 'approved' });
  });

  it('keeps the pending product while the published text cannot be fetched', async () => {
    const { id, sendDecision, runQueue, findLocalProduct, server } = await createQueueWithPendingSubmission();
    await sendDecision(id, { action: 'approve' });
    server.overrideRoute({
      method: 'get',
      path: '/products/{barcode}',
      handle: () => Promise.reject(new FakeProblem(500, 'internal_error')),
    });

    await runQueue();

    expect(await findLocalProduct()).toMatchObject({ status: 'pending' });
  });

  it('restores the approved text after a rejection', async () => {
    const { id, sendDecision, runQueue, findLocalProduct, session } = await createQueueWithPendingSubmission();
    await cacheProduct(session, { ingredientsText: 'Rabbit, potato' });
    await sendDecision(id, REJECTION);

    await runQueue();

    expect(await findLocalProduct()).toMatchObject({ status: 'approved', ingredientsText: 'Rabbit, potato' });
  });

  it('arrives while the rate limit holds back another submission', async () => {
    const { id, sendDecision, enqueueDraft, runQueue, server, session } = await createQueueWithPendingSubmission();
    await sendDecision(id, REJECTION);
    await enqueueDraft({ barcode: SAMPLE_PRODUCTS.salmon.barcode });
    server.overrideRoute({
      method: 'post',
      path: '/products',
      handle: () => Promise.reject(new FakeProblem(429, 'rate_limited')),
    });

    await runQueue();

    expect(await findSubmission(session.database, id)).toMatchObject({ rejectReason: REJECTION.reason });
  });
});

describe('a rejected submission', () => {
  it('passes its photo to its correction and leaves the list', async () => {
    const { id, sendDecision, enqueueDraft, runQueue, listLocalSubmissions } = await createQueueWithPendingSubmission({
      photoUri: 'file:///photo.jpg',
    });
    await sendDecision(id, REJECTION);
    await runQueue();

    const correctionId = await enqueueDraft({ previousId: id });
    await runQueue();

    expect(await listLocalSubmissions()).toMatchObject([{ status: 'pending', remotePhotoId: correctionId }]);
  });

  it('leaves the list when another phone corrects it', async () => {
    const { id, sendDecision, runQueue, listLocalSubmissions, session } = await createQueueWithPendingSubmission();
    await sendDecision(id, REJECTION);
    await runQueue();
    await session.http.post('/products', buildSubmissionRequest({ name: 'Corrected', replacesId: id }));

    await runQueue();

    expect(await listLocalSubmissions()).toMatchObject([{ name: 'Corrected' }]);
  });
});

describe('a refused submission', () => {
  it.each([
    ['2999-01-01T00:00:00.000Z', 'approved'],
    ['2020-01-01T00:00:00.000Z', 'pending'],
  ])('with a community text of %s leaves the %s product in force', async (updatedAt, expectedStatus) => {
    const { enqueueDraft, runQueue, findLocalProduct, server, session } = await createTestQueue();
    await createUserClient(server).post('/products', buildSubmissionRequest());
    await enqueueDraft();
    await runQueue();
    await cacheProduct(session, { source: 'community', updatedAt });

    await runQueue();

    expect(await findLocalProduct()).toMatchObject({ status: expectedStatus });
  });
});

describe('paging', () => {
  it('brings every submission to a new phone', async () => {
    const queue = await createTestQueue();
    await createApprovedSubmissions(queue, 60);

    await queue.runQueue();

    expect(await countSubmissions(queue.session.database, 'TRUE')).toBe(60);
  });

  it('takes one request when nothing has changed', async () => {
    const queue = await createTestQueue();
    await createApprovedSubmissions(queue, 60);
    await queue.runQueue();
    const getSpy = jest.spyOn(queue.session.http, 'get');

    await queue.runQueue();

    expect(getSpy).toHaveBeenCalledTimes(1);
  });

  it('finds the decision on a submission beyond the first page', async () => {
    const queue = await createQueueWithPendingSubmission();
    await createApprovedSubmissions(queue, 60);
    await queue.runQueue();
    await queue.sendDecision(queue.id, REJECTION);

    await queue.runQueue();

    expect(await findSubmission(queue.session.database, queue.id)).toMatchObject({ status: 'rejected' });
  });
});
