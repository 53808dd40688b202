import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, RowGroup, Section, useMutationFeedback } from '@/components';
import type { DayGroup } from '@/domain/groupByDay';
import type { Scan } from '@/domain/records';
import { formatRelativeDay } from '@/i18n/format';
import type { ScannedFood } from '@/services/database/scans';
import { useDeleteScanMutation, useRestoreScanMutation } from '@/store/scansApi';
import { spacing, useAppTheme } from '@/theme';

import { ScanRow } from './ScanRow';

export function ScanDay({ day }: { day: DayGroup<ScannedFood> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const reportMutation = useMutationFeedback();
  const [deleteScan] = useDeleteScanMutation();
  const [restoreScan] = useRestoreScanMutation();

  function removeScan(scan: Scan): Promise<boolean> {
    return reportMutation(deleteScan(scan.id), {
      message: t('scanHistory.removed'),
      onUndo: () => reportMutation(restoreScan(scan)),
    });
  }

  return (
    <View style={styles.day}>
      <Section title={formatRelativeDay(day.date)}>
        <RowGroup>
          {day.items.map(({ scan, sources }) => (
            <ScanRow
              key={scan.id}
              scan={scan}
              sources={sources}
              action={
                <IconButton
                  icon={X}
                  variant="plain"
                  color={colors.onSurfaceVariant}
                  label={t('scanHistory.remove', { name: scan.name })}
                  onPress={() => removeScan(scan)}
                />
              }
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.md },
});
