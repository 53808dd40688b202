import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Mascot } from './mascot/Mascot';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

interface LoadingStateProps {
  /** Shown with Plum above the rows, for a wait that the user will notice. */
  message?: string;
  rowCount?: number;
}

export function LoadingState({ message, rowCount = 3 }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-busy aria-label={message ?? t('common.loading')}>
      {message ? (
        <View style={styles.message}>
          <Mascot mood="searching" size={128} />
          <AppText tone="muted" align="center">
            {message}
          </AppText>
        </View>
      ) : null}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
              <View style={styles.lines}>
                <Skeleton width="55%" height={14} />
                <Skeleton width="80%" height={10} />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
