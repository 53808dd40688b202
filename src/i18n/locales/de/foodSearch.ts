import type { foodSearch as englishFoodSearch } from '../en/foodSearch';

export const foodSearch: typeof englishFoodSearch = {
  title: 'Futter finden',
  search: 'Name oder Marke suchen',
  species: { dog: 'Hundefutter für {{name}}', cat: 'Katzenfutter für {{name}}' },
  without: 'Ohne {{allergen}}',
  sections: { region: 'In deinem Land erhältlich', other: 'Weiteres Futter', all: 'Beste Qualität zuerst' },
  score: 'Qualität: {{score}} von 100',
  credit: 'Produktdaten: Open Pet Food Facts (ODbL)',
  notListed: 'Nicht in der Liste?',
  checkList: 'Zutatenliste prüfen',
  checkListMessage: 'Fotografiere eine beliebige Packung',
  dietTitle: '{{name}} macht eine Ausschlussdiät',
  dietMessage: 'Bleib vorerst bei {{food}}. Jedes andere Futter ist für danach.',
  preparing: 'Plum liest die Etiketten …',
  stillPreparing: 'Plum liest noch Etiketten. Es kann weiteres Futter dazukommen.',
  incomplete: 'Bisher ist nur ein Teil der Produkte auf diesem Handy.',
  notDownloaded: 'Die Produkte fehlen noch',
  offline: 'Geh einmal online, um sie zu laden. Danach klappt es auch ohne Empfang.',
  failed: 'Sie ließen sich gerade nicht laden. Versuch es gleich noch einmal.',
  noAllergies: 'Füge ein Allergen hinzu, und Plum findet Futter, bei dem es nicht in den Zutaten steht.',
  noFood: {
    title: 'Nichts Passendes im Regal',
    message:
      'Kein Futter, das wir kennen, ist für {{name}} grün. Im Laden gibt es viel mehr, und Plum liest jede Packung.',
  },
  noMatch: {
    title: 'Nichts Grünes mit dem Namen',
    message: 'Wir kennen das Futter nicht, oder es ist für {{name}} nicht grün. Plum kann die Packung für dich lesen.',
  },
  unknownAllergen: {
    title: 'Plum kann nicht alles prüfen',
    message: 'Diese Version kennt ein Allergen von {{name}} nicht. Aktualisiere Bowlwise oder prüfe die Allergien.',
    action: 'Allergien ansehen',
  },
};
