import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ButtonRow,
  Card,
  IconButton,
  ListRow,
  RowGroup,
  SegmentedControl,
  useAnnouncement,
  useMutationFeedback,
} from '@/components';
import { ALLERGY_STATUSES } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatAllergy } from '@/i18n/allergens';
import { playSuccessHaptic } from '@/services/haptics';
import { createRecordId } from '@/services/ids';
import { useDeleteAllergyMutation, useSaveAllergyMutation } from '@/store/allergiesApi';
import { spacing, useAppTheme } from '@/theme';

import type { ProposalReview } from '../hooks/useAllergenAssistant';

interface ProposalCardProps extends ProposalReview {
  petId: string;
  onSkipChange: (isSkipped: boolean) => void;
}

export function ProposalCard({ petId, proposal, allergy, isSkipped, onSkipChange }: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const reportMutation = useMutationFeedback();
  const [saveAllergy] = useSaveAllergyMutation();
  const [deleteAllergy] = useDeleteAllergyMutation();
  const [id] = useState(createRecordId);
  const [status, setStatus] = useState(proposal.status);
  const { allergenId, freeText, passage } = proposal;
  const allergen = formatAllergy(proposal);
  useAnnouncement(allergy && t('allergies.saved', { allergen }));

  // The card shows the success itself, because a toast would cover the next card's buttons.
  async function addAllergy(): Promise<void> {
    if (await reportMutation(saveAllergy({ id, petId, allergenId, freeText, status, note: null }))) playSuccessHaptic();
  }

  async function undoDecision(): Promise<void> {
    onSkipChange(false);
    if (allergy) await reportMutation(deleteAllergy(allergy.id));
  }

  if (allergy || isSkipped) {
    const decision = allergy
      ? joinDetails([t('allergies.added'), t(`allergies.status.${allergy.status}`)])
      : t('aiHelp.proposals.skipped');
    return (
      <RowGroup>
        <ListRow
          icon={allergy ? Check : Minus}
          tone={allergy ? 'success' : 'neutral'}
          title={allergen}
          subtitle={decision}
          action={<IconButton icon={Undo2} label={t('aiHelp.proposals.undo', { allergen })} onPress={undoDecision} />}
        />
      </RowGroup>
    );
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="section">
          {allergen}
        </AppText>
        {freeText ? (
          <AppText variant="caption" tone="muted">
            {t('allergies.freeTextHint')}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.passage, { borderLeftColor: colors.primary }]}>
        <AppText tone="muted">{t('aiHelp.proposals.passage', { passage })}</AppText>
      </View>
      <SegmentedControl
        label={t('allergies.statusLabel')}
        isLabelHidden
        options={ALLERGY_STATUSES.map((value) => ({ value, label: t(`allergies.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label={t('aiHelp.proposals.skip')}
          aria-label={t('aiHelp.proposals.skipAllergen', { allergen })}
          onPress={() => onSkipChange(true)}
        />
        <Button
          size="compact"
          label={t('common.add')}
          aria-label={t('aiHelp.proposals.addAllergen', { allergen })}
          onPress={addAllergy}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  passage: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
