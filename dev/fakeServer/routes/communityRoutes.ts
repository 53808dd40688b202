import type { ApiSchemas } from '@/types/ApiSchemas';

import { buildProduct } from '../../testing/builders';
import { FakeProblem, type FakeRequest, type FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

type Submission = ApiSchemas['Submission'];

const DEFAULT_PAGE_SIZE = 50;

function slicePage<Item>(items: Item[], { offset, limit }: FakeRequest['parameters']): Item[] {
  return items.slice(Number(offset ?? 0)).slice(0, Number(limit ?? DEFAULT_PAGE_SIZE));
}

function buildCommunityProduct(submission: Submission): ApiSchemas['Product'] {
  const { barcode, name, brand, species, ingredientsText, updatedAt } = submission;
  const content = { barcode, name, brand, species, ingredientsText, updatedAt };
  const status = submission.status === 'pending' ? 'pending' : 'approved';
  return buildProduct({ ...content, status, source: 'community', sourceUrl: null });
}

function assertModerator({ getAccount }: FakeRequest): void {
  if (getAccount().role !== 'moderator') throw new FakeProblem(403, 'moderator_required');
}

export function createCommunityRoutes({ products, pendingProducts }: FakeServerState): FakeRoute[] {
  const entries = new Map<string, { userId: string; submission: Submission; photo?: unknown }>();

  function listPendingSubmissions(): Submission[] {
    return [...entries.values()].map(({ submission }) => submission).filter(({ status }) => status === 'pending');
  }

  function submitProduct({ getAccount, body }: FakeRequest): Submission {
    const userId = getAccount().id;
    const { replacesId, ...content } = body as ApiSchemas['SubmissionRequest'];
    const storedEntry = entries.get(content.id);
    if (storedEntry) return storedEntry.submission;
    if (listPendingSubmissions().some(({ barcode }) => barcode === content.barcode)) {
      throw new FakeProblem(409, 'already_under_review');
    }
    const photo = replacesId ? entries.get(replacesId)?.photo : undefined;
    if (replacesId) entries.delete(replacesId);
    const createdAt = new Date().toISOString();
    const submission: Submission = {
      ...content,
      status: 'pending',
      rejectReason: null,
      hasPhoto: photo !== undefined,
      createdAt,
      updatedAt: createdAt,
    };
    entries.set(submission.id, { userId, submission, photo });
    pendingProducts.set(`${userId}/${submission.barcode}`, buildCommunityProduct(submission));
    return submission;
  }

  function listSubmissions({ getAccount, parameters }: FakeRequest): ApiSchemas['SubmissionPage'] {
    const { id } = getAccount();
    const submissions = [...entries.values()].filter(({ userId }) => userId === id).map((entry) => entry.submission);
    return { submissions: slicePage(submissions.reverse(), parameters), totalCount: submissions.length };
  }

  function savePhoto({ getAccount, parameters: { id = '' }, body }: FakeRequest): void {
    const entry = entries.get(id);
    if (entry?.userId !== getAccount().id) throw new FakeProblem(404, 'submission_not_found');
    entry.photo = body;
    entry.submission.hasPhoto = true;
  }

  function getPhoto({ getAccount, parameters: { id = '' } }: FakeRequest): unknown {
    const account = getAccount();
    const entry = entries.get(id);
    const isVisible = account.role === 'moderator' || entry?.userId === account.id;
    if (!entry?.photo || !isVisible) throw new FakeProblem(404, 'photo_not_found');
    return entry.photo;
  }

  function getQueue(request: FakeRequest): ApiSchemas['ModerationQueue'] {
    assertModerator(request);
    const items = listPendingSubmissions().map((submission) => ({
      submission,
      currentProduct: products.get(submission.barcode) ?? null,
    }));
    return { items: slicePage(items, request.parameters), totalCount: items.length };
  }

  function decideSubmission(request: FakeRequest): Submission {
    assertModerator(request);
    const decision = request.body as ApiSchemas['ModerationDecision'];
    const entry = entries.get(decision.submissionId);
    if (!entry) throw new FakeProblem(404, 'submission_not_found');
    const { submission, userId } = entry;
    if (submission.status !== 'pending') throw new FakeProblem(409, 'already_decided');
    pendingProducts.delete(`${userId}/${submission.barcode}`);
    submission.updatedAt = new Date().toISOString();
    if (decision.action === 'reject') {
      submission.status = 'rejected';
      submission.rejectReason = decision.reason;
    } else {
      submission.status = 'approved';
      const edits = decision.action === 'edit' ? decision.product : {};
      products.set(submission.barcode, buildCommunityProduct({ ...submission, ...edits }));
    }
    return submission;
  }

  return [
    { method: 'post', path: '/products', handle: submitProduct },
    { method: 'get', path: '/submissions', handle: listSubmissions },
    { method: 'put', path: '/submissions/{id}/photo', handle: savePhoto },
    { method: 'get', path: '/submissions/{id}/photo', handle: getPhoto },
    { method: 'get', path: '/moderation', handle: getQueue },
    { method: 'post', path: '/moderation/{barcode}', handle: decideSubmission },
  ];
}
