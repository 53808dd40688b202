import { openProfileRow, signInAsCatOwner } from '../support/community';
import { expect, test } from '../support/fixtures';

const REPORT =
  'The challenge in week nine confirmed an allergy to beef. Mila tolerated rabbit. ' +
  'We also suspect wheat, and she still reacts to chicken.';

test('allergens from a vet report', async ({ app, context, t }) => {
  await signInAsCatOwner(app, { isPro: true });
  await app.pressRow('Mila');
  await app.pressRow(t('allergies.title'));
  await app.pressRow(t('allergies.aiHelp'));
  await app.captureScreenshot('ai-report');
  await app.fillField(t('aiHelp.report.label'), 'Routine check-up. Weight 4.2 kg.');
  await app.pressButton(t('aiHelp.report.submit'));
  await app.captureScreenshot('ai-consent');
  await context.setOffline(true);
  await app.pressButton(t('aiHelp.consent.confirm'));
  await app.captureScreenshot('ai-offline');
  await context.setOffline(false);
  await app.pressButton(t('aiHelp.report.submit'));
  await expect(app.getByText(t('aiHelp.proposals.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('ai-proposals-empty');

  await app.pressRow(t('aiHelp.proposals.editReport'));
  await app.fillField(t('aiHelp.report.label'), REPORT);
  await app.pressButton(t('aiHelp.report.submit'));
  await expect(app.getByText(t('aiHelp.proposals.title', { count: 2 }))).toBeVisible();
  await app.captureScreenshot('ai-proposals');
  await app.page.getByText(t('common.add'), { exact: true }).filter({ visible: true }).first().click();
  await app.captureScreenshot('ai-proposals-added');
  await app.pressButton(t('common.done'));
  await app.captureScreenshot('ai-proposals-leave');
});

test('cleaning an ingredient list', async ({ app, t }) => {
  await app.signInAsNewUser({ isPro: true });
  await openProfileRow(app, t('account.submissions'));
  await app.pressButton(t('submissions.form.titles.newProduct'));
  const panelText = 'Composition: lamb (40%); pota-\ntoes; cereals; minerals. Analytical constituents: ash 2%.';
  await app.fillField(t('products.ingredients.title'), panelText);
  await app.pressButton(t('aiHelp.cleanup.action'));
  await app.pressButton(t('aiHelp.consent.confirm'));
  await expect(app.getByText(t('aiHelp.cleanup.title'))).toBeVisible();
  await app.captureScreenshot('ai-cleanup');
  await app.pressButton(t('aiHelp.cleanup.dismiss'));

  await app.fillField(t('products.ingredients.title'), `${panelText} May contain traces of soy.`);
  await app.pressButton(t('aiHelp.cleanup.action'));
  await expect(app.getByText(t('aiHelp.cleanup.unchangedTitle'))).toBeVisible();
  await app.captureScreenshot('ai-cleanup-refused');
});
