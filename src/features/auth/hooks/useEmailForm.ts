import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { getLanguage } from '@/i18n';
import { useRequestSignInCodeMutation } from '@/store/accountApi';

import { getSignInErrorMessage } from '../utils/getSignInErrorMessage';

export function useEmailForm(initialEmail: string): { formik: FormikProps<{ email: string }>; requestError?: string } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestSignInCode, request] = useRequestSignInCodeMutation();

  const formik = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: string().trim().required(t('auth.emailInvalid')).email(t('auth.emailInvalid')) }),
    async onSubmit(values) {
      const email = values.email.trim();
      const { error } = await requestSignInCode({ email, language: getLanguage() });
      if (!error) navigation.navigate('SignIn', { email });
    },
  });

  return { formik, requestError: request.error && getSignInErrorMessage(request.error) };
}
