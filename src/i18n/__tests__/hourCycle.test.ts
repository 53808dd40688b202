import { formatDisplayTime } from '../format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

it('follows the phone’s 24-hour setting in a 12-hour region', () => {
  expect(formatDisplayTime('20:30')).toBe('20:30');
});
