import { string, type StringSchema } from 'yup';

import { i18n } from '@/i18n';
import { formatDisplayNumber } from '@/i18n/format';

/** The rule for an optional text field. Add `.required(message)` for a required one. */
export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, i18n.t('errors.tooLong', { max: formatDisplayNumber(maxLength) }));
}
