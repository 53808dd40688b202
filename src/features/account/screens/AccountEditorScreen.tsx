import { FormikProvider, useFormik } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  createTextSchema,
  FormSubmitButton,
  FormTextField,
  ListRow,
  NavigationHeader,
  RowGroup,
  Screen,
  useDiscardGuard,
  useMutationFeedback,
} from '@/components';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH } from '@/domain/limits';
import { trimToNull } from '@/domain/text';
import { useUpdateAccountMutation } from '@/store/accountApi';
import { useAccount } from '@/store/hooks';
import type { ScreenProps } from '@/types/navigation';

export function AccountEditorScreen({ navigation }: ScreenProps<'AccountEditor'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const reportMutation = useMutationFeedback();
  const [updateAccount] = useUpdateAccountMutation();

  const formik = useFormik({
    initialValues: { displayName: account.displayName, phoneNumber: account.phoneNumber ?? '' },
    validationSchema: object({
      displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).required(t('account.editor.nameRequired')),
      phoneNumber: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
    }),
    async onSubmit({ displayName, phoneNumber }) {
      const mutation = updateAccount({ displayName: displayName.trim(), phoneNumber: trimToNull(phoneNumber) });
      const isSaved = await reportMutation(mutation, { message: t('common.saved') });
      // The user can leave the screen during a slow request.
      if (isSaved && navigation.isFocused()) navigation.goBack();
    },
  });
  useDiscardGuard(formik);

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t('account.editor.title')} />}
        footer={<FormSubmitButton label={t('common.save')} />}
      >
        <FormTextField
          name="displayName"
          label={t('account.editor.name')}
          hint={t('account.editor.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          name="phoneNumber"
          label={t('account.editor.phoneNumber')}
          hint={t('account.editor.phoneNumberHint')}
          inputMode="tel"
          autoComplete="tel"
          isOptional
        />
        <RowGroup>
          <ListRow icon={Mail} tone="neutral" title={account.email} subtitle={t('account.editor.emailHint')} />
        </RowGroup>
      </Screen>
    </FormikProvider>
  );
}
