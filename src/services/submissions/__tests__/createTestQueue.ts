import { findProduct } from '@/services/database/products';
import { listSubmissions } from '@/services/database/submissions';
import { openUserSession, type UserSession } from '@/services/UserSession';
import { buildAccount } from '@dev/testing/builders';
import { buildSubmissionRequest, createUserClient, SUBMITTED_BARCODE } from '@dev/testing/communityBuilders';
import { createTestServices } from '@dev/testing/createTestServices';

import { enqueueSubmission, type SubmissionDraft } from '../editSubmissions';
import { createSubmissionQueue } from '../SubmissionQueue';

const sessions: UserSession[] = [];

afterEach(() => Promise.all(sessions.splice(0).map((session) => session.close())));

/** A second call with the same `services` is a relaunch. */
export async function createTestQueue(services = createTestServices()) {
  const { server } = services;
  const account = buildAccount();
  server.state.accounts.push(account);
  const session = await openUserSession(services, { userId: account.id, token: account.id, onUnauthorized: jest.fn() });
  sessions.push(session);
  const queue = createSubmissionQueue(session, { onChange: jest.fn(), onSettled: jest.fn() });
  const moderator = createUserClient(server, { role: 'moderator' });

  return {
    services,
    server,
    session,
    moderator,
    async enqueueDraft(fields: Partial<SubmissionDraft> = {}) {
      const draft = { ...buildSubmissionRequest(), ...fields };
      await enqueueSubmission(draft, session);
      return draft.id;
    },
    /** Also waits for the photo uploads that follow the run. */
    async runQueue() {
      const error = await queue.syncSubmissions();
      await new Promise((resolve) => setImmediate(resolve));
      return error;
    },
    sendDecision: (submissionId: string, decision: object) =>
      moderator.post(`/moderation/${SUBMITTED_BARCODE}`, { submissionId, ...decision }),
    listLocalSubmissions: () => listSubmissions(session.database, 0),
    findLocalProduct: () => findProduct(session.database, SUBMITTED_BARCODE),
  };
}
