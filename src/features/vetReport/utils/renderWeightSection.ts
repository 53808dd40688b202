import { addLocalDays, countDaysBetween } from '@/domain/dates';
import { formatWeight } from '@/features/healthRecords';
import { i18n } from '@/i18n';
import { formatDisplayDate } from '@/i18n/format';
import { html, type Html } from '@/services/documents/html';
import { printColors } from '@/theme';

import { renderLineChart } from './renderLineChart';
import { renderTable } from './reportElements';
import type { VetReport } from './VetReport';

const TICK_FRACTIONS = [0, 0.5, 1];
/** Keeps a change of a few grams from filling the chart's height. */
const AXIS_MARGIN_RATIO = 0.05;

function renderWeightChart({ weightPoints, weightUnit }: VetReport): Html | null {
  const firstDate = weightPoints.at(0)?.date;
  const lastDate = weightPoints.at(-1)?.date;
  if (!firstDate || !lastDate || firstDate === lastDate) return null;

  const points = weightPoints.map(({ date, kg }) => ({ x: countDaysBetween(firstDate, date), y: kg }));
  const weightsKg = weightPoints.map(({ kg }) => kg);
  const minKg = Math.floor(Math.min(...weightsKg) * (1 - AXIS_MARGIN_RATIO) * 10) / 10;
  const maxKg = Math.ceil(Math.max(...weightsKg) * (1 + AXIS_MARGIN_RATIO) * 10) / 10;

  return renderLineChart({
    xTicks: TICK_FRACTIONS.map((fraction) => {
      const dayOffset = Math.round(fraction * countDaysBetween(firstDate, lastDate));
      return { value: dayOffset, label: formatDisplayDate(addLocalDays(firstDate, dayOffset)) };
    }),
    yTicks: TICK_FRACTIONS.map((fraction) => {
      const kg = minKg + fraction * (maxKg - minKg);
      return { value: kg, label: formatWeight(kg, weightUnit) };
    }),
    series: [{ color: printColors.chartPrimary, points }],
  });
}

export function renderWeightSection(report: VetReport): Html {
  const entries = [...report.latestWeights].reverse();
  const columns = entries.map(({ date }) => ({ title: formatDisplayDate(date) }));
  const cells = entries.map(({ kg }) => html`<strong>${formatWeight(kg, report.weightUnit)}</strong>`);

  return html`
    <div class="unbroken">
      <h2>${i18n.t('vetReport.weight')}</h2>
      ${renderWeightChart(report)} ${renderTable(columns, cells.length > 0 ? [cells] : [])}
    </div>
  `;
}
