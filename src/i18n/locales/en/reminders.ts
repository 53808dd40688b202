export const reminders = {
  schedule: {
    none: 'on {{date}} at {{times}}',
    daily: 'daily at {{times}}',
    weekly: 'every {{weekday}} at {{times}}',
    monthly: 'monthly on day {{day}} at {{times}}',
    from: 'from {{date}}',
    until: 'until {{date}}',
    weekdays: {
      sunday: 'Sunday',
      monday: 'Monday',
      tuesday: 'Tuesday',
      wednesday: 'Wednesday',
      thursday: 'Thursday',
      friday: 'Friday',
      saturday: 'Saturday',
    },
  },
};
