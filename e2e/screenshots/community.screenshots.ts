import {
  choosePanelPhoto,
  createPanelPhoto,
  openProfileRow,
  postDecision,
  postSubmission,
  signInAsCatOwner,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { scanTypedBarcode } from '../support/scanning';

const INGREDIENTS_TEXT = 'Duck (45%), sweet potato (12%), chicken liver, peas, salmon oil, linseed, minerals, taurine';
const LONG_NAME = 'Grain-Free Senior Terrine with Rabbit and Garden Vegetables';

test.beforeEach(({ server }) => server.runSql('DELETE FROM submissions'));

test('submitting a product', async ({ app, browser, context, server, t }) => {
  const barcode = '2000000009018';
  await signInAsCatOwner(app);
  await openProfileRow(app, t('account.submissions'));
  await expect(app.getByText(t('submissions.list.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('submissions-empty');
  await app.pressButton(t('submissions.form.titles.newProduct'));
  await app.fillField(t('products.barcode.label'), barcode);
  await app.captureScreenshot('submissions-form');
  await app.pressButton(t('submissions.form.send'));
  await app.captureScreenshot('submissions-form-invalid');

  await app.fillField(t('submissions.form.name'), 'Duck Dinner');
  await app.fillField(t('submissions.form.brand'), 'Clover Lane');
  await app.page.getByRole('radio', { name: t('submissions.species.cat') }).click();
  await app.page.evaluate((text) => window.standIns.textRecognizer.setLines([text]), INGREDIENTS_TEXT);
  await choosePanelPhoto(app, t, await createPanelPhoto(browser, INGREDIENTS_TEXT));
  await app.getByText(t('aiHelp.cleanup.action')).scrollIntoViewIfNeeded();
  await app.page.getByRole('checkbox', { name: t('scanner.check.wholeList') }).click();
  await app.captureScreenshot('submissions-form-photo');

  await context.setOffline(true);
  await app.pressButton(t('submissions.form.sendLater'));
  await expect(app.getByText(t('submissions.list.offline'))).toBeVisible();
  await app.captureScreenshot('submissions-offline');
  await postSubmission(await server.signIn(), { barcode });
  await context.setOffline(false);
  await expect(app.getByText(t('submissions.status.duplicate.label'))).toBeVisible();
  await app.captureScreenshot('submissions-duplicate');
});

test('decided submissions', async ({ app, browser, server, t }) => {
  const user = await signInAsCatOwner(app);
  const photoPath = await createPanelPhoto(browser, INGREDIENTS_TEXT);
  const approved = { barcode: '2000000009025', name: LONG_NAME, ingredientsText: 'Rabbit (70%), carrots, minerals' };
  await postDecision(server, await postSubmission(user, approved));
  const rejected = await postSubmission(user, { barcode: '2000000009032', name: 'Duck Dinner' }, photoPath);
  await postDecision(server, rejected, t('moderation.rejection.presets.mismatch.sentence'));
  const pending = await postSubmission(user, { barcode: '2000000009049' });

  await openProfileRow(app, t('account.submissions'));
  await expect(app.getByText(pending.name)).toBeVisible();
  await app.captureScreenshot('submissions-list');
  await app.pressButton(t('submissions.list.correct'));
  await app.captureScreenshot('submissions-form-rejected');

  await app.page.goto('/');
  await scanTypedBarcode(app, t, approved.barcode);
  await app.pressRow(t('products.submission.correct.title'));
  await app.captureScreenshot('submissions-form-correction');
});

test('moderation', async ({ app, browser, context, server, t }) => {
  await app.signInAsNewUser({ role: 'moderator' });
  await context.setOffline(true);
  await openProfileRow(app, t('account.moderation'));
  await app.captureScreenshot('moderation-offline');
  await context.setOffline(false);
  await app.pressButton(t('common.retry'));
  await expect(app.getByText(t('moderation.queue.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('moderation-empty');

  const submitter = await server.signIn();
  const product = { barcode: '2000000009056', name: 'Duck Dinner' };
  const currentText = 'Duck (45%), wheat, sweet potato, peas, salmon oil, linseed, minerals';
  await postDecision(server, await postSubmission(submitter, { ...product, ingredientsText: currentText }));
  const photoPath = await createPanelPhoto(browser, INGREDIENTS_TEXT);
  await postSubmission(submitter, { ...product, ingredientsText: INGREDIENTS_TEXT }, photoPath);
  await postSubmission(submitter, { barcode: '2000000009063', name: LONG_NAME, ingredientsText: 'See packaging' });
  await postSubmission(submitter, { barcode: '2000000009070' }, photoPath);
  await app.pressButton(t('moderation.queue.refresh'));
  await app.captureScreenshot('moderation-queue');

  await app.pressRow(LONG_NAME);
  await app.captureScreenshot('moderation-review-no-photo');
  await app.pressButton(t('moderation.review.reject'));
  await app.pressButton(t('moderation.rejection.presets.unreadable.label'));
  await app.captureScreenshot('moderation-rejection');
  await app.pressButton(t('moderation.rejection.confirm'));

  await app.pressRow(product.name);
  await expect(app.page.getByRole('button', { name: t('photos.zoomIn') })).toBeVisible();
  await expect(app.getByText(t('moderation.review.outcomes.reject'))).toBeHidden();
  await app.captureScreenshot('moderation-review');
  await app.pressButton(t('photos.zoomIn'));
  await app.getByText(currentText).scrollIntoViewIfNeeded();
  await app.captureScreenshot('moderation-review-zoomed');
  await app.pressButton(t('common.edit'));
  await app.captureScreenshot('moderation-edit');
});
