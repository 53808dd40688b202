import { ALLERGENS, findAllergenByName, listCommonestAllergens, searchAllergens } from '@/domain/allergens';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Allergy, Species } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatAllergen } from '@/i18n/allergens';

const LIST_SEPARATOR_PATTERN = /[,;/&+]|\s(?:and|or|und|oder)\s/i;

export type AllergenChoice = Pick<Allergy, 'allergenId' | 'freeText'>;

interface PickerSection {
  title: string;
  choices: AllergenChoice[];
}

function createCatalogueChoice(allergenId: string): AllergenChoice {
  return { allergenId, freeText: null };
}

function listCatalogueSections(species: Species): PickerSection[] {
  const commonestIds = listCommonestAllergens(species).map(({ id }) => id);
  const otherIds = ALLERGENS.map(({ id }) => id)
    .filter((id) => !commonestIds.includes(id))
    .sort((first, second) => formatAllergen(first).localeCompare(formatAllergen(second)));
  return [
    { title: i18n.t(`allergies.commonest.${species}`), choices: commonestIds.map(createCatalogueChoice) },
    { title: i18n.t('allergies.all'), choices: otherIds.map(createCatalogueChoice) },
  ];
}

export function listPickerSections(species: Species, searchText: string): PickerSection[] {
  // Free text matches literally, so "beef, wheat" as one allergy would match no label.
  const terms = [...new Set(searchText.split(LIST_SEPARATOR_PATTERN).map((term) => term.trim()))].filter(Boolean);
  if (terms.length === 0) return listCatalogueSections(species);

  const matchingIds = [...new Set(terms.flatMap(searchAllergens).map(({ id }) => id))];
  // A catalogue entry matches every synonym and language, so its name is not offered as free text.
  const freeTexts = terms.filter((term) => !findAllergenByName(term) && term.length <= MAX_LINE_LENGTH);
  return [
    { title: i18n.t('allergies.matches'), choices: matchingIds.map(createCatalogueChoice) },
    { title: i18n.t('allergies.freeText'), choices: freeTexts.map((freeText) => ({ allergenId: null, freeText })) },
  ].filter((section) => section.choices.length > 0);
}
