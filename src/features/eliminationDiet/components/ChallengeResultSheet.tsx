import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  Banner,
  Button,
  FormDateField,
  FormSegmentedControl,
  FormSheet,
  FormSubmitButton,
  useMutationFeedback,
} from '@/components';
import type { Challenge } from '@/domain/records';
import type { PetProfile } from '@/services/database/pets';
import { useToday } from '@/services/useToday';
import { useDeleteChallengeMutation, useSaveChallengeMutation } from '@/store/eliminationDietApi';

import { useAllergyOffer } from '../hooks/useAllergyOffer';
import { getDayNumber } from '../utils/dietDays';
import { formatInlineIngredient } from '../utils/dietLabels';
import { CHALLENGE_LENGTH_DAYS } from '../utils/dietRules';

const OUTCOMES = ['reacted', 'tolerated'] as const;

interface ChallengeResultSheetProps {
  pet: PetProfile;
  challenge: Challenge;
  onClose: () => void;
}

export function ChallengeResultSheet({ pet, challenge, onClose }: ChallengeResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const reportMutation = useMutationFeedback();
  const offerAllergy = useAllergyOffer(pet);
  const [saveChallenge] = useSaveChallengeMutation();
  const [deleteChallenge] = useDeleteChallengeMutation();

  const formik = useFormik({
    initialValues: { outcome: challenge.outcome, endDate: challenge.endDate ?? today },
    validationSchema: object({ outcome: string().required(t('eliminationDiet.challenge.outcomeRequired')) }),
    async onSubmit(values) {
      const mutation = saveChallenge({ ...challenge, ...values });
      const isSaved = await reportMutation(mutation, { message: t('eliminationDiet.challenge.resultSaved') });
      if (!isSaved) return;
      onClose();
      if (values.outcome === 'reacted') await offerAllergy(challenge.allergenId);
    },
  });
  const lengthDays = CHALLENGE_LENGTH_DAYS[pet.species];
  const isPremature =
    formik.values.outcome === 'tolerated' && getDayNumber(challenge, formik.values.endDate) < lengthDays;

  async function removeChallenge(): Promise<void> {
    onClose();
    await reportMutation(deleteChallenge(challenge), {
      message: t('eliminationDiet.challenge.deleted'),
      onUndo: () => reportMutation(saveChallenge(challenge)),
    });
  }

  return (
    <FormikProvider value={formik}>
      <FormSheet
        title={t('eliminationDiet.challenge.name', { allergen: formatInlineIngredient(challenge.allergenId) })}
        onClose={onClose}
      >
        <FormSegmentedControl
          name="outcome"
          label={t('eliminationDiet.challenge.outcome')}
          options={OUTCOMES.map((value) => ({ value, label: t(`eliminationDiet.challenge.outcomes.${value}`) }))}
        />
        {isPremature && <Banner tone="warning" message={t('eliminationDiet.challenge.premature', { lengthDays })} />}
        <FormDateField
          name="endDate"
          label={t('eliminationDiet.challenge.endDate')}
          minDate={challenge.startDate}
          maxDate={today}
        />
        <FormSubmitButton label={t('common.save')} />
        <Button variant="destructiveText" label={t('eliminationDiet.challenge.delete')} onPress={removeChallenge} />
      </FormSheet>
    </FormikProvider>
  );
}
