import { listFamilyMembers } from './catalogue';
import type { AllergenFamily, AllergenId } from './catalogue';

export type VagueTermId =
  | 'poultry'
  | 'game'
  | 'meat'
  | 'organ'
  | 'tissue'
  | 'animalDerivatives'
  | 'animalFat'
  | 'broth'
  | 'gravy'
  | 'gelatine'
  | 'animalProtein'
  | 'hydrolysate'
  | 'flavouring'
  | 'oilsAndFats'
  | 'fat'
  | 'oil'
  | 'vegetableOil'
  | 'fish'
  | 'shellfish'
  | 'seafood'
  | 'cereals'
  | 'flour'
  | 'bran'
  | 'starch'
  | 'vegetables'
  | 'vegetableDerivatives'
  | 'bakery'
  | 'lecithin'
  | 'fruit'
  | 'seeds'
  | 'protein'
  | 'fibre'
  | 'derivatives';

interface VagueTerm {
  mayContain: AllergenId[];
  /** A source of these families in the same phrase makes the term specific. Uncatalogued plants count as `other`. */
  specifiedBy: AllergenFamily[];
  /** Beside one of these terms, only that one counts: "farine de viande" is meat and not flour. */
  narrowedBy?: VagueTermId[];
  /** The term that replaces this one beside "animal" or "vegetable". */
  byOrigin?: { animalOrigin?: VagueTermId; plantOrigin?: VagueTermId };
  /** Whether the term belongs to the food that it is listed under: "beef (heart, liver)". */
  isPart?: boolean;
  /** Whether the term is complete in itself, so that a source must be linked to it by "of". */
  isCategory?: boolean;
  /** Whether the term is not an entry's main substance, and so costs no quality points. */
  isMinor?: boolean;
  /** Whether the term is so common in other text that, without an origin, it counts only as a whole list entry. */
  isGeneric?: boolean;
}

const ANIMALS: AllergenFamily[] = ['mammal', 'poultry', 'fish', 'shellfish'];
const PLANTS: AllergenFamily[] = ['grain', 'legume', 'vegetable', 'fruit', 'seed', 'other'];
const ANY_SOURCE: AllergenFamily[] = [...ANIMALS, 'animalProduct', ...PLANTS];
const MEAT_TERMS: VagueTermId[] = ['meat', 'organ', 'game', 'poultry', 'animalDerivatives'];

const MEAT_IDS = listFamilyMembers('mammal', 'poultry');
const MEAT_AND_FISH_IDS = listFamilyMembers('mammal', 'poultry', 'fish');
const GAME_IDS: AllergenId[] = [
  'venison',
  'pork',
  'rabbit',
  'duck',
  'goose',
  'quail',
  'pheasant',
  'partridge',
  'pigeon',
  'guineaFowl',
];
const GRAIN_IDS = listFamilyMembers('grain');
const CROP_IDS = listFamilyMembers('grain', 'legume', 'vegetable', 'seed');
const OIL_CROP_IDS: AllergenId[] = ['soy', 'corn', 'sunflower', 'rapeseed', 'flaxseed', 'coconut'];

export const VAGUE_TERMS: Record<VagueTermId, VagueTerm> = {
  poultry: { mayContain: listFamilyMembers('poultry'), specifiedBy: ['poultry'], isPart: true },
  game: { mayContain: GAME_IDS, specifiedBy: [] },
  meat: { mayContain: MEAT_IDS, specifiedBy: ANIMALS, narrowedBy: ['game'], isPart: true },
  organ: { mayContain: MEAT_IDS, specifiedBy: ANIMALS, narrowedBy: ['game'], isPart: true },
  // Plants have these too: skin, flesh, rind.
  tissue: { mayContain: MEAT_IDS, specifiedBy: ANY_SOURCE, narrowedBy: ['game', 'fruit'], isPart: true },
  animalDerivatives: {
    mayContain: MEAT_IDS,
    specifiedBy: ['mammal', 'poultry'],
    byOrigin: { plantOrigin: 'derivatives' },
    isCategory: true,
  },
  animalFat: { mayContain: MEAT_IDS, specifiedBy: ANIMALS },
  broth: {
    mayContain: MEAT_IDS,
    specifiedBy: [...ANIMALS, 'vegetable'],
    narrowedBy: ['game', 'vegetables'],
    byOrigin: { plantOrigin: 'vegetables' },
    isPart: true,
    isMinor: true,
  },
  gravy: {
    mayContain: MEAT_IDS,
    specifiedBy: ANY_SOURCE,
    byOrigin: { animalOrigin: 'broth', plantOrigin: 'vegetables' },
    isGeneric: true,
    isMinor: true,
  },
  gelatine: { mayContain: MEAT_IDS, specifiedBy: ANIMALS, isMinor: true },
  animalProtein: { mayContain: MEAT_AND_FISH_IDS, specifiedBy: ANIMALS },
  hydrolysate: {
    mayContain: MEAT_AND_FISH_IDS,
    specifiedBy: ANY_SOURCE,
    narrowedBy: [...MEAT_TERMS, 'gelatine', 'starch'],
    isPart: true,
    byOrigin: { animalOrigin: 'animalProtein', plantOrigin: 'vegetableDerivatives' },
  },
  flavouring: {
    mayContain: MEAT_AND_FISH_IDS,
    specifiedBy: ANY_SOURCE,
    byOrigin: { plantOrigin: 'vegetableDerivatives' },
    isMinor: true,
  },
  oilsAndFats: {
    mayContain: [...MEAT_AND_FISH_IDS, ...OIL_CROP_IDS],
    specifiedBy: [],
    byOrigin: { animalOrigin: 'animalProtein', plantOrigin: 'vegetableOil' },
  },
  fat: {
    mayContain: [...MEAT_AND_FISH_IDS, ...OIL_CROP_IDS],
    specifiedBy: ANY_SOURCE,
    narrowedBy: ['game'],
    byOrigin: { animalOrigin: 'animalFat', plantOrigin: 'vegetableOil' },
    isPart: true,
  },
  oil: {
    mayContain: [...MEAT_AND_FISH_IDS, ...OIL_CROP_IDS],
    specifiedBy: ANY_SOURCE,
    byOrigin: { animalOrigin: 'animalProtein', plantOrigin: 'vegetableOil' },
  },
  vegetableOil: { mayContain: OIL_CROP_IDS, specifiedBy: PLANTS },
  fish: { mayContain: listFamilyMembers('fish'), specifiedBy: ['fish'], isPart: true },
  shellfish: { mayContain: listFamilyMembers('shellfish'), specifiedBy: ['shellfish'], isPart: true },
  seafood: { mayContain: listFamilyMembers('fish', 'shellfish'), specifiedBy: [] },
  cereals: { mayContain: GRAIN_IDS, specifiedBy: ['grain'], isPart: true },
  flour: {
    mayContain: GRAIN_IDS,
    specifiedBy: ANY_SOURCE,
    narrowedBy: [...MEAT_TERMS, 'vegetables'],
    byOrigin: { animalOrigin: 'animalDerivatives', plantOrigin: 'vegetableDerivatives' },
  },
  bran: { mayContain: GRAIN_IDS, specifiedBy: PLANTS, isPart: true },
  starch: { mayContain: [...GRAIN_IDS, 'potato', 'pea', 'tapioca'], specifiedBy: PLANTS, isPart: true },
  vegetables: { mayContain: listFamilyMembers('legume', 'vegetable'), specifiedBy: [] },
  vegetableDerivatives: { mayContain: CROP_IDS, specifiedBy: PLANTS },
  bakery: { mayContain: [...GRAIN_IDS, 'egg', 'dairy'], specifiedBy: [] },
  lecithin: {
    mayContain: ['soy', 'egg', 'sunflower', 'rapeseed'],
    specifiedBy: ['legume', 'seed', 'animalProduct'],
    isMinor: true,
  },
  fruit: { mayContain: listFamilyMembers('fruit'), specifiedBy: PLANTS, isPart: true, isMinor: true },
  seeds: { mayContain: listFamilyMembers('seed'), specifiedBy: PLANTS, isPart: true, isMinor: true },
  protein: {
    mayContain: [...MEAT_AND_FISH_IDS, ...CROP_IDS],
    isGeneric: true,
    specifiedBy: ANY_SOURCE,
    narrowedBy: MEAT_TERMS,
    byOrigin: { animalOrigin: 'animalProtein', plantOrigin: 'vegetableDerivatives' },
    isPart: true,
  },
  fibre: {
    mayContain: CROP_IDS,
    isGeneric: true,
    specifiedBy: PLANTS,
    byOrigin: { plantOrigin: 'vegetableDerivatives' },
  },
  derivatives: {
    mayContain: [...MEAT_IDS, ...CROP_IDS],
    isGeneric: true,
    specifiedBy: ANY_SOURCE,
    byOrigin: { animalOrigin: 'animalDerivatives', plantOrigin: 'vegetableDerivatives' },
  },
};

/** A group allergen's own word is also a vague term for the group's members. */
export const VAGUE_TERM_IDS_BY_GROUP: Partial<Record<AllergenId, VagueTermId>> = {
  poultry: 'poultry',
  fish: 'fish',
  shellfish: 'shellfish',
  grain: 'cereals',
  gluten: 'cereals',
};
