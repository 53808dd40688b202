import { screen } from '@testing-library/react-native';

import { getStoredFileName } from '@/services/database/attachments';
import { pickDocument } from '@/services/documentPicker';
import { buildPet } from '@dev/testing/builders';
import { buildAttachment, buildFinding } from '@dev/testing/careBuilders';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('@/services/documentPicker', () => ({ pickDocument: jest.fn() }));

const pet = buildPet();
const attachment = buildAttachment({ petId: pet.id });
const finding = buildFinding({ petId: pet.id, attachmentIds: [attachment.id] });
const storedFileName = getStoredFileName(attachment);

function renderFinding(options = {}) {
  return renderApp({
    route: { name: 'FindingDetail', params: { findingId: finding.id } },
    records: { pet: [pet], finding: [finding], attachment: [attachment] },
    prepareSession: ({ files }) => files.importFile('%PDF', storedFileName),
    ...options,
  });
}

it('opens an added PDF from the app’s own storage', async () => {
  const file = { id: 'letter', uri: 'file:///cache/1.pdf', fileName: 'Letter.pdf', mimeType: 'application/pdf' };
  pickDocument.mockResolvedValue({ status: 'picked', file });
  const { user, services } = await renderFinding();

  await pressButtons(user, 'Edit finding', 'Add PDF', 'Save', 'Letter.pdf');

  expect(services.documents.openFile).toHaveBeenCalledWith({
    uri: 'memory://letter.pdf',
    fileName: 'Letter.pdf',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['tooLarge', /“Scan.pdf” is larger than 10 MB/],
  ['unsupportedType', /“Scan.pdf” isn’t a PDF, JPEG or PNG file/],
])('names the cause for the status %s', async (status, expectedPattern) => {
  pickDocument.mockResolvedValue({ status, fileName: 'Scan.pdf' });
  const { user } = await renderFinding();

  await pressButtons(user, 'Edit finding', 'Add PDF');

  expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
});

it.each([
  [true, /downloads by itself/],
  [false, /when you’re back online/],
])('explains a file that is not downloaded while isConnected is %s', async (isConnected, expectedPattern) => {
  setIsConnected(isConnected);

  await renderFinding({ prepareSession: undefined });

  expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
});

it.each([
  ['Finding saved', ['Edit finding', 'Remove Lab report.pdf', 'Save']],
  ['Finding deleted', ['Delete finding', 'Delete']],
])('has deleted the removed file at "%s"', async (toastMessage, buttonNames) => {
  const { user, getSession } = await renderFinding();

  await pressButtons(user, ...buttonNames);

  await screen.findByText(toastMessage);
  expect(await getSession().files.findUri(storedFileName)).toBeNull();
});

it('keeps a removed file when the edit is discarded', async () => {
  const { user, getSession } = await renderFinding();

  await pressButtons(user, 'Edit finding', 'Remove Lab report.pdf', 'Back', 'Discard');

  await screen.findByRole('button', { name: 'Delete finding' });
  expect(await getSession().files.findUri(storedFileName)).not.toBeNull();
});
