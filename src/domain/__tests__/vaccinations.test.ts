import { buildVaccination } from '@dev/testing/careBuilders';

import { classifyVaccinations, computeVaccinationReminderTime } from '../vaccinations';

const TODAY = '2027-01-09';

it.each([
  ['2027-01-08', 'overdue'],
  ['2027-01-09', 'due'],
  ['2027-02-08', 'due'],
  ['2027-02-09', 'current'],
  [null, 'undated'],
])('classifies the due date %s as %s', (dueOn, status) => {
  expect(classifyVaccinations([buildVaccination({ petId: 'pet', dueOn })], TODAY)).toMatchObject([{ status }]);
});

it('classifies an earlier vaccination of the same name as renewed', () => {
  const vaccinations = [
    buildVaccination({ petId: 'pet', name: 'rabies', dueOn: '2028-01-01' }),
    buildVaccination({ petId: 'pet', name: 'Rabies', givenOn: '2025-01-01', dueOn: '2026-01-01' }),
  ];

  expect(classifyVaccinations(vaccinations, TODAY)).toMatchObject([{ status: 'current' }, { status: 'renewed' }]);
});

it.each([
  ['2027-03-01', '2027-02-22T09:00'],
  ['2027-01-16', '2027-01-10T09:00'],
  ['2026-06-01', '2027-01-10T09:00'],
])('reminds of the due date %s at %s', (dueOn, expectedTime) => {
  expect(computeVaccinationReminderTime(dueOn, TODAY)).toBe(expectedTime);
});
