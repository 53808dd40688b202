import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Pet } from '@/domain/records';
import { foldSearchText, listSearchWords } from '@/services/catalogue/searchText';
import { type RecentFood, removeDuplicateFoods } from '@/services/database/diaryEntries';
import type { Product } from '@/services/database/products';
import { useSearchProductsQuery } from '@/store/catalogueApi';
import { useListRecentFoodsQuery } from '@/store/diaryApi';
import { useListPersonalFoodsQuery } from '@/store/personalFoodsApi';

const MAX_RECENT_FOOD_COUNT = 3;
const MAX_SUGGESTION_COUNT = 5;

export interface FoodSuggestion extends RecentFood {
  source: 'recent' | 'saved' | Product['source'];
  brand?: string;
}

/** Returns the recent foods, saved foods and catalogue products that match `typedText`, in that order. */
export function useFoodSuggestions({ id: petId, species }: Pet, typedText: string): FoodSuggestion[] {
  const { currentData: recentFoods = [] } = useListRecentFoodsQuery(petId);
  const { data: savedFoods = [] } = useListPersonalFoodsQuery();
  const { data: products = [] } = useSearchProductsQuery({
    typedText: typedText.slice(0, MAX_LINE_LENGTH),
    species,
    limit: MAX_SUGGESTION_COUNT,
  });
  const words = listSearchWords(typedText);
  const isMatch = (name: string): boolean => words.every((word) => foldSearchText(name).includes(word));

  const recentSuggestions = recentFoods
    .filter(({ foodText }) => isMatch(foodText))
    .slice(0, MAX_RECENT_FOOD_COUNT)
    .map((food): FoodSuggestion => ({ ...food, source: 'recent' }));
  const savedSuggestions = savedFoods
    .filter(({ name }) => isMatch(name))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name, barcode }): FoodSuggestion => ({
      source: 'saved',
      foodText: name,
      productBarcode: barcode,
      personalFoodId: id,
      amountGrams: null,
    }));
  const productSuggestions = products.map(({ barcode, name, brand, source }): FoodSuggestion => ({
    source,
    brand,
    foodText: name.slice(0, MAX_LINE_LENGTH),
    productBarcode: barcode,
    personalFoodId: null,
    amountGrams: null,
  }));
  const suggestions = removeDuplicateFoods([...recentSuggestions, ...savedSuggestions, ...productSuggestions]);
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
