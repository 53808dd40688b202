import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components';

import { AiErrorBanner } from './AiErrorBanner';
import { AssistantIntro } from './AssistantIntro';

export function ReportForm({ petName, error }: { petName: string; error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormikContext();

  return (
    <>
      {error ? (
        <AiErrorBanner error={error} fallbackMessage={t('aiHelp.report.fallback')} />
      ) : (
        <AssistantIntro
          mood={isSubmitting ? 'searching' : 'idle'}
          title={t('aiHelp.report.title')}
          message={t('aiHelp.report.message', { name: petName })}
        />
      )}
      <FormTextField
        name="report"
        label={t('aiHelp.report.label')}
        placeholder={t('aiHelp.report.placeholder')}
        hint={t('aiHelp.report.hint')}
        multiline
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 200 },
});
