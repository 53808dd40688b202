import { FormikProvider } from 'formik';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner, Button, ButtonRow, FormSubmitButton, IconButton, NavigationHeader, Screen } from '@/components';
import { IngredientsField } from '@/features/products';
import { ProductFields } from '@/features/submissions';
import type { ScreenProps } from '@/types/navigation';

import { ProductTextCard } from '../components/ProductTextCard';
import { RejectionSheet } from '../components/RejectionSheet';
import { ReviewPhoto } from '../components/ReviewPhoto';
import { VerdictImpact } from '../components/VerdictImpact';
import { useSubmissionReview } from '../hooks/useSubmissionReview';

export function SubmissionReviewScreen({ route }: ScreenProps<'SubmissionReview'>): ReactElement {
  const { t } = useTranslation();
  const { submission, currentProduct } = route.params;
  const { formik, mode, setMode, isDeciding, approveSubmission, rejectSubmission, cancelEditing } =
    useSubmissionReview(submission);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isEditing = mode === 'edit';

  function startEditing(): void {
    setMode('edit');
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const navigationHeader = isEditing ? (
    <NavigationHeader title={t('moderation.review.editTitle')} leading="close" onBack={cancelEditing} />
  ) : (
    <NavigationHeader
      title={t(currentProduct ? 'moderation.queue.correction' : 'moderation.queue.newProduct')}
      action={<IconButton icon={Pencil} label={t('common.edit')} isDisabled={isDeciding} onPress={startEditing} />}
    />
  );
  const footer = isEditing ? (
    <FormSubmitButton label={t('moderation.review.approveEdits')} />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('moderation.review.reject')}
        isDisabled={isDeciding}
        onPress={() => setMode('reject')}
      />
      <Button
        label={t('moderation.review.approve')}
        isLoading={isDeciding && mode === 'view'}
        onPress={approveSubmission}
      />
    </ButtonRow>
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        header={
          <>
            {navigationHeader}
            {submission.hasPhoto && <ReviewPhoto submissionId={submission.id} />}
          </>
        }
        footer={footer}
        scrollRef={scrollRef}
      >
        {!submission.hasPhoto && <Banner tone="neutral" icon={ImageOff} message={t('moderation.review.noPhoto')} />}
        {isEditing ? (
          <>
            <IngredientsField />
            <ProductFields />
          </>
        ) : (
          <>
            <ProductTextCard title={t('moderation.review.submitted')} product={submission} />
            <VerdictImpact submittedText={submission.ingredientsText} currentProduct={currentProduct} />
          </>
        )}
        {currentProduct && <ProductTextCard title={t('moderation.review.current')} product={currentProduct} />}
        {mode === 'reject' && <RejectionSheet onReject={rejectSubmission} onClose={() => setMode('view')} />}
      </Screen>
    </FormikProvider>
  );
}
