import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListRow, RowGroup } from '@/components';
import type { Verdict } from '@/domain/verdict';
import type { PetProfile } from '@/services/database/pets';

import {
  type FlaggedIngredient,
  formatHitReasons,
  HIT_STYLES,
  removeRepeatedIngredients,
} from '../utils/flaggedIngredients';
import { formatExcerpt } from '../utils/formatExcerpt';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 30;

interface HitListProps {
  pet: PetProfile;
  verdict: Verdict;
  ingredients: FlaggedIngredient[];
  onExplain: (ingredient: FlaggedIngredient) => void;
}

export function HitList({ pet, verdict, ingredients, onExplain }: HitListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = removeRepeatedIngredients(ingredients);

  return (
    <>
      <RowGroup>
        {rows.slice(0, rowCount).map((row) => (
          <ListRow
            key={`${row.kind} ${row.ingredient}`}
            {...HIT_STYLES[row.kind]}
            title={formatExcerpt(row.ingredient)}
            subtitle={formatHitReasons(row.hits)}
            onPress={() => onExplain(row)}
          />
        ))}
        {rows.length > rowCount && (
          <Button
            variant="text"
            size="compact"
            label={t('products.hits.showMore', { count: Math.min(rows.length - rowCount, PAGE_ROW_COUNT) })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        <ListRow
          icon={Search}
          title={t('products.findFood', { name: pet.name })}
          onPress={() => navigation.navigate('FoodSearch', { petId: pet.id })}
        />
      </RowGroup>
      {verdict.isFlavoringOnly && (
        <Banner title={t('products.notes.flavoringTitle')} message={t('products.notes.flavoring')} />
      )}
      {verdict.hasHydrolyzedMatch && (
        <Banner
          icon={Stethoscope}
          title={t('products.notes.hydrolyzedTitle')}
          message={t('products.notes.hydrolyzed')}
        />
      )}
    </>
  );
}
