import { screen } from '@testing-library/react-native';

import { buildAccount, buildAllergy, buildPet } from '@dev/testing/builders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

const INGREDIENTS = ['chicken', 'cereals', 'garlic', 'dragon fruit', 'minerals'];
const PANEL_TEXT = `Composition: ${INGREDIENTS.join('; ')}`;

async function renderForm({ isPro = true } = {}) {
  const pet = buildPet();
  const app = await renderApp({
    route: { name: 'ProductSubmission', params: { ingredientsText: PANEL_TEXT } },
    records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id, allergenId: null, freeText: 'dragon fruit' })] },
    account: { isPro },
    preferences: { aiConsentUserId: buildAccount().id },
  });
  return {
    ...app,
    setReply: (handle) => app.services.server.overrideRoute({ method: 'post', path: '/ai/ingredients', handle }),
    requestCleanup: async () => app.user.press(await screen.findByRole('button', { name: /Tidy up with AI/ })),
  };
}

describe('IngredientCleanup', () => {
  it.each([
    ['Use this list', INGREDIENTS.join(', ')],
    ['Keep my text', PANEL_TEXT],
  ])('after %j the field holds %j', async (buttonName, expectedText) => {
    const { user, requestCleanup } = await renderForm();

    await requestCleanup();
    await user.press(await screen.findByRole('button', { name: buttonName }));

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(expectedText);
  });

  it.each([
    ['an allergen', 'chicken'],
    ['a vague term', 'cereals'],
    ['a toxic ingredient', 'garlic'],
    ['a free-text allergy', 'dragon fruit'],
  ])('refuses a list that loses %s', async (_description, lostIngredient) => {
    const { requestCleanup, setReply } = await renderForm();
    setReply(() => ({ ingredients: INGREDIENTS.filter((ingredient) => ingredient !== lostIngredient) }));

    await requestCleanup();

    expect(await screen.findByText(`left out ${lostIngredient}.`, { exact: false })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this list' })).not.toBeOnTheScreen();
  });

  it('says when the text holds no list', async () => {
    const { requestCleanup, setReply } = await renderForm();
    setReply(() => ({ ingredients: [] }));

    await requestCleanup();

    expect(await screen.findByText('AI help found no ingredient list in this text.')).toBeOnTheScreen();
  });

  it('says when the server is unreachable', async () => {
    const { requestCleanup, services } = await renderForm();
    services.server.setSwitches({ isOffline: true });

    await requestCleanup();

    expect(await screen.findByText(/AI help can’t be reached/)).toBeOnTheScreen();
  });

  it('ignores a reply that arrives after the text was edited', async () => {
    const { user, requestCleanup, setReply } = await renderForm();
    let sendReply;
    setReply(() => new Promise((resolve) => (sendReply = resolve)));
    await requestCleanup();
    await user.paste(screen.getByLabelText('Ingredients'), `${PANEL_TEXT}; beef`);

    sendReply({ ingredients: INGREDIENTS });
    await flushUpdates();

    expect(screen.queryByRole('button', { name: 'Use this list' })).not.toBeOnTheScreen();
  });

  it('sends nothing for a free user', async () => {
    const { requestCleanup, setReply } = await renderForm({ isPro: false });
    const handleRequest = jest.fn();
    setReply(handleRequest);

    await requestCleanup();
    await flushUpdates();

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
