import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { FoodReference } from '@/domain/records';
import { computeQualityScore } from '@/domain/verdict';
import { TrialFoodNotice } from '@/features/eliminationDiet';
import { verdictColors } from '@/theme';
import type { RootStackParamList } from '@/types/navigation';

import { CautionList } from './CautionList';
import { FoodActions } from './FoodActions';
import { FoodTitle } from './FoodTitle';
import { HitList } from './HitList';
import { IngredientsCard } from './IngredientsCard';
import { IngredientSheet } from './IngredientSheet';
import { PetVerdictSwitcher } from './PetVerdictSwitcher';
import { ProfilePrompt } from './ProfilePrompt';
import { QualityCard } from './QualityCard';
import { ResultLayout } from './ResultLayout';
import { SaveFoodSheet } from './SaveFoodSheet';
import { SourceCredit } from './SourceCredit';
import { useFoodVerdict } from '../hooks/useFoodVerdict';
import type { SavedFoodDraft } from '../hooks/useSavedFoodForm';
import type { FlaggedIngredient } from '../utils/flaggedIngredients';
import type { ResolvedFood } from '../utils/resolveFood';

interface FoodResultProps {
  food: ResolvedFood;
  checkedList: RootStackParamList['ScanResult']['checkedList'];
}

export function FoodResult({ food, checkedList }: FoodResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pet, verdict, description, flaggedIngredients, cautions, mood } = useFoodVerdict(food);
  const [explainedIngredient, setExplainedIngredient] = useState<FlaggedIngredient | null>(null);
  const [savePurpose, setSavePurpose] = useState<'save' | 'addToDiary' | null>(null);
  const { analysis } = food;
  const { icon, label, title, level } = description;
  const palette = verdictColors[level];
  const unknownReason = analysis.unknownReason ?? verdict.unknownReason;
  const quality = computeQualityScore(analysis);

  function openDiaryEditor(foodText: string, { productBarcode, personalFoodId }: FoodReference): void {
    if (!pet) return;
    navigation.navigate('DiaryEntryEditor', {
      petId: pet.id,
      foodText,
      productBarcode: productBarcode ?? undefined,
      personalFoodId: personalFoodId ?? undefined,
    });
  }

  function addToDiary(): void {
    // A diary entry refers to its food, so a checked list is saved first.
    if (food.unsavedText) setSavePurpose('addToDiary');
    else openDiaryEditor(food.name, food.reference);
  }

  function handleSaved({ id, name, barcode }: SavedFoodDraft): void {
    setSavePurpose(null);
    if (savePurpose === 'addToDiary') openDiaryEditor(name, { productBarcode: barcode, personalFoodId: id });
  }

  return (
    <ResultLayout
      palette={palette}
      headline={{ icon, label, title, mood }}
      petSwitcher={pet && <PetVerdictSwitcher analysis={analysis} foreground={palette.foreground} />}
      secondaryAction={pet && !pet.isReadOnly ? { label: t('products.addToDiary'), onPress: addToDiary } : undefined}
    >
      <CautionList cautions={cautions} />
      <FoodTitle food={food} />
      {pet && <TrialFoodNotice pet={pet} food={{ ...food.reference, name: food.name }} />}
      <ProfilePrompt pet={pet} />
      {pet && flaggedIngredients.length > 0 && (
        <HitList pet={pet} verdict={verdict} ingredients={flaggedIngredients} onExplain={setExplainedIngredient} />
      )}
      {unknownReason && <Banner tone="neutral" message={t(`products.unknownReasons.${unknownReason}`)} />}
      {analysis.displayText !== '' && (
        <IngredientsCard analysis={analysis} ingredients={flaggedIngredients} onExplain={setExplainedIngredient} />
      )}
      {quality && <QualityCard quality={quality} />}
      <FoodActions food={food} checkedList={checkedList} onSave={() => setSavePurpose('save')} />
      {food.product && <SourceCredit product={food.product} />}

      {pet && explainedIngredient && (
        <IngredientSheet
          ingredient={explainedIngredient}
          petName={pet.name}
          onClose={() => setExplainedIngredient(null)}
        />
      )}
      {checkedList && savePurpose && (
        <SaveFoodSheet
          food={food}
          checkedList={checkedList}
          onClose={() => setSavePurpose(null)}
          onSaved={handleSaved}
        />
      )}
    </ResultLayout>
  );
}
