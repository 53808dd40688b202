import { FormikProvider } from 'formik';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormSubmitButton, NavigationHeader, Screen, Section } from '@/components';
import { IngredientCleanup } from '@/features/aiHelp';
import { BarcodeField, IngredientsField, WholeListField } from '@/features/products';
import { useIsOnline } from '@/services/appLifecycle';
import type { EditedSubmission } from '@/store/submissionsApi';

import { PhotoField } from './PhotoField';
import { ProductFields } from './ProductFields';
import { useSubmissionForm } from '../hooks/useSubmissionForm';
import type { SubmissionParams } from '../utils/submissionForm';

interface SubmissionFormProps {
  params: SubmissionParams;
  previous: EditedSubmission | null;
}

export function SubmissionForm({ params, previous }: SubmissionFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formik, mode, attachPhoto } = useSubmissionForm(params, previous);
  // For a known product the ingredient list is what needs input, so it comes first.
  const isProductKnown = formik.initialValues.barcode !== '' && formik.initialValues.name !== '';
  const productSection = (
    <Section title={t('submissions.form.product')}>
      <BarcodeField />
      <ProductFields />
    </Section>
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t(`submissions.form.titles.${mode}`)} />}
        footer={
          <FormSubmitButton icon={Send} label={t(isOnline ? 'submissions.form.send' : 'submissions.form.sendLater')} />
        }
      >
        {previous?.rejectReason ? (
          <Banner
            tone="warning"
            icon={MessageSquareText}
            title={t('submissions.form.rejectReason')}
            message={previous.rejectReason}
          />
        ) : (
          <Banner
            icon={Users}
            message={t(mode === 'correction' ? 'submissions.form.correctionIntro' : 'submissions.form.intro')}
          />
        )}
        {!isOnline && <Banner tone="neutral" icon={WifiOff} message={t('submissions.form.offline')} />}
        {!isProductKnown && productSection}
        <Section title={t('submissions.form.panel')}>
          <PhotoField previous={previous} onPick={attachPhoto} />
          <IngredientsField hint={t('submissions.form.ingredientsHint')} />
          <IngredientCleanup name="ingredientsText" />
          {formik.values.isWholeList !== undefined && <WholeListField />}
        </Section>
        {isProductKnown && productSection}
      </Screen>
    </FormikProvider>
  );
}
