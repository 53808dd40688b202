import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Section } from '@/components';
import { getFoodKey } from '@/domain/foodKey';
import type { RecentFood } from '@/services/database/diaryEntries';
import { spacing } from '@/theme';

/** A chip opens the editor with its food and amount, so that Save is the second tap. */
export function RecentFoods({ petId, foods }: { petId: string; foods: RecentFood[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(food: RecentFood): void {
    navigation.navigate('DiaryEntryEditor', {
      petId,
      foodText: food.foodText,
      productBarcode: food.productBarcode ?? undefined,
      personalFoodId: food.personalFoodId ?? undefined,
      amountGrams: food.amountGrams ?? undefined,
    });
  }

  return (
    <Section title={t('diary.logAgain')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {foods.map((food) => (
          <View key={getFoodKey(food, food.foodText)} style={styles.item}>
            <Chip
              icon={Plus}
              label={food.foodText}
              aria-label={t('diary.logFoodAgain', { food: food.foodText })}
              onPress={() => openEditor(food)}
            />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  item: { maxWidth: 260 },
});
