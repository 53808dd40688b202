import { screen } from '@testing-library/react-native';

import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildSubmissionRequest, createUserClient, SUBMITTED_BARCODE } from '@dev/testing/communityBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

function renderQueue(services = createTestServices(), role = 'moderator') {
  return renderApp({ route: { name: 'ModerationQueue' }, account: { role }, services });
}

async function renderReview(fields = {}, services = createTestServices()) {
  const submitter = createUserClient(services.server);
  const request = buildSubmissionRequest(fields);
  await submitter.post('/products', request);
  await submitter.put(`/submissions/${request.id}/photo`, new Uint8Array([1, 2, 3]));
  const app = await renderQueue(services);
  await app.user.press(await screen.findByRole('button', { name: /Harvest Stew/ }));
  await screen.findByText('Submitted text');
  return { ...app, submitter, submissionId: request.id, products: services.server.state.products };
}

describe('ModerationQueueScreen', () => {
  it('is closed to a user without the role', async () => {
    await renderQueue(createTestServices(), 'user');

    expect(screen.getByText('For moderators only')).toBeOnTheScreen();
  });

  it('loads after a retry', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });
    const { user } = await renderQueue(services);
    await screen.findByText(/Bowlwise can’t connect/);
    services.server.setSwitches({ isOffline: false });

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('SubmissionReviewScreen', () => {
  it('shows the downloaded photo', async () => {
    await renderReview();

    const photo = await screen.findByLabelText('Photo of the ingredient list');

    expect(photo.props.source).toMatchObject([{ uri: 'data:image/jpeg;base64,AQID' }]);
  });

  it('says when the photo cannot be downloaded', async () => {
    const services = createTestServices();
    services.server.overrideRoute({
      method: 'get',
      path: '/submissions/{id}/photo',
      handle: () => Promise.reject(new FakeProblem(500, 'internal_error')),
    });

    await renderReview({}, services);

    expect(await screen.findByText('The photo couldn’t be loaded.')).toBeOnTheScreen();
  });

  it('shows the current text of a correction, and what the correction removes', async () => {
    const { barcode, ingredientsText } = SAMPLE_PRODUCTS.salmon;

    await renderReview({ barcode, ingredientsText: 'Salmon (62%), pumpkin, minerals' });

    expect(screen.getByText(ingredientsText)).toBeOnTheScreen();
    expect(screen.getByText('No longer lists rice')).toBeOnTheScreen();
  });

  it('publishes an approved submission and removes it from the queue', async () => {
    const { user, products } = await renderReview();

    await user.press(screen.getByRole('button', { name: 'Approve' }));

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(products.get(SUBMITTED_BARCODE)).toMatchObject({ name: 'Harvest Stew' });
  });

  it('publishes the edited text', async () => {
    const { user, products } = await renderReview();

    await user.press(screen.getByRole('button', { name: 'Edit' }));
    await user.paste(screen.getByLabelText('Ingredients'), 'Chicken, rice, wheat');
    await user.press(screen.getByRole('button', { name: 'Approve with my edits' }));

    await screen.findByText('All caught up');
    expect(products.get(SUBMITTED_BARCODE)).toMatchObject({ ingredientsText: 'Chicken, rice, wheat' });
  });

  it('keeps the edits when the request fails', async () => {
    const { user, services } = await renderReview();
    await user.press(screen.getByRole('button', { name: 'Edit' }));
    await user.paste(screen.getByLabelText('Ingredients'), 'Chicken, rice, wheat');
    services.server.setSwitches({ isOffline: true });

    await user.press(screen.getByRole('button', { name: 'Approve with my edits' }));

    expect(await screen.findByText(/Bowlwise can’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Chicken, rice, wheat');
  });

  it('requires a reason for a rejection', async () => {
    const { user } = await renderReview();

    await user.press(screen.getByRole('button', { name: 'Reject' }));
    await user.press(await screen.findByRole('button', { name: 'Reject submission' }));

    expect(await screen.findByText('Tell the sender what’s wrong.')).toBeOnTheScreen();
  });

  it('sends a typed reason with an appended preset', async () => {
    const { user, submitter } = await renderReview();

    await user.press(screen.getByRole('button', { name: 'Reject' }));
    await user.paste(await screen.findByLabelText('Reason'), 'Thanks!');
    await user.press(screen.getByRole('button', { name: 'Text differs' }));
    await user.press(screen.getByRole('button', { name: 'Reject submission' }));

    await screen.findByText('All caught up');
    expect((await submitter.get('/submissions')).data.submissions).toMatchObject([
      { status: 'rejected', rejectReason: 'Thanks! The text doesn’t match the photo.' },
    ]);
  });

  it('returns to the queue when another moderator has decided first', async () => {
    const { user, services, submissionId } = await renderReview();
    const otherModerator = createUserClient(services.server, { role: 'moderator' });
    await otherModerator.post(`/moderation/${SUBMITTED_BARCODE}`, { action: 'reject', submissionId, reason: 'No' });

    await user.press(screen.getByRole('button', { name: 'Approve' }));

    expect(await screen.findByText(/already decided or withdrawn/)).toBeOnTheScreen();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});
