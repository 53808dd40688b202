import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation, useDiscardGuard, useToast } from '@/components';
import { createProductSchema, parseProductFormValues, type ProductFormValues } from '@/features/submissions';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { isNoLongerPendingError, useDecideSubmissionMutation } from '@/store/moderationApi';
import type { ApiSchemas } from '@/types/ApiSchemas';

type ReviewMode = 'view' | 'edit' | 'reject';

interface SubmissionReview {
  /** The moderator's edits. Submitting it approves them. */
  formik: FormikProps<ProductFormValues>;
  mode: ReviewMode;
  setMode: (mode: ReviewMode) => void;
  isDeciding: boolean;
  approveSubmission: () => Promise<void>;
  rejectSubmission: (reason: string) => Promise<void>;
  cancelEditing: () => Promise<void>;
}

export function useSubmissionReview(submission: ApiSchemas['Submission']): SubmissionReview {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const [decideSubmission, { isLoading: isDeciding }] = useDecideSubmissionMutation();
  const [mode, setMode] = useState<ReviewMode>('view');
  const { id: submissionId, barcode, name, brand, species, ingredientsText } = submission;

  async function sendDecision(decision: ApiSchemas['ModerationDecision']): Promise<void> {
    const { error } = await decideSubmission({ barcode, decision });
    if (error && !isNoLongerPendingError(error)) return showToast({ tone: 'error', message: getErrorMessage(error) });

    if (error) showToast({ tone: 'error', message: t('moderation.review.alreadyDecided') });
    else showToast({ message: t(`moderation.review.outcomes.${decision.action}`) });
    // The moderator can leave during a slow request.
    if (navigation.isFocused()) navigation.goBack();
  }

  const formik = useFormik<ProductFormValues>({
    initialValues: { name, brand, species, ingredientsText },
    validationSchema: createProductSchema,
    onSubmit: (values) => sendDecision({ action: 'edit', submissionId, product: parseProductFormValues(values) }),
  });
  useDiscardGuard(formik);

  async function cancelEditing(): Promise<void> {
    if (formik.dirty && !(await confirmDiscard())) return;
    formik.resetForm();
    setMode('view');
  }

  return {
    formik,
    mode,
    setMode,
    isDeciding,
    cancelEditing,
    approveSubmission: () => sendDecision({ action: 'approve', submissionId }),
    rejectSubmission: (reason) => sendDecision({ action: 'reject', submissionId, reason }),
  };
}
