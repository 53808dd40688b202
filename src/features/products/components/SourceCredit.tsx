import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable, useOpenUrl } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { formatDisplayDate } from '@/i18n/format';
import type { Product } from '@/services/database/products';
import { sizes, useAppTheme } from '@/theme';

export function SourceCredit({
  product: { source, sourceUrl, status, updatedAt },
}: {
  product: Product;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openUrl = useOpenUrl();

  const content = (
    <>
      <View style={styles.row}>
        <AppText variant="captionStrong" tone={sourceUrl ? 'primary' : 'muted'} align="center" style={styles.name}>
          {t(`products.source.${status === 'pending' ? 'pending' : source}`)}
        </AppText>
        {sourceUrl !== null && <ExternalLink size={14} color={colors.primary} />}
      </View>
      <AppText variant="caption" tone="muted" align="center">
        {t('products.source.updated', { date: formatDisplayDate(getLocalDate(updatedAt)) })}
      </AppText>
    </>
  );

  if (!sourceUrl) return <View style={styles.credit}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(sourceUrl)} style={styles.credit}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { justifyContent: 'center', minHeight: sizes.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
