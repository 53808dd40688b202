import { screen } from '@testing-library/react-native';

import { addLocalDays, getToday } from '@/domain/dates';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildReminder, buildWeightEntry } from '@dev/testing/careBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { deliverRemoteEdit } from '@dev/testing/deliverRemoteEdit';
import { buildPlan } from '@dev/testing/dietBuilders';
import { renderApp } from '@dev/testing/renderApp';

describe('PetListScreen', () => {
  it('shows each pet’s species and allergen count', async () => {
    const pet = buildPet();

    await renderApp({ records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] } });

    expect(screen.getByText('Cat · 1 allergen')).toBeOnTheScreen();
  });

  it('does not call the account empty before its first pull', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });

    await renderApp({ services });

    expect(await screen.findByText(/will appear when you’re connected/)).toBeOnTheScreen();
  });

  it('leads an invited user without pets to the household', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: 'I have an invite code' }));

    expect(await screen.findByRole('button', { name: /^Join/ })).toBeOnTheScreen();
  });

  it('is reached in one step from the nested screen of a deleted pet', async () => {
    const pet = buildPet();
    const app = await renderApp({ records: { pet: [pet] } });
    await app.user.press(screen.getByRole('button', { name: /Mila/ }));
    await app.user.press(await screen.findByText('Allergies'));
    await deliverRemoteEdit(app, { pet: [{ ...pet, deletedAt: new Date().toISOString() }] });

    await app.user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
  });

  it('lists a due check-in under Today', async () => {
    const pet = buildPet();
    const plan = buildPlan({ petId: pet.id, startDate: addLocalDays(getToday(), -22) });

    await renderApp({ records: { pet: [pet], eliminationPlan: [plan] } });

    expect(await screen.findByText('Mila’s daily check-in')).toBeOnTheScreen();
  });

  it('lists a dose under Today', async () => {
    const pet = buildPet();
    const reminder = buildReminder({ petId: pet.id, title: 'Ear drops', at: `${getToday()}T18:00`, repeat: 'daily' });

    await renderApp({ records: { pet: [pet], reminder: [reminder] } });

    expect(await screen.findByText('Ear drops for Mila')).toBeOnTheScreen();
  });

  it('warns offline that a shared pet’s ticks may be missing', async () => {
    const pet = buildPet({ ownerScope: { householdId: 'household' } });
    const reminder = buildReminder({ petId: pet.id, at: `${getToday()}T18:00`, repeat: 'daily' });
    const services = createTestServices();
    services.server.setSwitches({ isOffline: true });

    await renderApp({ services, records: { pet: [pet], reminder: [reminder] } });

    expect(await screen.findByText(/doses that others ticked off may be missing/)).toBeOnTheScreen();
  });

  it('opens the overview with the pet’s latest weight', async () => {
    const pet = buildPet();
    const records = { pet: [pet], weightEntry: [buildWeightEntry({ petId: pet.id, kg: 4.2 })] };
    const { user } = await renderApp({ records, preferences: { weightUnit: 'kg' } });

    await user.press(screen.getByRole('button', { name: /Mila/ }));

    expect(await screen.findByText('4.2 kg')).toBeOnTheScreen();
  });
});
