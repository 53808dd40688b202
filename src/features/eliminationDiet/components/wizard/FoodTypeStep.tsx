import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, Field, OptionCard, WrapRow } from '@/components';
import type { Pet } from '@/domain/records';
import { PetAvatar } from '@/features/pets';
import { usePets } from '@/store/petHooks';

import { StepHeading } from './StepHeading';
import { useOpenDiet } from '../../hooks/useRunningDiet';
import { FOOD_TYPES, type PlanFormValues } from '../../utils/planForm';

export function FoodTypeStep({ pet, canChangePet }: { pet: Pet; canChangePet: boolean }): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PlanFormValues>();
  const editablePets = usePets().filter(({ isReadOnly }) => !isReadOnly);
  const openDiet = useOpenDiet(pet.id);

  return (
    <>
      <StepHeading
        title={t('eliminationDiet.wizard.foodTypeTitle', { name: pet.name })}
        message={t('eliminationDiet.wizard.foodTypeMessage')}
      />
      {canChangePet && editablePets.length > 1 && (
        <Field label={t('pets.choosePet')}>
          <WrapRow>
            {editablePets.map((option) => (
              <Chip
                key={option.id}
                role="radio"
                label={option.name}
                leading={<PetAvatar pet={option} size={32} />}
                isSelected={option.id === pet.id}
                onPress={() => setFieldValue('petId', option.id)}
              />
            ))}
          </WrapRow>
        </Field>
      )}
      {FOOD_TYPES.map((foodType) => (
        <OptionCard
          key={foodType}
          title={t(`eliminationDiet.wizard.${foodType}.option`)}
          subtitle={t(`eliminationDiet.wizard.${foodType}.optionHint`)}
          isSelected={values.foodType === foodType}
          onPress={() => setFieldValue('foodType', foodType)}
        />
      ))}
      {openDiet && <Banner message={t('eliminationDiet.wizard.replacesDiet')} />}
    </>
  );
}
