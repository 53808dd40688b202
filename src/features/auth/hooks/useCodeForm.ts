import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { getLanguage } from '@/i18n';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from '@/store/accountApi';

import { getSignInErrorMessage } from '../utils/getSignInErrorMessage';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '../utils/signInCode';

/** An address gets five codes an hour, so the button waits while the email is on its way. */
const RESEND_DELAY_SECONDS = 30;

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  resendDelaySeconds: number;
  changeCode: (text: string) => void;
  submitCode: () => Promise<void>;
  resendCode: () => Promise<void>;
}

export function useCodeForm(email: string): CodeForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [verifySignInCode, { isLoading: isVerifying }] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendDelaySeconds, setResendDelaySeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (resendDelaySeconds === 0) return;
    const timeout = setTimeout(() => setResendDelaySeconds(resendDelaySeconds - 1), 1000);
    return () => clearTimeout(timeout);
  }, [resendDelaySeconds]);

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setErrorMessage(t('auth.errors.codeIncomplete'));
    const { error } = await verifySignInCode({ email, code: enteredCode });
    if (!error) return;
    setErrorMessage(getSignInErrorMessage(error));
    setResendDelaySeconds(0);
  }

  function changeCode(text: string): void {
    const nextCode = parseSignInCode(text);
    if (nextCode === code || isVerifying) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestSignInCode({ email, language: getLanguage() });
    if (error) return setErrorMessage(getSignInErrorMessage(error));
    setCode('');
    setErrorMessage(undefined);
    setResendDelaySeconds(RESEND_DELAY_SECONDS);
    showToast({ message: t('auth.codeResent') });
  }

  return {
    code,
    errorMessage,
    isVerifying,
    resendDelaySeconds,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
