import { describe, expect, it } from 'vitest';
import { createSignedInClient } from '../support/clients.js';
import { decideSubmission, JPEG, rejectSubmission, submitProduct, uploadPhoto } from '../support/products.js';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

async function submitWithPhoto(content = JPEG) {
  const client = await createSignedInClient();
  const submission = await submitProduct(client);
  await uploadPhoto(client, submission.id, content).expect(204);
  return { client, submission, photoPath: `/submissions/${submission.id}/photo` };
}

describe('PUT /submissions/{id}/photo', () => {
  it('sets hasPhoto on that submission only', async () => {
    const { client, submission } = await submitWithPhoto();
    const otherSubmission = await submitProduct(client);

    const response = await client.get('/submissions');

    expect(response.body.submissions).toEqual(
      expect.arrayContaining([
        { ...submission, hasPhoto: true },
        { ...otherSubmission, hasPhoto: false },
      ]),
    );
  });

  it('takes the type from the content, not from Content-Type', async () => {
    const { client, photoPath } = await submitWithPhoto(PNG);

    expect((await client.get(photoPath)).type).toBe('image/png');
  });

  it.each([
    { name: 'a photo of 10 MB', content: Buffer.concat([JPEG], MAX_PHOTO_BYTES), expectedStatus: 204 },
    { name: 'a larger photo', content: Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1), expectedStatus: 413 },
    { name: 'HTML', content: Buffer.from('<html><body>Hello</body></html>'), expectedStatus: 415 },
    { name: 'a PDF', content: Buffer.from('%PDF-1.7\n%%EOF'), expectedStatus: 415 },
    { name: 'a truncated PNG header', content: PNG.subarray(0, 10), expectedStatus: 415 },
    { name: 'an empty body', content: Buffer.alloc(0), expectedStatus: 415 },
  ])('returns $expectedStatus for $name', async ({ content, expectedStatus }) => {
    const client = await createSignedInClient();
    const { id } = await submitProduct(client);

    expect((await uploadPhoto(client, id, content)).status).toBe(expectedStatus);
  });

  it.each(['user', 'moderator'] as const)('returns 404 to another %s', async (role) => {
    const { submission } = await submitWithPhoto();

    const response = await uploadPhoto(await createSignedInClient({ role }), submission.id, PNG);

    expect(response.body).toMatchObject({ status: 404, code: 'submission_not_found' });
  });

  it('replaces the photo of a pending submission', async () => {
    const { client, submission, photoPath } = await submitWithPhoto(JPEG);

    await uploadPhoto(client, submission.id, PNG);

    expect((await client.get(photoPath)).body).toEqual(PNG);
  });

  it('keeps the photo of a decided submission', async () => {
    const { client, submission, photoPath } = await submitWithPhoto(JPEG);
    await decideSubmission(submission);

    await uploadPhoto(client, submission.id, PNG).expect(204);

    expect((await client.get(photoPath)).body).toEqual(JPEG);
  });
});

describe('GET /submissions/{id}/photo', () => {
  it('returns the photo to a moderator', async () => {
    const { photoPath } = await submitWithPhoto();
    const moderator = await createSignedInClient({ role: 'moderator' });

    expect((await moderator.get(photoPath)).body).toEqual(JPEG);
  });

  it('returns 404 to another user, also after approval', async () => {
    const { submission, photoPath } = await submitWithPhoto();
    await decideSubmission(submission);
    const otherUser = await createSignedInClient();

    expect((await otherUser.get(photoPath)).body).toMatchObject({ status: 404, code: 'photo_not_found' });
  });

  it('returns the photo of a rejected submission for its correction', async () => {
    const { client, submission } = await submitWithPhoto();
    await rejectSubmission(submission);

    const correction = await submitProduct(client, { replacesId: submission.id });

    expect((await client.get(`/submissions/${correction.id}/photo`)).body).toEqual(JPEG);
  });

  it("does not pass a photo to another user's correction", async () => {
    const { submission } = await submitWithPhoto();
    await rejectSubmission(submission);

    const correction = await submitProduct(await createSignedInClient(), { replacesId: submission.id });

    expect(correction.hasPhoto).toBe(false);
  });
});
