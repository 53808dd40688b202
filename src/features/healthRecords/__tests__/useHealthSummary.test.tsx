import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildPet } from '@dev/testing/builders';
import { buildVaccination, buildWeightEntry } from '@dev/testing/careBuilders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';

import { useHealthSummary } from '../hooks/useHealthSummary';

const pet = buildPet();
const petId = pet.id;
const weightEntry = [buildWeightEntry({ petId }), buildWeightEntry({ petId, date: '2025-01-01', kg: 3 })];
const vaccination = [buildVaccination({ petId, dueOn: '2026-02-01' }), buildVaccination({ petId, name: 'FeLV' })];

it.each([
  ['4.2 kg · 1 vaccine due', { weightEntry, vaccination }],
  ['4.2 kg', { weightEntry }],
  ['Weight and vaccines', {}],
])('returns %j', async (expectedSummary, records) => {
  const { store } = await renderApp({ records: { pet: [pet], ...records }, preferences: { weightUnit: 'kg' } });

  const { result } = renderHook(() => useHealthSummary(petId), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await flushUpdates();

  expect(result.current).toBe(expectedSummary);
});
