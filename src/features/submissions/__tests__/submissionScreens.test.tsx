import { act, screen } from '@testing-library/react-native';

import { upsertProducts } from '@/services/database/products';
import * as photos from '@/services/photos';
import { enqueueSubmission } from '@/services/submissions/editSubmissions';
import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildSubmissionRequest, createUserClient, SUBMITTED_BARCODE } from '@dev/testing/communityBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

const { id: _id, ...COMPLETE_PARAMS } = buildSubmissionRequest();

function renderRoute(route, options = {}) {
  const pet = buildPet();
  return renderApp({ route, records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] }, ...options });
}

async function renderForm(params, options = {}) {
  const app = await renderRoute({ name: 'ProductSubmission', params }, options);
  await screen.findByLabelText('Product name');
  return app;
}

async function choosePhoto({ user, services }, recognizedLines) {
  services.textRecognizer.setLines(recognizedLines);
  jest.spyOn(photos, 'pickPhoto').mockResolvedValueOnce({ status: 'picked', file: { uri: 'file:///panel.jpg' } });
  await user.press(screen.getByRole('button', { name: /Add a photo of the list/ }));
  await user.press(await screen.findByRole('button', { name: 'Choose from library' }));
  await screen.findByLabelText('Photo of the ingredient list', { includeHiddenElements: true });
}

function createOfflineServices() {
  const services = createTestServices();
  services.server.setSwitches({ isOffline: true });
  setIsConnected(false);
  return services;
}

async function listQueuedItems({ server }) {
  return (await createUserClient(server, { role: 'moderator' }).get('/moderation')).data.items;
}

function renderRejectedSubmission() {
  const services = createTestServices();
  async function prepareSession({ http }) {
    const { data } = await http.post('/products', buildSubmissionRequest());
    const decision = { action: 'reject', submissionId: data.id, reason: 'The last line is missing.' };
    await createUserClient(services.server, { role: 'moderator' }).post(`/moderation/${data.barcode}`, decision);
  }
  return renderRoute({ name: 'MySubmissions' }, { services, prepareSession });
}

describe('ProductSubmissionScreen', () => {
  it('requires a confirmation that recognized text is the whole list', async () => {
    const app = await renderForm({ ...COMPLETE_PARAMS, ingredientsText: '' });
    await choosePhoto(app, ['Duck, peas,', 'minerals']);

    await app.user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText('Confirm that no ingredient is missing.')).toBeOnTheScreen();
  });

  it('sends trimmed text and a normalized barcode, and shows the submission as pending', async () => {
    const { user, services } = await renderForm({});

    await user.paste(screen.getByLabelText('Barcode'), ` ${SUBMITTED_BARCODE.replace('2', '2 ')}`);
    await user.paste(screen.getByLabelText('Product name'), ' Duck Dinner ');
    await user.press(screen.getByRole('radio', { name: 'Both' }));
    await user.paste(screen.getByLabelText('Ingredients'), 'Duck, peas\n');
    await user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(await listQueuedItems(services)).toMatchObject([
      {
        submission: { barcode: SUBMITTED_BARCODE, name: 'Duck Dinner', species: 'both', ingredientsText: 'Duck, peas' },
      },
    ]);
  });

  it.each([
    ['barcode', '2000000000016', /One digit seems wrong/],
    ['name', ' ', 'Enter the name on the pack.'],
    ['species', undefined, 'Choose who this food is made for.'],
    ['ingredientsText', 'x'.repeat(20_001), 'Use at most 20,000 characters.'],
  ])('refuses an invalid %s', async (field, value, expectedMessage) => {
    const { user } = await renderForm({ ...COMPLETE_PARAMS, [field]: value });

    await user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends the photo of a preceding ingredient check', async () => {
    const { user, services } = await renderForm({ ...COMPLETE_PARAMS, photoUri: 'file:///panel.jpg' });

    await user.press(screen.getByRole('button', { name: 'Send for review' }));
    await screen.findByText('Pending');

    expect(await listQueuedItems(services)).toMatchObject([{ submission: { hasPhoto: true } }]);
  });

  it('fills an empty ingredient list from a chosen photo', async () => {
    const app = await renderForm({});

    await choosePhoto(app, ['Duck, sweet', 'potato']);

    expect(await screen.findByDisplayValue('Duck, sweet potato')).toBeOnTheScreen();
  });

  it.each([
    ['Use the photo’s text', 'Duck, peas'],
    ['Keep the current text', 'Lamb, rice'],
  ])('after a chosen photo and %j holds the list %j', async (buttonName, expectedText) => {
    const app = await renderForm({ ingredientsText: 'Lamb, rice' });

    await choosePhoto(app, ['Duck, peas']);
    await app.user.press(await screen.findByRole('button', { name: buttonName }));
    await flushUpdates();

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(expectedText);
  });

  it('refuses a correction that changes nothing', async () => {
    const product = SAMPLE_PRODUCTS.salmon;
    const prepareSession = ({ database }) =>
      database.runTransaction((transaction) => upsertProducts(transaction, [product]));
    const { user } = await renderForm(product, { prepareSession });
    await screen.findByText('Correct this product');

    await user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText(/Nothing has changed yet/)).toBeOnTheScreen();
  });

  it('gives an unreviewed verdict offline', async () => {
    const { user } = await renderForm(COMPLETE_PARAMS, { services: createOfflineServices() });

    await user.press(screen.getByRole('button', { name: 'Save and send later' }));

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
    expect(screen.getByText('For Mila · not yet reviewed')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    const { user, getSession } = await renderForm(COMPLETE_PARAMS);
    await user.paste(screen.getByLabelText('Product name'), 'Duck Dinner');
    jest.spyOn(getSession().database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

    await user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText(/Check that it has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Duck Dinner');
  });
});

describe('MySubmissionsScreen', () => {
  it('shows the empty state', async () => {
    await renderRoute({ name: 'MySubmissions' });

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });

  it('shows an error instead of the empty state when the server is unreachable', async () => {
    await renderRoute({ name: 'MySubmissions' }, { services: createOfflineServices() });

    expect(await screen.findByText(/Bowlwise can’t connect/)).toBeOnTheScreen();
  });

  it('sends a queued submission on reconnect', async () => {
    const services = createOfflineServices();
    const prepareSession = (session) => enqueueSubmission(buildSubmissionRequest(), session);
    await renderRoute({ name: 'MySubmissions' }, { services, prepareSession });
    await screen.findByText('Waiting to send');

    services.server.setSwitches({ isOffline: false });
    await act(async () => setIsConnected(true));

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('reopens what was typed after a 409', async () => {
    const { user, services } = await renderForm({ ...COMPLETE_PARAMS, ingredientsText: 'Duck, peas' });
    await createUserClient(services.server).post('/products', buildSubmissionRequest());
    await user.press(screen.getByRole('button', { name: 'Send for review' }));
    await screen.findByText('Already under review');

    await user.press(screen.getByRole('button', { name: 'Edit' }));

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue('Duck, peas');
  });

  it('judges a newer approved text instead of the user’s refused one', async () => {
    const { user, services } = await renderForm({ ...COMPLETE_PARAMS, ingredientsText: 'Duck, peas' });
    const otherRequest = buildSubmissionRequest({ ingredientsText: 'Duck, chicken, peas' });
    const { data } = await createUserClient(services.server).post('/products', otherRequest);
    await user.press(screen.getByRole('button', { name: 'Send for review' }));
    await screen.findByText('Already under review');
    const moderator = createUserClient(services.server, { role: 'moderator' });
    await moderator.post(`/moderation/${data.barcode}`, { action: 'approve', submissionId: data.id });

    await user.press(await screen.findByRole('button', { name: /For Mila/ }));

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('deletes an unsent submission after confirmation', async () => {
    const prepareSession = (session) => enqueueSubmission(buildSubmissionRequest(), session);
    const { user } = await renderRoute(
      { name: 'MySubmissions' },
      { services: createOfflineServices(), prepareSession },
    );

    await user.press(await screen.findByRole('button', { name: 'Delete' }));
    await user.press(await screen.findByRole('button', { name: 'Delete submission' }));
    await screen.findByText('Submission deleted');
    await flushUpdates();

    expect(screen.queryByText('Harvest Stew')).not.toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    await renderRejectedSubmission();

    expect(await screen.findByText(/The last line is missing/)).toBeOnTheScreen();
  });

  it('replaces a rejected submission with its correction', async () => {
    const { user } = await renderRejectedSubmission();

    await user.press(await screen.findByRole('button', { name: 'Correct and send again' }));
    await user.paste(await screen.findByLabelText('Ingredients'), 'Chicken, rice, minerals, taurine');
    await user.press(screen.getByRole('button', { name: 'Send for review' }));

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByText('Rejected')).not.toBeOnTheScreen();
  });
});
