import type { reminders as englishReminders } from '../en/reminders';

export const reminders: typeof englishReminders = {
  schedule: {
    none: 'am {{date}} um {{times}}',
    daily: 'täglich um {{times}}',
    weekly: 'jeden {{weekday}} um {{times}}',
    monthly: 'monatlich am {{day}}. um {{times}}',
    from: 'ab {{date}}',
    until: 'bis {{date}}',
    weekdays: {
      sunday: 'Sonntag',
      monday: 'Montag',
      tuesday: 'Dienstag',
      wednesday: 'Mittwoch',
      thursday: 'Donnerstag',
      friday: 'Freitag',
      saturday: 'Samstag',
    },
  },
};
