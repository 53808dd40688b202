import type { LocalDate, Reminder } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatChallengedFood, formatPlanFood } from '@/features/eliminationDiet';
import { i18n } from '@/i18n';
import { formatAllergy } from '@/i18n/allergens';
import { formatDisplayDate, formatList } from '@/i18n/format';
import type { Diet } from '@/services/database/diets';
import type { PetProfile } from '@/services/database/pets';
import type { Account } from '@/store/sessionSlice';

import { formatDocumentFooter, formatMedicationDetails, formatPetDetails } from './documentLabels';

export interface CardFacts {
  pet: PetProfile;
  owner: Pick<Account, 'displayName' | 'phoneNumber'>;
  diet: Diet | undefined;
  medications: Reminder[];
  weightText: string | null;
  today: LocalDate;
}

interface CardLine {
  /** Set in bold before `text`. */
  term?: string | null;
  text?: string | null;
}

export interface CardSection {
  title: string;
  /** Draws the section as a tinted box. */
  tone?: 'error' | 'primary';
  lines: CardLine[];
}

/** Every text of the card. The screen, the image and the PDF all render it, so they cannot disagree. */
export interface CardContent {
  eyebrow: string;
  title: string;
  subtitle: string;
  sections: CardSection[];
  footer: string;
}

export type MissingFact = 'ownerPhone' | 'vetPhone' | 'allergies' | 'weight' | 'chipNumber';

function createAllergySection({ allergies }: PetProfile): CardSection {
  if (allergies.length === 0) {
    return { title: i18n.t('emergencyCard.allergies'), lines: [{ text: i18n.t('emergencyCard.noneRecorded') }] };
  }
  return {
    title: i18n.t('emergencyCard.doNotFeed'),
    tone: 'error',
    lines: allergies.map((allergy) => ({
      term: formatAllergy(allergy),
      text: joinDetails([i18n.t(`allergies.statusInline.${allergy.status}`), allergy.note]),
    })),
  };
}

function listDietLines(diet: Diet, today: LocalDate): CardLine[] {
  const { plan, trialFoods } = diet;
  const food = formatPlanFood(plan);
  const challengedFood = formatChallengedFood(diet);
  const instruction =
    plan.startDate > today
      ? i18n.t('emergencyCard.feedOnlyFrom', { food, date: formatDisplayDate(plan.startDate) })
      : i18n.t('emergencyCard.feedOnly', { food });

  const lines: CardLine[] = [{ term: instruction }];
  if (trialFoods.length > 0) {
    lines.push({ text: i18n.t('emergencyCard.trialFoods', { foods: formatList(trialFoods.map(({ name }) => name)) }) });
  }
  if (challengedFood) lines.push({ text: i18n.t('emergencyCard.challenge', { allergen: challengedFood }) });
  return lines;
}

function listMedicationLines(medications: Reminder[]): CardLine[] {
  if (medications.length === 0) return [{ text: i18n.t('emergencyCard.noneRecorded') }];
  return medications.map((medication) => ({ term: medication.title, text: formatMedicationDetails(medication) }));
}

function createContactLine(name: string | null, phoneNumber: string | null): CardLine {
  return { term: name, text: name && phoneNumber ? `· ${phoneNumber}` : phoneNumber };
}

export function createCardContent({ pet, owner, diet, medications, weightText, today }: CardFacts): CardContent {
  const sections: CardSection[] = [
    createAllergySection(pet),
    { title: i18n.t('emergencyCard.diet'), tone: 'primary', lines: diet ? listDietLines(diet, today) : [] },
    { title: i18n.t('emergencyCard.medication'), lines: listMedicationLines(medications) },
    { title: i18n.t('pets.notes'), lines: [{ text: pet.notes }] },
    { title: i18n.t('pets.vet'), lines: [createContactLine(pet.vetName, pet.vetPhone)] },
    { title: i18n.t('emergencyCard.owner'), lines: [createContactLine(owner.displayName, owner.phoneNumber)] },
    { title: i18n.t('emergencyCard.microchip'), lines: [{ text: pet.chipNumber }] },
  ];
  return {
    eyebrow: i18n.t('emergencyCard.eyebrow'),
    title: pet.name,
    subtitle: joinDetails([formatPetDetails(pet, today), weightText]),
    sections: sections.filter(({ lines }) => lines.some(({ term, text }) => term || text)),
    footer: formatDocumentFooter(today),
  };
}

/** Returns the most important fact first. */
export function listMissingFacts({ pet, owner, weightText }: CardFacts): MissingFact[] {
  const missingFacts: MissingFact[] = [];
  if (!owner.phoneNumber) missingFacts.push('ownerPhone');
  if (!pet.vetPhone) missingFacts.push('vetPhone');
  if (pet.allergies.length === 0) missingFacts.push('allergies');
  if (!weightText) missingFacts.push('weight');
  if (!pet.chipNumber) missingFacts.push('chipNumber');
  return missingFacts;
}
