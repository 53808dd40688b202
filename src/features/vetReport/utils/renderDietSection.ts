import type { LocalDate } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import {
  computeMeanScore,
  findComparisonChecks,
  formatChallengeOutcome,
  formatCheckLabels,
  formatDateRange,
  formatDietStatus,
  formatPlanFood,
  formatScore,
  getDayNumber,
  listDietDays,
  SCORE_NAMES,
  SCORES,
} from '@/features/eliminationDiet';
import { i18n } from '@/i18n';
import { formatAllergen } from '@/i18n/allergens';
import { formatDisplayDate, formatDisplayNumber, formatList } from '@/i18n/format';
import type { Diet } from '@/services/database/diets';
import { html, type Html } from '@/services/documents/html';
import { printColors } from '@/theme';

import { renderLineChart } from './renderLineChart';
import { renderNoRecords, renderTable, renderTruncationNote } from './reportElements';
import type { VetReport } from './VetReport';

const DAY_INTERVAL_COUNT = 7;
const MAX_NOTE_COUNT = 8;
const SERIES_STYLES = {
  itch: { color: printColors.chartPrimary, isDashed: false },
  stool: { color: printColors.chartSecondary, isDashed: true },
};

function renderScoreChart(diet: Diet, today: LocalDate): Html {
  const days = listDietDays(diet, today);
  const tickInterval = Math.max(1, Math.ceil((days.length - 1) / DAY_INTERVAL_COUNT));
  const chart = renderLineChart({
    xTicks: Array.from({ length: DAY_INTERVAL_COUNT + 1 }, (_, index) => {
      const dayNumber = 1 + index * tickInterval;
      return { value: dayNumber, label: i18n.t('eliminationDiet.dayNumber', { dayNumber }) };
    }),
    yTicks: SCORES.map((value) => ({ value, label: String(value) })),
    series: SCORE_NAMES.map((name) => ({
      ...SERIES_STYLES[name],
      points: days.map(({ dayNumber, check }) => (check ? { x: dayNumber, y: check[name] } : null)),
    })),
    bands: diet.challenges.map(({ allergenId, startDate, endDate }) => ({
      startX: getDayNumber(diet.plan, startDate),
      endX: endDate ? getDayNumber(diet.plan, endDate) : days.length,
      label: formatAllergen(allergenId),
    })),
  });
  const legend = SCORE_NAMES.map((name) => {
    const scale = SCORES.map((score) => `${score} ${formatScore(name, score, 'label').toLowerCase()}`);
    return html`<span
      ><strong class="${name}">${i18n.t(`eliminationDiet.${name}.label`)}</strong> ${scale.join(', ')}</span
    >`;
  });
  return html`<figure>
    ${chart}
    <figcaption>${legend}</figcaption>
  </figure>`;
}

function renderComparison(diet: Diet): Html | null {
  const checks = findComparisonChecks(diet);
  if (!checks) return null;
  const changes = SCORE_NAMES.map((name) => {
    const means = [checks.first, checks.last].map((sample) => formatDisplayNumber(computeMeanScore(sample, name), 1));
    return `${i18n.t(`eliminationDiet.${name}.label`)} ${means.join(' → ')}`;
  });
  const method = i18n.t('vetReport.comparison', { checkCount: checks.first.length });
  return html`<p><strong>${joinDetails(changes)}</strong> <span class="muted">${method}</span></p>`;
}

function renderChallenges({ challenges }: Diet): Html | null {
  if (challenges.length === 0) return null;
  return renderTable(
    [
      { title: i18n.t('vetReport.columns.challenge'), widthPercent: 28 },
      { title: i18n.t('vetReport.columns.dates') },
      { title: i18n.t('eliminationDiet.challenge.outcome'), widthPercent: 28 },
    ],
    challenges.map((challenge) => [
      html`<strong>${formatAllergen(challenge.allergenId)}</strong>`,
      formatDateRange(challenge.startDate, challenge.endDate),
      html`<strong class="${challenge.outcome}">${formatChallengeOutcome(challenge)}</strong>`,
    ]),
  );
}

function renderCheckNotes({ checks }: Diet): Html | null {
  const notableChecks = checks.filter(({ note, appetite }) => note !== null || appetite !== 'normal');
  if (notableChecks.length === 0) return null;
  const rows = notableChecks
    .slice(-MAX_NOTE_COUNT)
    .map((check) => [
      formatDisplayDate(check.date),
      joinDetails([check.appetite !== 'normal' && formatCheckLabels(check).appetite, check.note]),
    ]);
  const columns = [
    { title: i18n.t('vetReport.columns.checkIn'), widthPercent: 28 },
    { title: i18n.t('vetReport.columns.note') },
  ];
  return html`${renderTable(columns, rows)} ${renderTruncationNote(rows.length, notableChecks.length)}`;
}

function renderDiet(diet: Diet, today: LocalDate): Html {
  const { plan, checks, trialFoods } = diet;
  const details = joinDetails([
    formatDateRange(plan.startDate, plan.completedOn),
    i18n.t('vetReport.plannedLength', { lengthDays: plan.lengthDays }),
    formatDietStatus(diet, today),
    i18n.t('vetReport.checkCount', { count: checks.length }),
    formatList(trialFoods.map(({ name }) => name)),
  ]);
  return html`
    <div class="unbroken">
      <h3>${i18n.t('eliminationDiet.planName', { food: formatPlanFood(plan) })}</h3>
      <p class="muted">${details}</p>
      ${renderComparison(diet)} ${checks.length > 0 && renderScoreChart(diet, today)}
    </div>
    ${renderChallenges(diet)} ${renderCheckNotes(diet)}
  `;
}

export function renderDietSection({ diets, dietCount, today }: VetReport): Html {
  return html`
    <h2>${i18n.t('eliminationDiet.title')}</h2>
    ${diets.length > 0 ? diets.map((diet) => renderDiet(diet, today)) : renderNoRecords()}
    ${renderTruncationNote(diets.length, dietCount)}
  `;
}
