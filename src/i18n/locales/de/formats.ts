import type { formats as englishFormats } from '../en/formats';

export const formats: typeof englishFormats = {
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  list: '{{leading}} und {{last}}',
};
