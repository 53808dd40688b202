import Minus from 'lucide-react-native/icons/minus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, ListRow } from '@/components';
import { parseLocalDate } from '@/domain/dates';
import type { DayGroup } from '@/domain/groupByDay';
import type { DiaryEntry } from '@/domain/records';
import { formatRelativeDay } from '@/i18n/format';
import { getToneColors, radii, sizes, spacing, useAppTheme } from '@/theme';

import { findWorstTolerance, TOLERANCE_STYLES } from '../utils/tolerances';

const EMPTY_DAY_STYLE = { icon: Minus, tone: 'neutral' } as const;

function WeekDay({ day, isToday }: { day: DayGroup<DiaryEntry>; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const tolerance = findWorstTolerance(day.items);
  const { icon: Icon, tone } = tolerance ? TOLERANCE_STYLES[tolerance] : EMPTY_DAY_STYLE;
  const { foreground, background } = getToneColors(colors, tone);
  const status = tolerance ? t(`diary.tolerance.${tolerance}`) : t('diary.noEntries');

  return (
    <View accessible role="img" aria-label={`${formatRelativeDay(day.date)}: ${status}`} style={styles.day}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon size={sizes.icon} color={tolerance ? foreground : colors.outline} />
      </View>
      <AppText variant={isToday ? 'captionStrong' : 'caption'} tone={isToday ? 'primary' : 'muted'}>
        {parseLocalDate(day.date).getDate()}
      </AppText>
    </View>
  );
}

interface WeekCardProps {
  /** Ends with today. */
  weekDays: DayGroup<DiaryEntry>[];
  onOpenTriggers: () => void;
}

/** Shows the worst entry of each day. */
export function WeekCard({ weekDays, onOpenTriggers }: WeekCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card tint="purple" style={styles.card}>
      <AppText role="heading" variant="section">
        {t('diary.lastWeek')}
      </AppText>
      <View style={styles.days}>
        {weekDays.map((day) => (
          <WeekDay key={day.date} day={day} isToday={day === weekDays.at(-1)} />
        ))}
      </View>
      <View>
        <Divider />
        <ListRow
          icon={ScanSearch}
          title={t('diary.triggers.title')}
          subtitle={t('diary.triggers.subtitle')}
          onPress={onOpenTriggers}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, maxWidth: sizes.iconTile },
  circle: { alignItems: 'center', justifyContent: 'center', width: '100%', aspectRatio: 1, borderRadius: radii.pill },
});
