import { i18n } from '@/i18n';
import { formatDisplayNumber } from '@/i18n/format';
import { html, type Html, type HtmlValue } from '@/services/documents/html';

interface Column {
  title: string;
  /** Omit for the columns that share the remaining width. */
  widthPercent?: number;
}

export function renderNoRecords(): Html {
  return html`<p class="muted">${i18n.t('emergencyCard.noneRecorded')}</p>`;
}

export function renderTable(columns: Column[], rows: HtmlValue[][]): Html {
  if (rows.length === 0) return renderNoRecords();
  const headerCells = columns.map(
    ({ title, widthPercent }) => html`<th style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">${title}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** Says how many records a limit has left out. Returns false if it left out none. */
export function renderTruncationNote(shownCount: number, totalCount: number): Html | false {
  const text = i18n.t('vetReport.truncated', { shownCount, totalCount: formatDisplayNumber(totalCount) });
  return shownCount < totalCount && html`<p class="muted">${text}</p>`;
}
