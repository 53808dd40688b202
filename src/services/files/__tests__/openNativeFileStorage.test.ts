import { File, Paths } from 'expo-file-system';

import { getExportDirectory } from '../getExportDirectory';
import { openNativeFileStorage } from '../openNativeFileStorage';

const BYTES = new Uint8Array([1, 2, 3]);

describe('openNativeFileStorage', () => {
  it('keeps an imported file after the picker’s cache file is gone', async () => {
    const files = openNativeFileStorage('importer');
    const cacheFile = new File(Paths.cache, 'picked.jpg');
    cacheFile.write(BYTES);

    await files.importFile(cacheFile.uri, 'photo.jpg');
    cacheFile.delete();

    expect(await files.readBytes('photo.jpg')).toEqual(BYTES);
  });

  it('keeps each user’s files apart', async () => {
    await openNativeFileStorage('first').writeBytes('photo.jpg', BYTES);

    expect(await openNativeFileStorage('second').findUri('photo.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(openNativeFileStorage('empty').deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  it('deletes exported copies with the user’s files', async () => {
    getExportDirectory().create();
    const report = new File(getExportDirectory(), 'report.pdf');
    report.write(BYTES);

    await openNativeFileStorage('exporter').deleteAllFiles();

    expect(report.exists).toBe(false);
  });

  it('deletes all of a user’s files', async () => {
    const files = openNativeFileStorage('leaver');
    await files.writeBytes('photo.jpg', BYTES);

    await files.deleteAllFiles();

    expect(await files.findUri('photo.jpg')).toBeNull();
  });
});
