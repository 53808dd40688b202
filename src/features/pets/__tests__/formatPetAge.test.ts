import { formatPetAge } from '../utils/formatPetAge';

it.each([
  [null, null],
  ['2027-01-07', '1 week'],
  ['2026-11-07', '9 weeks'],
  ['2026-01-10', '11 months'],
  ['2026-01-09', '1 year'],
  ['2022-05-14', '4 years'],
])('formats the birth date %s as %s', (birthDate, expectedAge) => {
  expect(formatPetAge(birthDate, '2027-01-09')).toBe(expectedAge);
});
