import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Touchable, useToast } from '@/components';
import { sizes } from '@/theme';

const OPEN_DATA_URL = 'https://world.openpetfoodfacts.org';

export function OpenDataCredit(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function openWebsite(): Promise<unknown> {
    return openURL(OPEN_DATA_URL).catch(() => showToast({ message: t('common.errorMessage'), tone: 'error' }));
  }

  return (
    <Touchable role="link" onPress={openWebsite} style={styles.link}>
      <AppText variant="footnote" tone="muted" align="center" style={styles.text}>
        {t('foodSearch.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  text: { textDecorationLine: 'underline' },
});
