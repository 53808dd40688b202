import type { eliminationDiet as englishEliminationDiet } from '../en/eliminationDiet';

export const eliminationDiet: typeof englishEliminationDiet = {
  notice: {
    outsideDiet: 'Gehört nicht zur Diät von {{name}}',
    trialFood: 'Gehört zum Diätfutter',
    remaining_one: 'Noch einen Tag lang nur {{food}}.',
    remaining_other: 'Noch {{count}} Tage lang nur {{food}}.',
    untilComplete: 'Bis zum Ende der Diät nur {{food}}.',
    from: 'Ab {{date}} nur {{food}}.',
    mark: 'Als Diätfutter markieren',
    unmark: 'Aus dem Diätfutter entfernen',
    marked: 'Als Diätfutter markiert',
    unmarked: 'Aus dem Diätfutter entfernt',
  },
};
