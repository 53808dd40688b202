import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickPhoto } from '../photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockLibraryPhoto(width, height) {
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///cache/output.${format}` }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/input.heic', width, height }] });
  return context;
}

describe('pickPhoto', () => {
  it('re-encodes the photo as JPEG', async () => {
    mockLibraryPhoto(800, 600);

    expect(await pickPhoto('library')).toMatchObject({
      file: { uri: 'file:///cache/output.jpeg', mimeType: 'image/jpeg' },
    });
  });

  it.each([
    [4000, 3000, [[{ width: 2400 }]]],
    [3000, 4000, [[{ height: 2400 }]]],
    [800, 600, []],
  ])('limits the longer edge of a %i by %i photo', async (width, height, expectedCalls) => {
    const context = mockLibraryPhoto(width, height);

    await pickPhoto('library');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  });
});
