import { getDatePart } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatDocumentFooter, formatMedicationDetails, formatPetDetails } from '@/features/emergencyCard';
import { i18n } from '@/i18n';
import { formatAllergy } from '@/i18n/allergens';
import { formatDisplayDate } from '@/i18n/format';
import { html, type Html } from '@/services/documents/html';
import { renderPrintDocument } from '@/services/documents/renderPrintDocument';
import { printColors } from '@/theme';

import { renderDiarySections } from './renderDiarySections';
import { renderDietSection } from './renderDietSection';
import { renderWeightSection } from './renderWeightSection';
import { renderTable, renderTruncationNote } from './reportElements';
import type { VetReport } from './VetReport';

const MAX_PAST_MEDICATION_COUNT = 10;

const STYLES = html`
  <style>
    h2 {
      margin-top: 18pt;
      font-size: 14pt;
      letter-spacing: -0.01em;
    }
    h2 small {
      margin-left: 4pt;
      color: ${printColors.mutedText};
      font-size: 9pt;
      font-weight: 400;
    }
    h3 {
      margin-top: 10pt;
      font-size: 11pt;
    }
    p {
      margin-top: 2pt;
    }
    table {
      width: 100%;
      margin: 6pt 0;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: 4pt 6pt;
      text-align: left;
      vertical-align: top;
    }
    th {
      background: ${printColors.surfaceVariant};
      font-size: 8.5pt;
    }
    td {
      border-bottom: 1px solid ${printColors.divider};
    }
    tr,
    .unbroken {
      break-inside: avoid;
    }
    svg {
      display: block;
      width: 100%;
    }
    figcaption {
      display: flex;
      justify-content: center;
      gap: 18pt;
      margin-bottom: 8pt;
      color: ${printColors.mutedText};
      font-size: 8.5pt;
    }
    .facts {
      display: flex;
      gap: 24pt;
      padding: 10pt 18pt 0;
    }
    .itch {
      border-bottom: 2px solid;
      color: ${printColors.chartPrimary};
    }
    .stool {
      border-bottom: 2px dashed;
      color: ${printColors.chartSecondary};
    }
    .good,
    .tolerated {
      color: ${printColors.success};
    }
    .mild,
    .suspected {
      color: ${printColors.warning};
    }
    .bad,
    .reacted,
    .confirmed {
      color: ${printColors.error};
    }
  </style>
`;

function renderFacts({ pet, owner }: VetReport): Html {
  const facts = [
    [i18n.t('emergencyCard.owner'), joinDetails([owner.displayName, owner.phoneNumber])],
    [i18n.t('pets.birthDate'), pet.birthDate && formatDisplayDate(pet.birthDate)],
    [i18n.t('emergencyCard.microchip'), pet.chipNumber],
  ];
  const items = facts.map(
    ([label, text]) =>
      text &&
      html`<div>
        <p class="label">${label}</p>
        <p>${text}</p>
      </div>`,
  );
  return html`<div class="facts">${items}</div>`;
}

function renderAllergySection({ pet }: VetReport): Html {
  const table = renderTable(
    [
      { title: i18n.t('vetReport.columns.allergen'), widthPercent: 28 },
      { title: i18n.t('vetReport.columns.status'), widthPercent: 20 },
      { title: i18n.t('vetReport.columns.note') },
    ],
    pet.allergies.map((allergy) => [
      html`<strong>${formatAllergy(allergy)}</strong>`,
      html`<strong class="${allergy.status}">${i18n.t(`allergies.status.${allergy.status}`)}</strong>`,
      allergy.note,
    ]),
  );
  return html`
    <h2>${i18n.t('emergencyCard.allergies')}</h2>
    ${table}
  `;
}

function renderMedicationTable(title: string, medications: Reminder[]): Html {
  return renderTable(
    [
      { title, widthPercent: 28 },
      { title: i18n.t('vetReport.columns.dose') },
      { title: i18n.t('eliminationDiet.startDate'), widthPercent: 18 },
    ],
    medications.map((medication) => [
      html`<strong>${medication.title}</strong>`,
      formatMedicationDetails(medication),
      formatDisplayDate(getDatePart(medication.at)),
    ]),
  );
}

function renderMedicationSection({ medications, currentMedications }: VetReport): Html {
  const pastMedications = medications.filter(({ id }) => !currentMedications.some((current) => current.id === id));
  const shownMedications = pastMedications.slice(0, MAX_PAST_MEDICATION_COUNT);
  return html`
    <h2>${i18n.t('emergencyCard.medication')}</h2>
    ${(currentMedications.length > 0 || pastMedications.length === 0) && renderMedicationTable(i18n.t('vetReport.columns.current'), currentMedications)}
    ${pastMedications.length > 0 && renderMedicationTable(i18n.t('vetReport.columns.past'), shownMedications)}
    ${renderTruncationNote(shownMedications.length, pastMedications.length)}
  `;
}

export function renderReportHtml(report: VetReport): string {
  const sections = [
    renderFacts(report),
    renderAllergySection(report),
    renderMedicationSection(report),
    renderDietSection(report),
    renderDiarySections(report),
    renderWeightSection(report),
  ];
  return renderPrintDocument({
    eyebrow: i18n.t('vetReport.title'),
    title: report.pet.name,
    subtitle: formatPetDetails(report.pet, report.today),
    styles: STYLES,
    body: html`${sections}`,
    footer: `${i18n.t('vetReport.source')} ${formatDocumentFooter(report.today)}`,
  });
}
