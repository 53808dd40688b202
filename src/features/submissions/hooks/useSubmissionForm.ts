import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useConfirm, useDiscardGuard, useMutationFeedback, useToast } from '@/components';
import { joinRecognizedText } from '@/domain/verdict';
import { useServices } from '@/services/AppServices';
import type { Product } from '@/services/database/products';
import type { Submission } from '@/services/database/submissions';
import { createRecordId } from '@/services/ids';
import { useGetFoodSourcesQuery } from '@/store/productsApi';
import { useSubmitProductMutation } from '@/store/submissionsApi';
import type { ScreenProps } from '@/types/navigation';

import {
  createSubmissionFormValues,
  createSubmissionSchema,
  parseSubmissionFormValues,
  repeatsProduct,
  type SubmissionFormValues,
  type SubmissionParams,
} from '../utils/submissionForm';

type FormMode = 'newProduct' | 'missingIngredients' | 'correction' | 'edit';

interface SubmissionFormState {
  formik: FormikProps<SubmissionFormValues>;
  mode: FormMode;
  /** Sets the photo, and fills the ingredient list with its text. It asks before replacing a list. */
  attachPhoto: (uri: string) => Promise<void>;
}

function getFormMode(previous: Submission | null, product: Product | null | undefined): FormMode {
  if (previous) return 'edit';
  if (!product) return 'newProduct';
  return product.ingredientsText ? 'correction' : 'missingIngredients';
}

export function useSubmissionForm(params: SubmissionParams, previous: Submission | null): SubmissionFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ProductSubmission'>['navigation']>();
  const { textRecognizer } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportMutation = useMutationFeedback();
  const [submitProduct] = useSubmitProductMutation();
  const { data: sources } = useGetFoodSourcesQuery({ productBarcode: params.barcode ?? null, personalFoodId: null });

  const formik = useFormik({
    initialValues: createSubmissionFormValues(params, previous),
    validationSchema: createSubmissionSchema,
    async onSubmit(values, { setFieldError }) {
      const draft = { ...parseSubmissionFormValues(values), id: createRecordId(), previousId: previous?.id };
      if (sources?.product?.status === 'approved' && repeatsProduct(draft, sources.product)) {
        return setFieldError('ingredientsText', t('submissions.form.unchanged'));
      }
      const isSaved = await reportMutation(submitProduct(draft), { message: t('submissions.form.saved') });
      if (isSaved) navigation.popTo('MySubmissions');
    },
  });
  useDiscardGuard(formik);

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('submissions.photo.replaceTitle'),
      message: t('submissions.photo.replaceMessage'),
      confirmLabel: t('submissions.photo.replaceConfirm'),
      cancelLabel: t('submissions.photo.replaceCancel'),
    });
  }

  async function attachPhoto(uri: string): Promise<void> {
    await formik.setFieldValue('photoUri', uri);
    const text = await textRecognizer.recognizeText(uri).then(joinRecognizedText, () => '');
    const previousText = formik.values.ingredientsText;
    if (!text) return showToast({ tone: 'neutral', message: t('submissions.photo.noText') });
    if (previousText.trim() && !(await confirmReplacement())) return;
    // The user may have typed during the recognition.
    await formik.setValues((values) =>
      values.ingredientsText === previousText
        ? { ...values, photoUri: uri, ingredientsText: text, isWholeList: false }
        : values,
    );
    showToast({ tone: 'neutral', message: t('submissions.photo.recognized') });
  }

  return { formik, mode: getFormMode(previous, sources?.product), attachPhoto };
}
