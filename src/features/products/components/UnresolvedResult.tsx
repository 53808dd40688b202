import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, LoadingState, type MascotMood, RowGroup } from '@/components';
import { heroColors, spacing } from '@/theme';

import { IngredientCheckRow } from './IngredientCheckRow';
import { ResultLayout } from './ResultLayout';
import { SubmissionRow } from './SubmissionRow';
import type { UnresolvedLookup, UnresolvedStatus } from '../hooks/useFoodLookup';

interface StatusPresentation {
  icon: LucideIcon;
  mood: MascotMood;
  canRetry?: boolean;
  canSubmit?: boolean;
}

const PRESENTATIONS: Record<UnresolvedStatus, StatusPresentation> = {
  loading: { icon: Search, mood: 'searching' },
  notFound: { icon: SearchX, mood: 'searching', canSubmit: true },
  offline: { icon: WifiOff, mood: 'sleepy', canSubmit: true },
  providerUnavailable: { icon: CloudOff, mood: 'sleepy', canRetry: true, canSubmit: true },
  serverError: { icon: CircleAlert, mood: 'worried', canRetry: true },
  storageError: { icon: CircleAlert, mood: 'worried', canRetry: true },
  missing: { icon: SearchX, mood: 'searching' },
};

/** The result while there is no ingredient list to judge. */
export function UnresolvedResult({ lookup: { status, barcode, retry } }: { lookup: UnresolvedLookup }): ReactElement {
  const { t } = useTranslation();
  const { icon, mood, canRetry, canSubmit } = PRESENTATIONS[status];

  return (
    <ResultLayout
      palette={heroColors}
      headline={{
        icon,
        mood,
        label: t(`products.lookup.${status}.label`),
        title: t(`products.lookup.${status}.title`),
      }}
    >
      <View style={styles.text}>
        {barcode !== null && <AppText variant="section">{t('products.barcode.value', { barcode })}</AppText>}
        <AppText tone="muted">{t(`products.lookup.${status}.message`)}</AppText>
      </View>
      {status === 'loading' && <LoadingState rowCount={2} />}
      <RowGroup>
        {canRetry && <ListRow icon={RotateCw} title={t('common.retry')} hasChevron={false} onPress={retry} />}
        <IngredientCheckRow barcode={barcode} />
        {canSubmit && <SubmissionRow barcode={barcode} />}
      </RowGroup>
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingVertical: spacing.xs },
});
