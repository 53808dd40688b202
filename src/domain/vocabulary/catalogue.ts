/** `animalProduct` holds egg, dairy and insects; `other` holds yeast and seaweed. */
export type AllergenFamily =
  | 'mammal'
  | 'poultry'
  | 'fish'
  | 'shellfish'
  | 'animalProduct'
  | 'grain'
  | 'legume'
  | 'vegetable'
  | 'fruit'
  | 'seed'
  | 'other';

/** Allergy records store these keys, so a key is never renamed or removed. */
export const CATALOGUE = {
  beef: { family: 'mammal', en: 'Beef', de: 'Rind' },
  lamb: { family: 'mammal', en: 'Lamb', de: 'Lamm' },
  pork: { family: 'mammal', en: 'Pork', de: 'Schwein' },
  goat: { family: 'mammal', en: 'Goat', de: 'Ziege' },
  horse: { family: 'mammal', en: 'Horse', de: 'Pferd' },
  rabbit: { family: 'mammal', en: 'Rabbit', de: 'Kaninchen' },
  venison: { family: 'mammal', en: 'Venison', de: 'Hirsch' },
  buffalo: { family: 'mammal', en: 'Buffalo', de: 'Büffel' },
  kangaroo: { family: 'mammal', en: 'Kangaroo', de: 'Känguru' },
  poultry: { family: 'poultry', en: 'Poultry', de: 'Geflügel' },
  chicken: { family: 'poultry', en: 'Chicken', de: 'Huhn' },
  turkey: { family: 'poultry', en: 'Turkey', de: 'Pute' },
  duck: { family: 'poultry', en: 'Duck', de: 'Ente' },
  goose: { family: 'poultry', en: 'Goose', de: 'Gans' },
  quail: { family: 'poultry', en: 'Quail', de: 'Wachtel' },
  pheasant: { family: 'poultry', en: 'Pheasant', de: 'Fasan' },
  partridge: { family: 'poultry', en: 'Partridge', de: 'Rebhuhn' },
  pigeon: { family: 'poultry', en: 'Pigeon', de: 'Taube' },
  guineaFowl: { family: 'poultry', en: 'Guinea fowl', de: 'Perlhuhn' },
  ostrich: { family: 'poultry', en: 'Ostrich', de: 'Strauß' },
  fish: { family: 'fish', en: 'Fish', de: 'Fisch' },
  salmon: { family: 'fish', en: 'Salmon', de: 'Lachs' },
  tuna: { family: 'fish', en: 'Tuna', de: 'Thunfisch' },
  trout: { family: 'fish', en: 'Trout', de: 'Forelle' },
  cod: { family: 'fish', en: 'Cod', de: 'Kabeljau' },
  herring: { family: 'fish', en: 'Herring', de: 'Hering' },
  mackerel: { family: 'fish', en: 'Mackerel', de: 'Makrele' },
  sardine: { family: 'fish', en: 'Sardine', de: 'Sardine' },
  anchovy: { family: 'fish', en: 'Anchovy', de: 'Sardelle' },
  pollock: { family: 'fish', en: 'Pollock', de: 'Seelachs' },
  haddock: { family: 'fish', en: 'Haddock', de: 'Schellfisch' },
  hake: { family: 'fish', en: 'Hake', de: 'Seehecht' },
  plaice: { family: 'fish', en: 'Plaice', de: 'Scholle' },
  shellfish: { family: 'shellfish', en: 'Shellfish', de: 'Schalentiere' },
  shrimp: { family: 'shellfish', en: 'Shrimp', de: 'Garnele' },
  crab: { family: 'shellfish', en: 'Crab', de: 'Krabbe' },
  krill: { family: 'shellfish', en: 'Krill', de: 'Krill' },
  mussel: { family: 'shellfish', en: 'Mussel', de: 'Muschel' },
  squid: { family: 'shellfish', en: 'Squid', de: 'Tintenfisch' },
  egg: { family: 'animalProduct', en: 'Egg', de: 'Ei' },
  dairy: { family: 'animalProduct', en: 'Dairy', de: 'Milch' },
  insect: { family: 'animalProduct', en: 'Insects', de: 'Insekten' },
  grain: { family: 'grain', en: 'Grain', de: 'Getreide' },
  gluten: { family: 'grain', en: 'Gluten', de: 'Gluten' },
  wheat: { family: 'grain', en: 'Wheat', de: 'Weizen' },
  corn: { family: 'grain', en: 'Corn', de: 'Mais' },
  rice: { family: 'grain', en: 'Rice', de: 'Reis' },
  barley: { family: 'grain', en: 'Barley', de: 'Gerste' },
  oat: { family: 'grain', en: 'Oats', de: 'Hafer' },
  rye: { family: 'grain', en: 'Rye', de: 'Roggen' },
  millet: { family: 'grain', en: 'Millet', de: 'Hirse' },
  sorghum: { family: 'grain', en: 'Sorghum', de: 'Sorghum' },
  soy: { family: 'legume', en: 'Soy', de: 'Soja' },
  pea: { family: 'legume', en: 'Pea', de: 'Erbse' },
  chickpea: { family: 'legume', en: 'Chickpea', de: 'Kichererbse' },
  lentil: { family: 'legume', en: 'Lentil', de: 'Linse' },
  bean: { family: 'legume', en: 'Bean', de: 'Bohne' },
  lupin: { family: 'legume', en: 'Lupin', de: 'Lupine' },
  peanut: { family: 'legume', en: 'Peanut', de: 'Erdnuss' },
  alfalfa: { family: 'legume', en: 'Alfalfa', de: 'Luzerne' },
  potato: { family: 'vegetable', en: 'Potato', de: 'Kartoffel' },
  sweetPotato: { family: 'vegetable', en: 'Sweet potato', de: 'Süßkartoffel' },
  tapioca: { family: 'vegetable', en: 'Tapioca', de: 'Tapioka' },
  carrot: { family: 'vegetable', en: 'Carrot', de: 'Karotte' },
  pumpkin: { family: 'vegetable', en: 'Pumpkin', de: 'Kürbis' },
  beet: { family: 'vegetable', en: 'Beet', de: 'Rübe' },
  tomato: { family: 'vegetable', en: 'Tomato', de: 'Tomate' },
  spinach: { family: 'vegetable', en: 'Spinach', de: 'Spinat' },
  apple: { family: 'fruit', en: 'Apple', de: 'Apfel' },
  banana: { family: 'fruit', en: 'Banana', de: 'Banane' },
  blueberry: { family: 'fruit', en: 'Blueberry', de: 'Heidelbeere' },
  cranberry: { family: 'fruit', en: 'Cranberry', de: 'Cranberry' },
  coconut: { family: 'fruit', en: 'Coconut', de: 'Kokosnuss' },
  flaxseed: { family: 'seed', en: 'Flaxseed', de: 'Leinsamen' },
  sunflower: { family: 'seed', en: 'Sunflower', de: 'Sonnenblume' },
  rapeseed: { family: 'seed', en: 'Rapeseed', de: 'Raps' },
  buckwheat: { family: 'seed', en: 'Buckwheat', de: 'Buchweizen' },
  quinoa: { family: 'seed', en: 'Quinoa', de: 'Quinoa' },
  yeast: { family: 'other', en: 'Yeast', de: 'Hefe' },
  seaweed: { family: 'other', en: 'Seaweed', de: 'Algen' },
} satisfies Record<string, { family: AllergenFamily; en: string; de: string }>;

export type AllergenId = keyof typeof CATALOGUE;

export const ALLERGEN_IDS = Object.keys(CATALOGUE) as AllergenId[];

const GROUP_IDS: AllergenId[] = ['poultry', 'fish', 'shellfish', 'grain', 'gluten'];

/** Returns the allergens of `families`, without the group allergens. */
export function listFamilyMembers(...families: AllergenFamily[]): AllergenId[] {
  return ALLERGEN_IDS.filter((id) => families.includes(CATALOGUE[id].family) && !GROUP_IDS.includes(id));
}

export const MEMBER_IDS_BY_GROUP: Partial<Record<AllergenId, AllergenId[]>> = {
  poultry: listFamilyMembers('poultry'),
  fish: listFamilyMembers('fish'),
  shellfish: listFamilyMembers('shellfish'),
  grain: ['gluten', ...listFamilyMembers('grain')],
  gluten: ['wheat', 'barley', 'rye', 'oat'],
};
