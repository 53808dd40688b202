import { getLanguage } from '@/i18n';
import { printColors } from '@/theme';

import { PAGE_MARGIN_PT } from './DocumentService';
import { html, type Html } from './html';

// System fonts only: a document must print offline, and iOS loads no local file into it.
const BASE_STYLES = html`
  <style>
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_PT}pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      color: ${printColors.text};
      font:
        10pt/1.4 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
    }
    header {
      display: flex;
      align-items: center;
      gap: 16pt;
      padding: 18pt;
      border-radius: 14pt;
      background: ${printColors.header};
      color: ${printColors.onHeader};
    }
    header .label {
      color: ${printColors.headerAccent};
    }
    header img {
      flex: none;
      width: 72pt;
      height: 72pt;
      border-radius: 50%;
      object-fit: cover;
    }
    h1 {
      font-size: 2.4em;
      line-height: 1.15;
      letter-spacing: -0.02em;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    footer {
      margin-top: 16pt;
      color: ${printColors.mutedText};
      font-size: 9pt;
    }
    .label {
      color: ${printColors.mutedText};
      font-size: 0.8em;
      font-weight: 800;
      letter-spacing: 0.05em;
      text-transform: uppercase;
    }
    .muted {
      color: ${printColors.mutedText};
    }
    .multiline {
      white-space: pre-line;
    }
  </style>
`;

interface PrintDocument {
  /** The document's type, shown above `title`. */
  eyebrow: string;
  title: string;
  subtitle: string;
  /** A data URI. */
  photoUri?: string | null;
  styles: Html;
  body: Html;
  footer: string;
}

/** Returns the complete HTML page for `DocumentService.sharePdf`. */
export function renderPrintDocument({
  eyebrow,
  title,
  subtitle,
  photoUri,
  styles,
  body,
  footer,
}: PrintDocument): string {
  return html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${title} · ${eyebrow}</title>
        ${BASE_STYLES} ${styles}
      </head>
      <body>
        <header>
          ${photoUri && html`<img src="${photoUri}" alt="" />`}
          <div>
            <p class="label">${eyebrow}</p>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}
