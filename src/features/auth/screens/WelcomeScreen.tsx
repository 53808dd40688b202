import { FormikProvider } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Button, FormTextField, Screen } from '@/components';
import { useAppSelector, usePreferences } from '@/store/hooks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { WelcomeHero } from '../components/WelcomeHero';
import { useEmailForm } from '../hooks/useEmailForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { hasSignedInBefore } = usePreferences();
  const expiredAccount = useAppSelector((state) => state.session.account);
  const { formik, requestError } = useEmailForm(expiredAccount?.email ?? '');

  return (
    <Screen isFullBleed statusBarStyle="light">
      <WelcomeHero greeting={t(hasSignedInBefore ? 'auth.returnGreeting' : 'auth.greeting')} />
      <View style={styles.content}>
        <AppText role="heading" variant="verdict">
          {t('auth.headline')}
        </AppText>
        {expiredAccount ? (
          <Banner tone="primary" message={t('auth.sessionExpired')} />
        ) : (
          <AppText tone="muted">{t('auth.tagline')}</AppText>
        )}
        <FormikProvider value={formik}>
          <FormTextField
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.email')}
            isLabelHidden
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={formik.submitForm}
          />
        </FormikProvider>
        {requestError ? <Banner tone="error" message={requestError} /> : null}
        <Button label={t('auth.sendCode')} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
      </View>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((document) => (
          <Button
            key={document}
            variant="text"
            size="compact"
            label={t(`auth.${document}`)}
            onPress={() => navigation.navigate('LegalDocument', { document })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.xxl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingTop: spacing.xs },
});
