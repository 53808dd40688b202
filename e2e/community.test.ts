import type { AppDriver } from './support/AppDriver';
import {
  choosePanelPhoto,
  createPanelPhoto,
  openProfileRow,
  postDecision,
  postSubmission,
  signInAsCatOwner,
} from './support/community';
import { expect, test } from './support/fixtures';
import { scanTypedBarcode } from './support/scanning';

const INGREDIENTS_TEXT = 'Chicken (60%), rice, minerals';

async function fillProductForm(app: AppDriver): Promise<void> {
  await app.fillField('Product name', 'Harvest Stew');
  await app.page.getByRole('radio', { name: 'Cats' }).click();
  await app.fillField('Ingredients', INGREDIENTS_TEXT);
}

test('acceptance check 5: a submitted product is pending, and visible to its submitter only', async ({
  app,
  browser,
  server,
  t,
}) => {
  const barcode = '2000000009018';
  const submitter = await signInAsCatOwner(app);
  await scanTypedBarcode(app, t, barcode);
  await app.pressRow('Add this product');
  await choosePanelPhoto(app, t, await createPanelPhoto(browser, INGREDIENTS_TEXT));
  await fillProductForm(app);
  const photoUpload = app.page.waitForResponse((response) => response.request().method() === 'PUT');

  await app.pressButton('Send for review');

  await expect(app.getByText(/^Pending$/)).toBeVisible();
  await app.pressRow('Contains chicken');
  await expect(app.getByText(/^Not yet reviewed$/)).toBeVisible();
  const otherUser = await server.signIn();
  for (const url of [`/products/${barcode}`, (await photoUpload).url()]) {
    await expect(submitter.http.get(url)).resolves.toMatchObject({ status: 200 });
    await expect(otherUser.http.get(url)).rejects.toMatchObject({ status: 404 });
  }
});

test('acceptance check 6: after a moderator approves a product, another user gets its verdict', async ({
  app,
  secondApp,
  server,
  t,
}) => {
  const { barcode } = await postSubmission(await server.signIn(), { barcode: '2000000009025', name: 'Sunday Roast' });
  await app.signInAsNewUser({ role: 'moderator' });
  await signInAsCatOwner(secondApp);
  await openProfileRow(app, 'Moderation queue');
  await app.pressRow('Sunday Roast');

  await app.pressButton('Approve');
  await expect(app.getByText('Everyone can scan it now')).toBeVisible();

  await scanTypedBarcode(secondApp, t, barcode);
  await expect(secondApp.getByText('Contains chicken')).toBeVisible();
});

test('an approved correction changes the verdict on a phone that cached the old text', async ({
  app,
  secondApp,
  server,
  t,
}) => {
  const barcode = '2000000009032';
  await postDecision(server, await postSubmission(await server.signIn(), { barcode, ingredientsText: 'Salmon, rice' }));
  const submitter = await signInAsCatOwner(app);
  await scanTypedBarcode(app, t, barcode);
  await app.pressRow('The pack says something else');
  await app.fillField('Ingredients', 'Salmon, rice, chicken fat');
  await app.pressButton('Send for review');
  await expect(app.getByText(/^Pending$/)).toBeVisible();
  await signInAsCatOwner(secondApp);
  await scanTypedBarcode(secondApp, t, barcode);
  await expect(secondApp.getByText('Nothing Mila reacts to is listed')).toBeVisible();

  await postDecision(server, (await submitter.http.get('/submissions')).data.submissions[0]);
  // Without lookups, only the catalogue feed can deliver the correction.
  await secondApp.page.route(`${server.url}/products/*`, (route) => route.abort());
  await secondApp.page.goto('/');
  await scanTypedBarcode(secondApp, t, barcode);

  await expect(secondApp.getByText('Contains chicken')).toBeVisible();
});

test('a product added offline gets a verdict at once, and is sent on reconnect', async ({ app, context, t }) => {
  await signInAsCatOwner(app);
  await scanTypedBarcode(app, t, '2000000009049');
  await app.pressRow('Add this product');
  await context.setOffline(true);
  await fillProductForm(app);

  await app.pressButton('Save and send later');
  await expect(app.getByText('Waiting to send')).toBeVisible();
  await expect(app.getByText('Contains chicken')).toBeVisible();
  await context.setOffline(false);

  await expect(app.getByText(/^Pending$/)).toBeVisible();
});

test.describe('the photo under review', () => {
  const PHOTO_SELECTOR = 'img[src^="data:image/jpeg"]';
  const PHOTO_CENTER = { x: 195, y: 200 };

  function measurePhoto(app: AppDriver): Promise<DOMRect> {
    return app.page.locator(PHOTO_SELECTOR).evaluate((image) => image.getBoundingClientRect().toJSON());
  }

  test.beforeEach(async ({ app, browser, server }) => {
    const barcode = '2000000009056';
    await server.runSql('DELETE FROM submissions WHERE barcode = $1', [barcode]);
    const photoPath = await createPanelPhoto(browser, INGREDIENTS_TEXT);
    await postSubmission(await server.signIn(), { barcode, name: 'Small Print' }, photoPath);
    await app.signInAsNewUser({ role: 'moderator' });
    await openProfileRow(app, 'Moderation queue');
    await app.pressRow('Small Print');
    await expect(app.page.locator(PHOTO_SELECTOR)).toHaveJSProperty('naturalWidth', 1200);
  });

  test('can be dragged after a double tap', async ({ app }) => {
    const { mouse } = app.page;
    const { x, y } = PHOTO_CENTER;
    const fitted = await measurePhoto(app);
    await mouse.dblclick(x, y, { delay: 30 });
    await expect.poll(async () => (await measurePhoto(app)).width).toBeCloseTo(fitted.width * 2.5);
    const enlarged = await measurePhoto(app);

    await mouse.down();
    await mouse.move(x - 100, y, { steps: 10 });
    await mouse.up();

    await expect.poll(async () => (await measurePhoto(app)).x).toBeLessThan(enlarged.x - 50);
  });

  test('is enlarged by a pinch', async ({ app, context }) => {
    const devTools = await context.newCDPSession(app.page);
    const { x, y } = PHOTO_CENTER;
    const fitted = await measurePhoto(app);

    for (const [index, offset] of [20, 40, 60, 80, 100, 120, 140].entries()) {
      const touchPoints = [-offset, offset].map((offsetX, id) => ({ id, x: x + offsetX, y }));
      await devTools.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(app.page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
    expect((await measurePhoto(app)).width).toBeGreaterThan(fitted.width * 1.5);
  });
});
