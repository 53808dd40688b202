import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildProduct } from '@dev/testing/builders';
import { flushUpdates, renderApp, type RenderedApp } from '@dev/testing/renderApp';
import { buildAllergicPets } from '@dev/testing/scanBuilders';

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    PermissionStatus: jest.requireActual('expo').PermissionStatus,
    CameraView: (props: object) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({
      getMethod: () => mockGetPermission(),
      requestMethod: () => mockRequestPermission(),
    }),
  };
});

function buildPermission(status: string, canAskAgain = status !== 'denied') {
  return { status, granted: status === 'granted', canAskAgain };
}

function renderScanner(permissionStatus = 'granted', canAskAgain?: boolean) {
  mockGetPermission.mockResolvedValue(buildPermission(permissionStatus, canAskAgain));
  mockRequestPermission.mockResolvedValue(buildPermission('granted'));
  return renderApp({ route: { name: 'Scanner' }, records: buildAllergicPets() });
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
}

async function detectBarcode(data: string) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(async () => Array.from({ length: 5 }, () => onBarcodeScanned({ data })));
}

async function typeBarcode(user: RenderedApp['user'], text: string) {
  await user.press(screen.getByRole('button', { name: 'Type the barcode' }));
  await user.paste(screen.getByHintText(/All the digits/), text);
  await user.press(screen.getByRole('button', { name: 'Check this food' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('ScannerScreen', () => {
  it('requests the camera at first use', async () => {
    await renderScanner('undetermined');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    expect(mockRequestPermission).toHaveBeenCalledTimes(1);
  });

  it('requests the camera again after a one-time grant has expired', async () => {
    await renderScanner('denied', true);

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('starts the camera after the user has allowed it in the settings', async () => {
    const { user, services } = await renderScanner('denied');
    services.openSystemSettings.mockImplementation(() =>
      mockGetPermission.mockResolvedValue(buildPermission('granted')),
    );

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));
    await setAppState('active');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('unmounts the camera in the background', async () => {
    await renderScanner();
    await screen.findByTestId('camera');

    await setAppState('background');

    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  });

  it('unmounts the camera under the result, and mounts it again for the next scan', async () => {
    const { user } = await renderScanner();

    await detectBarcode(SAMPLE_PRODUCTS.chicken.barcode);
    await screen.findByText('Contains chicken');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Scan next' }));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('offers a retry when the camera fails to start', async () => {
    const { user } = await renderScanner();
    fireEvent(await screen.findByTestId('camera'), 'mountError');

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    const { user } = await renderScanner();
    fireEvent(await screen.findByTestId('camera'), 'cameraReady');

    await user.press(screen.getByRole('button', { name: 'Switch the torch on' }));

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('gives the verdict for the picked pet', async () => {
    const { user } = await renderScanner();

    await user.press(screen.getByRole('button', { name: 'For Mila' }));
    await user.press(screen.getByRole('radio', { name: /Bruno/ }));
    await detectBarcode(SAMPLE_PRODUCTS.chicken.barcode);

    expect(await screen.findByText('Nothing Bruno reacts to is listed')).toBeOnTheScreen();
  });

  it.each(['042100005264', '04252614', '0 042100 005264'])(
    'finds the product for the typed spelling %s',
    async (text) => {
      const { user, services } = await renderScanner('denied');
      services.server.state.products.set('0042100005264', buildProduct({ barcode: '0042100005264' }));

      await typeBarcode(user, text);

      expect(await screen.findByText('Rabbit Dinner')).toBeOnTheScreen();
    },
  );

  it('points out a wrong check digit', async () => {
    const { user } = await renderScanner();

    await typeBarcode(user, '2000000000016');

    expect(await screen.findByText(/One digit seems wrong/)).toBeOnTheScreen();
  });
});
