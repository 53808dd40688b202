import { html, type Html } from '@/services/documents/html';
import { renderPrintDocument } from '@/services/documents/renderPrintDocument';
import { printColors } from '@/theme';

import type { CardContent, CardSection } from './cardContent';

const STYLES = html`
  <style>
    body {
      font-size: 13pt;
    }
    section {
      padding: 12pt 18pt;
      border-bottom: 1px solid ${printColors.divider};
      break-inside: avoid;
    }
    section p {
      margin-top: 3pt;
    }
    .error,
    .primary {
      margin-top: 12pt;
      border: 0;
      border-radius: 14pt;
    }
    .error,
    .error .label {
      background: ${printColors.errorContainer};
      color: ${printColors.error};
    }
    .primary,
    .primary .label {
      background: ${printColors.primaryContainer};
      color: ${printColors.primary};
    }
    .error strong {
      font-size: 18pt;
    }
  </style>
`;

function renderSection({ title, tone, lines }: CardSection): Html {
  return html`
    <section class="${tone}">
      <h2 class="label">${title}</h2>
      ${lines.map(({ term, text }) => html`<p><strong>${term}</strong> <span class="multiline">${text}</span></p>`)}
    </section>
  `;
}

export function renderCardHtml({ sections, ...texts }: CardContent, photoUri: string | null | undefined): string {
  return renderPrintDocument({ ...texts, photoUri, styles: STYLES, body: html`${sections.map(renderSection)}` });
}
