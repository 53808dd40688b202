import type { Attachment } from '@/domain/records';

import { buildPage, createTestSession, FUTURE_TIME, type TestSession } from './createTestSession';
import { buildPet, buildSyncFields } from '../../../../dev/testing/builders';
import { addAttachment, getStoredFileName } from '../../database/attachments';
import { findRecord } from '../../database/records';
import { downloadAttachments, uploadAttachments } from '../attachmentTransfers';
import { discardRefusal } from '../discardRefusal';
import { listRefusals, retryRefusal } from '../refusals';
import { loadSyncStatus } from '../syncStatus';

const pet = buildPet();
const photo: Attachment = { ...buildSyncFields(), petId: pet.id, fileName: 'mila.jpg', mimeType: 'image/jpeg' };
const photoPath = `/attachments/${photo.id}/content`;
const photoResponse = { status: 200, data: new Uint8Array([1, 2, 3]).buffer };

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

function addFile(attachment: Attachment) {
  const file = { ...attachment, uri: 'data:image/jpeg;base64,AQID' };
  return session.database.runTransaction((transaction) => addAttachment(transaction, session.files, pet.id, file));
}

function listRequestedPaths() {
  return session.onContent.mock.calls.map(([config]) => config.url);
}

function findPhotoUri() {
  return session.files.findUri(getStoredFileName(photo));
}

it('uploads no content before the server has the record', async () => {
  await addFile(photo);

  await uploadAttachments(session);

  expect(listRequestedPaths()).toEqual([]);
});

describe('an upload', () => {
  beforeEach(async () => {
    await addFile(photo);
    await session.runSync();
  });

  it('counts as unsynced while it is queued', async () => {
    expect(await loadSyncStatus(session.database, null)).toMatchObject({ state: 'waiting', unsyncedCount: 1 });
  });

  it('is sent once', async () => {
    await uploadAttachments(session);
    await uploadAttachments(session);

    expect(listRequestedPaths()).toEqual([photoPath]);
  });

  it('is sent again when the server has lost the content', async () => {
    await uploadAttachments(session);

    await session.runSync({ missingContentIds: [photo.id] });
    await uploadAttachments(session);

    expect(listRequestedPaths()).toEqual([photoPath, photoPath]);
  });

  it('moves behind the other files after a failure', async () => {
    const otherPhoto = await addFile({ ...photo, ...buildSyncFields() });
    await session.runSync();
    session.onContent.mockResolvedValueOnce({ status: 500 });
    await expect(uploadAttachments(session)).rejects.toThrow();

    await uploadAttachments(session);

    expect(listRequestedPaths()).toEqual([photoPath, `/attachments/${otherPhoto.id}/content`, photoPath]);
  });

  it.each([
    [413, 'storage_full'],
    [413, 'payload_too_large'],
    [415, 'unsupported_media_type'],
  ])('is refused for status %i with %s', async (status, code) => {
    session.onContent.mockResolvedValue({ status, data: { code } });

    await uploadAttachments(session);

    expect(await listRefusals(session.database)).toMatchObject([{ code, record: { id: photo.id } }]);
  });

  it('is sent again when its refusal is retried', async () => {
    session.onContent.mockResolvedValueOnce({ status: 413 });
    await uploadAttachments(session);

    await session.database.runTransaction((transaction) =>
      retryRefusal(transaction, { type: 'attachment', record: photo }),
    );
    await uploadAttachments(session);

    expect(listRequestedPaths()).toEqual([photoPath, photoPath]);
  });

  it('is removed from its pet and its finding when its refusal is discarded', async () => {
    const finding = { ...buildSyncFields(), petId: pet.id, title: 'Rash', date: '2026-01-01', note: null };
    await session.saveRecord('pet', { ...pet, photoAttachmentId: photo.id });
    await session.saveRecord('finding', { ...finding, attachmentIds: [photo.id] });
    session.onContent.mockResolvedValueOnce({ status: 415 });
    await uploadAttachments(session);

    await session.database.runTransaction((transaction) =>
      discardRefusal(transaction, session.files, { type: 'attachment', record: photo }),
    );

    expect(await findRecord(session.database, 'pet', pet.id)).toMatchObject({ photoAttachmentId: null });
    expect(await findRecord(session.database, 'finding', finding.id)).toMatchObject({ attachmentIds: [] });
    expect(await findPhotoUri()).toBeNull();
  });
});

describe('a download', () => {
  beforeEach(async () => {
    session.onContent.mockResolvedValue(photoResponse);
    await session.runSync(buildPage({ pet: [pet], attachment: [photo] }));
  });

  it('stores the content', async () => {
    await downloadAttachments(session, jest.fn());

    expect(await session.files.readBase64(getStoredFileName(photo))).toBe('AQID');
  });

  it('is not repeated when the record is pulled again', async () => {
    await downloadAttachments(session, jest.fn());

    await session.runSync(buildPage({ attachment: [photo] }));
    await downloadAttachments(session, jest.fn());

    expect(listRequestedPaths()).toEqual([photoPath]);
  });

  it('is repeated when the record is pulled again while a 404 is in transit', async () => {
    session.onContent.mockImplementationOnce(() =>
      session.runSync(buildPage({ attachment: [photo] })).then(() => ({ status: 404 })),
    );

    await downloadAttachments(session, jest.fn());

    expect(await findPhotoUri()).not.toBeNull();
  });

  it('stores nothing for a pet that is revoked meanwhile', async () => {
    session.onContent.mockImplementationOnce(() =>
      session.runSync({ revokedPetIds: [pet.id] }).then(() => photoResponse),
    );

    await downloadAttachments(session, jest.fn());

    expect(await findPhotoUri()).toBeNull();
  });

  it("is deleted by the attachment's tombstone", async () => {
    await downloadAttachments(session, jest.fn());

    await session.runSync(buildPage({ attachment: [{ ...photo, updatedAt: FUTURE_TIME, deletedAt: FUTURE_TIME }] }));

    expect(await findPhotoUri()).toBeNull();
  });
});
