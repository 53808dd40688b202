import { Buffer } from 'node:buffer';

import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeDocuments } from '../nativeDocuments';

// expo-file-system runs unmocked, on the in-memory native module that it ships for Jest.
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(content) {
  const file = new File(Paths.document, 'source');
  file.write(content);
  return file;
}

function getSharedFile() {
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return new File(uri);
}

function sharePdf(content) {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: createFile(content).uri, numberOfPages: 1 });
  return nativeDocuments.sharePdf({ html: '<p>Mila</p>', fileName: 'Card.pdf' });
}

describe('nativeDocuments', () => {
  it('prints on A4 with margins', async () => {
    await sharePdf('PDF');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Mila</p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  it('shares the PDF under its name and MIME type', async () => {
    await sharePdf('PDF');

    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'exports', 'Card.pdf').uri, {
      mimeType: 'application/pdf',
    });
  });

  it('replaces an earlier export of the same name', async () => {
    await sharePdf('first');
    await sharePdf('second');

    expect(await getSharedFile().text()).toBe('second');
  });

  it('keeps the source of a shared file', async () => {
    const source = createFile('Lab report');

    await nativeDocuments.shareFile({ uri: source.uri, fileName: 'Lab.pdf', mimeType: 'application/pdf' });

    expect(source.exists).toBe(true);
  });

  it('decodes base64 text', async () => {
    await nativeDocuments.shareText({ text: 'UE5H', encoding: 'base64', fileName: 'Card.png', mimeType: 'image/png' });

    expect(await getSharedFile().text()).toBe('PNG');
  });

  it('replaces path separators and markup in a file name', async () => {
    await nativeDocuments.shareText({ text: '', fileName: 'Card <b>Mila</b> & "Co".txt', mimeType: 'text/plain' });

    expect(getSharedFile().name).toBe('Card-b-Mila-b-Co-.txt');
  });

  it('shortens a file name to 255 bytes and keeps its extension', async () => {
    await nativeDocuments.shareText({ text: '', fileName: `${'猫'.repeat(196)}.txt`, mimeType: 'text/plain' });

    const fileName = decodeURIComponent(getSharedFile().name);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(/猫\.txt$/);
  });
});

describe('openFile', () => {
  function openPdf(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    return nativeDocuments.openFile({ uri: createFile('PDF').uri, fileName: 'Lab.pdf', mimeType: 'application/pdf' });
  }

  beforeEach(() => jest.clearAllMocks());

  it('grants the Android viewer read access to a content URI', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://cache/Lab.pdf');

    await openPdf('android');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://cache/Lab.pdf',
      type: 'application/pdf',
      flags: 1,
    });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('opens the share sheet on Android without a viewer', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await openPdf('android');

    expect(getSharedFile().name).toBe('Lab.pdf');
  });

  it('opens the share sheet on iOS', async () => {
    await openPdf('ios');

    expect(getSharedFile().name).toBe('Lab.pdf');
  });
});
