import type { scanHistory as englishScanHistory } from '../en/scanHistory';

export const scanHistory: typeof englishScanHistory = {
  title: 'Scan-Verlauf',
  recent: 'Zuletzt gescannt',
  seeAll: 'Alle',
  seeAllScans: 'Alle Scans anzeigen',
  green: 'Nichts gelistet',
  greenWithCaution: 'Kein Treffer, aber eine Warnung',
  unnamed: 'Barcode {{barcode}}',
  remove: '{{name}} aus dem Verlauf entfernen',
  removed: 'Aus dem Verlauf entfernt',
  emptyTitle: 'Noch keine Scans',
  emptyMessage: 'Hier steht jedes gescannte Futter. Sein Ergebnis richtet sich immer nach den aktuellen Allergien.',
};
