import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Card, ListRow, Pill, WrapRow } from '@/components';
import { type ClassifiedVaccination, isVaccinationDue, type VaccinationStatus } from '@/domain/vaccinations';
import { formatDisplayDate } from '@/i18n/format';
import { spacing, type Tone } from '@/theme';

import { VaccinationReminderButton } from './VaccinationReminderButton';

const STATUS_TONES: Record<VaccinationStatus, Tone> = {
  overdue: 'error',
  due: 'warning',
  current: 'success',
  undated: 'primary',
  renewed: 'neutral',
};

interface VaccinationCardProps {
  vaccination: ClassifiedVaccination;
  isReadOnly: boolean;
  onEdit: () => void;
  onRenew: () => void;
}

export function VaccinationCard({ vaccination, isReadOnly, onEdit, onRenew }: VaccinationCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, givenOn, dueOn, status } = vaccination;
  const tone = STATUS_TONES[status];
  const hasDueDate = dueOn !== null && status !== 'renewed' && status !== 'undated';

  return (
    <Card style={[styles.card, !hasDueDate && styles.singleRow]}>
      <ListRow
        icon={Syringe}
        tone={tone}
        title={name}
        subtitle={t('healthRecords.vaccinations.given', { date: formatDisplayDate(givenOn) })}
        onPress={isReadOnly ? undefined : onEdit}
      />
      {hasDueDate && (
        <WrapRow>
          <Pill
            tone={tone}
            label={t(`healthRecords.vaccinations.status.${status}`, { date: formatDisplayDate(dueOn) })}
          />
        </WrapRow>
      )}
      {hasDueDate && !isReadOnly && (
        <View style={styles.actions}>
          <ButtonRow>
            <VaccinationReminderButton vaccination={vaccination} />
            {isVaccinationDue(vaccination) && (
              <Button
                variant="secondary"
                size="compact"
                label={t('healthRecords.vaccinations.renew')}
                onPress={onRenew}
              />
            )}
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingTop: spacing.xs },
  actions: { paddingTop: spacing.xs },
  singleRow: { paddingBottom: spacing.xs },
});
