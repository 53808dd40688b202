import type { home as englishHome } from '../en/home';

export const home: typeof englishHome = {
  tabs: { Pets: 'Tiere', Diary: 'Tagebuch', Scan: 'Scannen', Reminders: 'Termine', Account: 'Profil' },
  title: 'Deine Tiere',
  addPet: 'Tier hinzufügen',
  noAllergies: 'Noch keine eingetragen. Trag ein, worauf {{name}} reagiert.',
  diet: 'Ausschluss\u00ADdiät',
  dietHint: 'Die Ursache finden',
  health: 'Gesundheit',
  checkIn: 'Tages-Check für {{name}}',
  checkInHint: 'Juckreiz, Kot und Appetit',
  checkInDone: 'Für heute erledigt',
  food: 'Futter finden',
  foodHint: 'Ohne die Allergene',
  emergency: 'Notfallkarte',
  emergencyHint: 'Für Sitter und Kliniken',
  vetReport: 'Tierarztbericht',
  vetReportHint: 'Ein PDF für den Termin',
  scanFor: 'Futter für {{name}} scannen',
};
