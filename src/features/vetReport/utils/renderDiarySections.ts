import { getLocalDate } from '@/domain/dates';
import { type DiaryEntry, TOLERANCES } from '@/domain/records';
import { formatDateRange } from '@/features/eliminationDiet';
import { i18n } from '@/i18n';
import { formatDisplayDate, formatDisplayNumber } from '@/i18n/format';
import { html, type Html, type HtmlValue } from '@/services/documents/html';

import { renderTable, renderTruncationNote } from './reportElements';
import type { VetReport } from './VetReport';

function renderEntryCount(tolerance: DiaryEntry['tolerance'], entryCount: number): HtmlValue {
  return entryCount > 0 ? html`<strong class="${tolerance}">${formatDisplayNumber(entryCount)}</strong>` : '–';
}

export function renderDiarySections({ foods, foodCount, reactions, reactionCount, startDate }: VetReport): Html {
  const period = startDate && html`<small>${formatDateRange(startDate, null)}</small>`;
  const foodTable = renderTable(
    [
      { title: i18n.t('vetReport.columns.food') },
      { title: i18n.t('vetReport.columns.dates'), widthPercent: 31 },
      ...TOLERANCES.map((tolerance) => ({ title: i18n.t(`vetReport.tolerances.${tolerance}`), widthPercent: 10 })),
    ],
    foods.map((food) => [
      food.foodText,
      formatDateRange(getLocalDate(food.firstDate), getLocalDate(food.lastDate)),
      ...TOLERANCES.map((tolerance) => renderEntryCount(tolerance, food[`${tolerance}Count`])),
    ]),
  );
  const reactionTable = renderTable(
    [
      { title: i18n.t('vetReport.columns.date'), widthPercent: 16 },
      { title: i18n.t('vetReport.columns.food') },
      { title: i18n.t('vetReport.columns.reaction'), widthPercent: 12 },
      { title: i18n.t('vetReport.columns.symptoms') },
    ],
    reactions.map(({ date, foodText, tolerance, symptoms }) => [
      formatDisplayDate(getLocalDate(date)),
      foodText,
      html`<strong class="${tolerance}">${i18n.t(`vetReport.tolerances.${tolerance}`)}</strong>`,
      symptoms,
    ]),
  );

  return html`
    <h2>${i18n.t('vetReport.foods')} ${period}</h2>
    ${foodTable} ${renderTruncationNote(foods.length, foodCount)}
    <h2>${i18n.t('vetReport.reactions')} ${period}</h2>
    ${reactionTable} ${renderTruncationNote(reactions.length, reactionCount)}
  `;
}
