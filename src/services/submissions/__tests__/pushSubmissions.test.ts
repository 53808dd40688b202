import { countUnsentSubmissions } from '@/services/database/submissions';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildSubmissionRequest, createUserClient } from '@dev/testing/communityBuilders';

import { createTestQueue } from './createTestQueue';
import { discardSubmission } from '../editSubmissions';
import { downloadPhoto } from '../submissionPhotos';

const PHOTO_URI = 'data:image/jpeg;base64,cGhvdG8=';
const OTHER_BARCODE = SAMPLE_PRODUCTS.salmon.barcode;

afterEach(() => jest.useRealTimers());

describe('an unsent submission', () => {
  it('is the pending product before any request', async () => {
    const { enqueueDraft, findLocalProduct } = await createTestQueue();

    await enqueueDraft({ ingredientsText: 'Duck, peas' });

    expect(await findLocalProduct()).toMatchObject({ status: 'pending', ingredientsText: 'Duck, peas' });
  });

  it('is replaced by its edit, which keeps the photo', async () => {
    const { enqueueDraft, runQueue, listLocalSubmissions, session } = await createTestQueue();
    const previousId = await enqueueDraft({ photoUri: PHOTO_URI });

    const id = await enqueueDraft({ previousId, name: 'Edited' });
    await runQueue();

    expect(await listLocalSubmissions()).toMatchObject([{ id, name: 'Edited' }]);
    expect(await downloadPhoto(session, id)).toBe(PHOTO_URI);
  });

  it('leaves no pending product under a barcode that an edit has changed', async () => {
    const { enqueueDraft, findLocalProduct } = await createTestQueue();
    const previousId = await enqueueDraft();

    await enqueueDraft({ previousId, barcode: OTHER_BARCODE });

    expect(await findLocalProduct()).toBeNull();
  });

  it('is discarded together with its pending product and photo file', async () => {
    const { enqueueDraft, findLocalProduct, session } = await createTestQueue();
    const id = await enqueueDraft({ photoUri: PHOTO_URI });

    await discardSubmission(id, session);

    expect(await findLocalProduct()).toBeNull();
    expect(await session.files.findUri(`submission-${id}.jpg`)).toBeNull();
  });

  it('cannot be discarded once it is sent', async () => {
    const { enqueueDraft, runQueue, session } = await createTestQueue();
    const id = await enqueueDraft();
    await runQueue();

    expect(await discardSubmission(id, session)).toBe(false);
  });
});

describe('pushing', () => {
  it('sends the text and the photo after a relaunch', async () => {
    const firstLaunch = await createTestQueue();
    const id = await firstLaunch.enqueueDraft({ photoUri: PHOTO_URI });
    await firstLaunch.session.close();
    const { runQueue, moderator, session } = await createTestQueue(firstLaunch.services);

    await runQueue();

    expect((await moderator.get('/moderation')).data.items).toMatchObject([{ submission: { id, hasPhoto: true } }]);
    expect(await countUnsentSubmissions(session.database)).toBe(0);
  });

  it.each(['isOffline', 'isFailing'])('retries without a trigger after %s', async (switchName) => {
    const { enqueueDraft, runQueue, listLocalSubmissions, server } = await createTestQueue();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    await enqueueDraft();
    server.setSwitches({ [switchName]: true });
    expect(await runQueue()).not.toBeNull();

    server.setSwitches({ [switchName]: false });
    await jest.runOnlyPendingTimersAsync();

    expect(await listLocalSubmissions()).toMatchObject([{ status: 'pending' }]);
  });

  it('stops retrying when the session closes', async () => {
    const { enqueueDraft, runQueue, server, session } = await createTestQueue();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    await enqueueDraft();
    server.setSwitches({ isOffline: true });
    await runQueue();

    await session.close();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('creates no duplicate when the first response was lost', async () => {
    const { enqueueDraft, runQueue, listLocalSubmissions, session } = await createTestQueue();
    const id = await enqueueDraft();
    await session.http.post('/products', buildSubmissionRequest({ id }));

    await runQueue();

    expect(await listLocalSubmissions()).toMatchObject([{ id, status: 'pending' }]);
  });

  it('keeps the text, the photo and the pending product after a 409', async () => {
    const { enqueueDraft, runQueue, listLocalSubmissions, findLocalProduct, server, session } = await createTestQueue();
    await enqueueDraft({ ingredientsText: 'Duck, peas', photoUri: PHOTO_URI });
    await createUserClient(server).post('/products', buildSubmissionRequest());

    await runQueue();

    const [submission] = await listLocalSubmissions();
    expect(submission).toMatchObject({ status: 'refused', refusalCode: 'already_under_review' });
    expect(await session.files.findUri(submission.photoFileName)).not.toBeNull();
    expect(await findLocalProduct()).toMatchObject({ ingredientsText: 'Duck, peas' });
  });

  it('sends a later submission while an earlier one gets a 500', async () => {
    const { enqueueDraft, runQueue, moderator, server, session } = await createTestQueue();
    const failingId = await enqueueDraft();
    const id = await enqueueDraft({ barcode: OTHER_BARCODE });
    session.http.interceptors.request.use((config) => {
      server.setSwitches({ isFailing: config.data?.id === failingId });
      return config;
    });

    await runQueue();

    server.setSwitches({ isFailing: false });
    expect((await moderator.get('/moderation')).data.items).toMatchObject([{ submission: { id } }]);
  });

  it.each([
    [500, 'internal_error', 1, null],
    [413, 'storage_full', 0, 'storage_full'],
  ])('after a photo upload with status %i %s counts %i unsent', async (status, code, expectedCount, refusalCode) => {
    const { enqueueDraft, runQueue, listLocalSubmissions, server, session } = await createTestQueue();
    server.overrideRoute({
      method: 'put',
      path: '/submissions/{id}/photo',
      handle: () => Promise.reject(new FakeProblem(status, code)),
    });
    await enqueueDraft({ photoUri: PHOTO_URI });

    await runQueue();

    expect(await listLocalSubmissions()).toMatchObject([{ status: 'pending', refusalCode }]);
    expect(await countUnsentSubmissions(session.database)).toBe(expectedCount);
  });
});
