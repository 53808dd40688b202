import { type AllergenChoice, findAllergenIds, splitAllergenNames } from '@/domain/allergenChoices';
import { ALLERGENS, findAllergenByName, listCommonestAllergens, searchAllergens } from '@/domain/allergens';
import type { Species } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatAllergen } from '@/i18n/allergens';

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
  const names = splitAllergenNames(searchText);
  if (names.length === 0) return listCatalogueSections(species);

  const matchingIds = [
    ...new Set([...names.flatMap(findAllergenIds), ...names.flatMap(searchAllergens).map(({ id }) => id)]),
  ];
  // A catalogue entry matches every synonym and language, so its name is not offered as free text.
  const freeTexts = names.filter((name) => !findAllergenByName(name));
  return [
    { title: i18n.t('allergies.matches'), choices: matchingIds.map(createCatalogueChoice) },
    { title: i18n.t('allergies.freeText'), choices: freeTexts.map((freeText) => ({ allergenId: null, freeText })) },
  ].filter((section) => section.choices.length > 0);
}
