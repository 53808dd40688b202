import { Buffer } from 'node:buffer';

import { getDocumentAsync } from 'expo-document-picker';

import { MAX_ATTACHMENT_BYTES } from '@/domain/limits';

import { pickDocument } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickContent(text, size) {
  const content = new Uint8Array(Buffer.from(text, 'latin1'));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.pdf', name: 'Scan.pdf', mimeType: 'application/pdf', size }],
  });
  globalThis.fetch = jest.fn(async () => ({ arrayBuffer: async () => content.buffer }));
  return pickDocument();
}

it.each([
  ['application/pdf', '%PDF-1.7'],
  ['image/jpeg', '\xff\xd8\xff\xe0'],
  ['image/png', '\x89PNG\r\n\x1a\n'],
])('detects %s from the content', async (mimeType, text) => {
  expect(await pickContent(text)).toMatchObject({ status: 'picked', file: { mimeType } });
});

it.each(['<html>', ''])('refuses the content %j despite its name', async (text) => {
  expect(await pickContent(text)).toEqual({ status: 'unsupportedType', fileName: 'Scan.pdf' });
});

it.each([
  [MAX_ATTACHMENT_BYTES, 'picked'],
  [MAX_ATTACHMENT_BYTES + 1, 'tooLarge'],
])('measures %d bytes when no size is reported', async (byteCount, status) => {
  expect(await pickContent('%PDF'.padEnd(byteCount))).toMatchObject({ status });
});

it('refuses a file whose reported size is too large without reading it', async () => {
  expect(await pickContent('%PDF', MAX_ATTACHMENT_BYTES + 1)).toMatchObject({ status: 'tooLarge' });
  expect(fetch).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});
