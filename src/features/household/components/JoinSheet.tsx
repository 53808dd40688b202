import { FormikProvider, useFormik } from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button, FormTextField, Sheet, useToast } from '@/components';
import { useJoinHouseholdMutation } from '@/store/householdApi';

import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../utils/invites';

/** It stays mounted while closed, so a typed code survives a dismissal. */
export function JoinSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [joinHousehold] = useJoinHouseholdMutation();
  const lengthMessage = t('household.join.codeLength', { length: INVITE_CODE_LENGTH });

  const formik = useFormik({
    initialValues: { inviteCode: '' },
    validationSchema: object({
      inviteCode: string().transform(parseInviteCode).required(lengthMessage).length(INVITE_CODE_LENGTH, lengthMessage),
    }),
    // Validating on blur would clear the server's message.
    validateOnBlur: false,
    async onSubmit({ inviteCode }, { setFieldError }) {
      const { error } = await joinHousehold(parseInviteCode(inviteCode));
      if (error) return setFieldError('inviteCode', getHouseholdErrorMessage(error));
      onClose();
      showToast({ message: t('household.join.done') });
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet isVisible={isVisible} title={t('household.join.title')} onClose={onClose}>
        <FormTextField
          name="inviteCode"
          icon={KeyRound}
          label={t('household.invite.title')}
          hint={t('household.join.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={formik.submitForm}
        />
        <Button label={t('household.join.confirm')} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
      </Sheet>
    </FormikProvider>
  );
}
