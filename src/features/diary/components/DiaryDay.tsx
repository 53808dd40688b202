import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, Pill, RowGroup, Section } from '@/components';
import { formatLocalTime } from '@/domain/dates';
import type { DayGroup } from '@/domain/groupByDay';
import type { DiaryEntry } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { isOutsideDiet } from '@/features/eliminationDiet';
import { formatDisplayNumber, formatDisplayTime, formatRelativeDay } from '@/i18n/format';
import type { Diet } from '@/services/database/diets';
import { sizes, spacing } from '@/theme';

import { TOLERANCE_STYLES } from '../utils/tolerances';

interface DiaryDayProps {
  day: DayGroup<DiaryEntry>;
  diet: Diet | null;
  /** Omit it for a read-only pet. */
  onPressEntry?: (entry: DiaryEntry) => void;
}

export function DiaryDay({ day, diet, onPressEntry }: DiaryDayProps): ReactElement {
  const { t } = useTranslation();

  function formatDetails({ date, amountGrams, symptoms }: DiaryEntry): string {
    return joinDetails([
      formatDisplayTime(formatLocalTime(new Date(date))),
      amountGrams !== null && t('diary.grams', { amount: formatDisplayNumber(amountGrams) }),
      symptoms,
    ]);
  }

  return (
    <View style={styles.day}>
      <Section title={formatRelativeDay(day.date)}>
        <RowGroup>
          {day.items.map((entry) => (
            <View key={entry.id}>
              <ListRow
                {...TOLERANCE_STYLES[entry.tolerance]}
                title={entry.foodText}
                subtitle={formatDetails(entry)}
                trailing={
                  <AppText variant="captionStrong" tone={TOLERANCE_STYLES[entry.tolerance].tone}>
                    {t(`diary.tolerance.${entry.tolerance}`)}
                  </AppText>
                }
                hasChevron={false}
                onPress={onPressEntry && (() => onPressEntry(entry))}
              />
              {isOutsideDiet(diet, entry) && (
                <View style={styles.warning}>
                  <Pill tone="warning" icon={CalendarX} label={t('diary.diet.outside')} />
                </View>
              )}
            </View>
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md },
  warning: { flexDirection: 'row', paddingLeft: sizes.iconTile + spacing.md, paddingBottom: spacing.md },
});
