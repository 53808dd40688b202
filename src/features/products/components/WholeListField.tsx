import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, Field, RowGroup, useFormField } from '@/components';

/** The Formik field `isWholeList`. A list that is cut off can give a wrong green. */
export function WholeListField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<boolean>('isWholeList');
  const title = t('scanner.check.wholeList');

  return (
    <Field label={title} isLabelHidden error={error}>
      <RowGroup>
        <CheckboxRow title={title} subtitle={t('scanner.check.wholeListHint')} value={value} onChange={setValue} />
      </RowGroup>
    </Field>
  );
}
