export const formats = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  list: '{{leading}} and {{last}}',
};
