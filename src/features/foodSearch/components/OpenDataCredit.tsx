import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Touchable, useOpenUrl } from '@/components';
import { OPEN_DATA_URL } from '@/domain/openData';
import { sizes } from '@/theme';

export function OpenDataCredit(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Touchable role="link" onPress={() => openUrl(OPEN_DATA_URL)} style={styles.link}>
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
