import { screen } from '@testing-library/react-native';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildAttachment, buildReminder, buildWeightEntry } from '@dev/testing/careBuilders';
import { buildPlan } from '@dev/testing/dietBuilders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));

const pet = buildPet();
const petId = pet.id;

function renderCard(records = {}, options = {}) {
  return renderApp({
    route: { name: 'EmergencyCard', params: { petId } },
    records: { pet: [pet], ...records },
    ...options,
  });
}

describe('EmergencyCardScreen', () => {
  it.each([
    [23, /^Feed only rabbit and potato, no treats/],
    [-5, /^From .+, feed only rabbit and potato, no treats/],
  ])('shows the diet on day %i', async (dayNumber, expected) => {
    await renderCard({ eliminationPlan: [buildPlan({ petId, dayNumber })] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('omits a medication that has ended', async () => {
    await renderCard({
      reminder: [buildReminder({ petId }), buildReminder({ petId, title: 'Amoxicillin', endDate: '2026-01-07' })],
    });
    await screen.findByText('Prednisolone');

    expect(screen.queryByText('Amoxicillin')).toBeNull();
  });

  it('points out the missing facts', async () => {
    await renderCard({ allergy: [buildAllergy({ petId })], weightEntry: [buildWeightEntry({ petId })] });

    expect(await screen.findByText(/your phone number, the vet’s number and the microchip number/)).toBeOnTheScreen();
  });

  it('opens the editor of a missing fact', async () => {
    const { user } = await renderCard();

    await user.press(await screen.findByRole('button', { name: 'Add what’s missing' }));
    await user.press(screen.getByRole('button', { name: 'The vet’s phone number' }));

    expect(await screen.findByLabelText('Vet’s phone')).toBeOnTheScreen();
  });

  it('shares the image of a read-only pet', async () => {
    const { user, services } = await renderCard({}, { readOnlyPetIds: [petId] });

    await user.press(await screen.findByRole('button', { name: 'Share image' }));

    expect(services.documents.shareText).toHaveBeenCalledWith({
      text: 'UE5H',
      encoding: 'base64',
      fileName: 'Emergency card Mila.png',
      mimeType: 'image/png',
    });
  });

  it('embeds the photo in the PDF as a data URI', async () => {
    const photo = buildAttachment({ petId, mimeType: 'image/jpeg' });
    const { user, services } = await renderCard(
      { pet: [{ ...pet, photoAttachmentId: photo.id }], attachment: [photo] },
      { prepareSession: ({ files }) => files.writeBytes(`${photo.id}.jpg`, new Uint8Array([1, 2, 3])) },
    );
    const button = await screen.findByRole('button', { name: 'Share PDF' });
    await flushUpdates();

    await user.press(button);

    expect(services.documents.sharePdf.mock.calls[0][0].html).toContain('src="data:image/jpeg;base64,AQID"');
  });

  it('reports a failed export', async () => {
    const { user, services } = await renderCard();
    services.documents.sharePdf.mockRejectedValue(new Error('No space left on device'));

    await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

    expect(await screen.findByText(/Your phone couldn’t finish that/)).toBeOnTheScreen();
  });

  it('offers no export when the diet cannot be read', async () => {
    await renderCard(
      {},
      {
        prepareSession: ({ database }) =>
          database.runTransaction((transaction) =>
            transaction.runAsync('ALTER TABLE eliminationPlans DROP COLUMN phase', []),
          ),
      },
    );
    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});
