import { act, screen, waitFor } from '@testing-library/react-native';

import type { SqlDriver } from '@/services/database/Database';
import { upsertProducts } from '@/services/database/products';
import { selectRecords } from '@/services/database/records';
import type { UserSession } from '@/services/UserSession';
import { FakeProblem } from '@dev/fakeServer/FakeRoute';
import { buildAccount, buildProduct } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { buildAllergicPets, buildPersonalFood } from '@dev/testing/scanBuilders';

import { BARCODE, renderResult } from './renderResult';

const GREEN_TITLE = 'Nothing Mila reacts to is listed';
const rabbitProduct = buildProduct({ barcode: BARCODE });
const chickenProduct = buildProduct({ barcode: BARCODE, ingredientsText: 'Rabbit, chicken fat' });

function createServicesWithLookup(handle: () => unknown) {
  const services = createTestServices();
  services.server.overrideRoute({ method: 'get', path: '/products/{barcode}', handle });
  return services;
}

function createOfflineServices() {
  const services = createServicesWithLookup(() => rabbitProduct);
  services.server.setSwitches({ isOffline: true });
  return services;
}

function cacheRabbitProduct({ database }: UserSession) {
  return database.runTransaction((transaction) => upsertProducts(transaction, [rabbitProduct]));
}

function delayBarcodeQueries(sqlDriver: SqlDriver) {
  const { openDatabaseAsync } = sqlDriver;
  sqlDriver.openDatabaseAsync = async (fileName) => {
    const connection = await openDatabaseAsync(fileName);
    const delayLookup = (sql: string) =>
      sql.includes('barcode = ?') && new Promise((resolve) => setTimeout(resolve, 20));
    return {
      ...connection,
      async getFirstAsync(sql, parameters) {
        await delayLookup(sql);
        return connection.getFirstAsync(sql, parameters);
      },
      async getAllAsync(sql, parameters) {
        await delayLookup(sql);
        return connection.getAllAsync(sql, parameters);
      },
    };
  };
}

describe('the product lookup', () => {
  it('shows a cached product at once, and the server’s newer list when it arrives', async () => {
    let respond = () => {};
    const services = createServicesWithLookup(
      () => new Promise((resolve) => (respond = () => resolve(chickenProduct))),
    );
    await renderResult(null, { services, prepareSession: cacheRabbitProduct });
    await screen.findByText(GREEN_TITLE);

    respond();

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('shows the server’s newer list when it arrives during the local read', async () => {
    const services = createServicesWithLookup(() => chickenProduct);
    services.server.overrideRoute({ method: 'get', path: '/catalogue', handle: () => new Promise(() => {}) });
    delayBarcodeQueries(services.sqlDriver);

    await renderResult(null, { services, prepareSession: cacheRabbitProduct });

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('shows a cached product offline', async () => {
    setIsConnected(false);

    await renderResult(null, { services: createOfflineServices(), prepareSession: cacheRabbitProduct });

    expect(await screen.findByText(GREEN_TITLE)).toBeOnTheScreen();
  });

  it('loads by itself when the phone reconnects', async () => {
    setIsConnected(false);
    const { services } = await renderResult(null, { services: createOfflineServices() });
    await screen.findByText('You’re offline');

    services.server.setSwitches({ isOffline: false });
    await act(async () => setIsConnected(true));

    expect(await screen.findByText(GREEN_TITLE)).toBeOnTheScreen();
  });

  it('retries by itself when a request fails although the phone reports a connection', async () => {
    const { services } = await renderResult(null, { services: createOfflineServices() });
    await screen.findByText('You’re offline');

    services.server.setSwitches({ isOffline: false });

    expect(await screen.findByText(GREEN_TITLE)).toBeOnTheScreen();
  });

  it('offers the ingredient check and a submission for an unknown barcode', async () => {
    await renderResult(null);

    expect(await screen.findByText('Plum doesn’t know this food')).toBeOnTheScreen();
    expect(screen.getByText('Check the ingredient list')).toBeOnTheScreen();
    expect(screen.getByText('Add this product')).toBeOnTheScreen();
  });

  it.each([
    [new FakeProblem(500, 'internal_error'), 'That didn’t work'],
    [new FakeProblem(503, 'provider_unavailable'), 'The food database is busy'],
  ])('loads on a retry after %s', async (problem, expectedTitle) => {
    const services = createServicesWithLookup(jest.fn().mockRejectedValueOnce(problem).mockReturnValue(rabbitProduct));
    const { user } = await renderResult(null, { services });
    await screen.findByText(expectedTitle);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(GREEN_TITLE)).toBeOnTheScreen();
  });

  it('marks the user’s own pending product as not yet reviewed', async () => {
    const services = createTestServices();
    services.server.state.pendingProducts.set(`${buildAccount().id}/${BARCODE}`, {
      ...rabbitProduct,
      status: 'pending',
    });

    await renderResult(null, { services });

    expect(await screen.findByText('Not yet reviewed')).toBeOnTheScreen();
  });

  it.each([
    ['saved food', 'Rabbit, chicken fat', 'Rabbit, rice'],
    ['catalogue product', 'Rabbit, rice', 'Rabbit, chicken fat'],
  ])('counts a hit that only the %s has', async (_source, savedText, productText) => {
    const personalFood = [buildPersonalFood({ barcode: BARCODE, ingredientsText: savedText })];

    await renderResult({ ingredientsText: productText }, { records: { ...buildAllergicPets(), personalFood } });

    expect(await screen.findByText('Contains chicken')).toBeOnTheScreen();
  });

  it('says so when a link holds no valid barcode', async () => {
    await renderResult(null, { route: { name: 'ScanResult', params: { barcode: '123' } } });

    expect(await screen.findByText('This food isn’t here')).toBeOnTheScreen();
  });

  it.each([
    ['under the product’s name', createTestServices, 'Rabbit Dinner'],
    ['under its barcode while offline', createOfflineServices, BARCODE],
  ])('records the scan %s', async (_situation, createServices, name) => {
    const { getSession } = await renderResult({}, { services: createServices() });

    await waitFor(async () => {
      const scans = await selectRecords(getSession().database, 'scan', 'TRUE');
      expect(scans).toMatchObject([{ productBarcode: BARCODE, name }]);
    });
  });
});
