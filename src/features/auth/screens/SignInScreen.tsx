import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, NavigationHeader, Screen } from '@/components';
import type { ScreenProps } from '@/types/navigation';

import { CodeField } from '../components/CodeField';
import { useCodeForm } from '../hooks/useCodeForm';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useCodeForm(email);
  const canResend = form.resendDelaySeconds === 0;

  return (
    <Screen header={<NavigationHeader />}>
      <AppText role="heading" variant="title">
        {t('auth.codeTitle')}
      </AppText>
      <AppText tone="muted">{t('auth.codeMessage', { email })}</AppText>
      <CodeField code={form.code} error={form.errorMessage} onChangeText={form.changeCode} />
      <Button label={t('auth.signIn')} isLoading={form.isVerifying} onPress={form.submitCode} />
      <Button
        variant="text"
        label={canResend ? t('auth.resend') : t('auth.resendCountdown', { seconds: form.resendDelaySeconds })}
        isDisabled={!canResend}
        onPress={form.resendCode}
      />
    </Screen>
  );
}
