import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Section, SegmentedControl } from '@/components';
import type { Reminder } from '@/domain/records';
import { spacing } from '@/theme';

import { OccurrenceRow } from './OccurrenceRow';
import { OfflineDoseBanner } from './OfflineDoseBanner';
import { PermissionBanner } from './PermissionBanner';
import { useTodayOccurrences } from '../hooks/useTodayOccurrences';
import { REMINDER_TYPES } from '../utils/reminderTypes';

interface ReminderListHeaderProps {
  hasActiveReminders: boolean;
  type: Reminder['type'];
  onTypeChange: (type: Reminder['type']) => void;
}

export function ReminderListHeader({ hasActiveReminders, type, onTypeChange }: ReminderListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const occurrences = useTodayOccurrences();

  return (
    <View style={styles.header}>
      <PermissionBanner hasActiveReminders={hasActiveReminders} />
      <OfflineDoseBanner petReminders={occurrences} />
      {occurrences.length > 0 && (
        <Section title={t('formats.today')}>
          <RowGroup>
            {occurrences.map((occurrence) => (
              <OccurrenceRow key={occurrence.key} occurrence={occurrence} />
            ))}
          </RowGroup>
        </Section>
      )}
      <SegmentedControl
        label={t('reminders.editor.type')}
        isLabelHidden
        options={REMINDER_TYPES.map((value) => ({ value, label: t(`reminders.${value}.list`) }))}
        value={type}
        onChange={onTypeChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingBottom: spacing.md },
});
