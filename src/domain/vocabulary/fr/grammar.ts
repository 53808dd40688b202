import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'animal',
  plantOrigin: 'végétal, plante',
  constituent: `
    protéine brute, matière grasse brute, graisse brute, huile et graisse brute, cellulose brute, fibre brute,
    teneur en matière grasse, cendre, humidité, matière inorganique, énergie métabolisable`,
  listHeading: 'ingrédient, composition',
  additivesHeading: 'additif, additif nutritionnel, additif technologique, additif sensoriel',
  analysisHeading: `
    constituant analytique, composant analytique, composition analytique, analyse, valeur nutritionnelle`,
  trace: 'peut contenir, traces, atelier qui, atelier utilisant',
  omission: 'etc',
  and: 'et',
  or: 'ou, ni',
  with: 'avec, dont, au, aux, à, en, dans, contient, contenant, équivalent, soit, y compris',
  consistingOf: 'composé de',
  of: 'de, d, du, des',
  negation: 'sans, pas de, pas d, aucun, exempt',
  negationSuffix: '',
  qualifier: 'ajouté, ajout, adjonction, artificiel, artificielle, chimique, synthétique',
  healthClaim: `
    santé, sain, soutient, favorise, aide, contribue, maintien, maintenir, fonction, pelage, poil, dent, articulation,
    immunitaire, urinaire, brillant, croissance, solide, fort`,
  prose: `
    chien, chat, chiot, chaton, animal de compagnie, adulte, stérilisé, aliment, alimentation, complémentaire,
    équilibré, délicieux, délicieuse, savoureux, votre, vos, notre, nos, nous, vous, est, sont, ce, cette, ceci,
    mode d'emploi, ration, servir, conserver, endroit, lieu sec, lieu frais, un lieu, au lieu de, lieu de fabrication,
    voir, emballage, sachet, boîte, jour, poids, vétérinaire, fabriqué, recette, variété, friandise, mais aussi,
    mais également, mais pas, mais il, mais elle, mais ne`,
  abbreviation: 'env, mini',
  unit: 'UI, Ul, UFC',
  descriptor: `
    le, la, les, l, un, une, pour, par, sur, autre, divers, au moins, source, origine, issu, base, conservé, naturel,
    naturelle, naturellement, biologique, agriculture, frais, fraîche, cru, brut, séché, sec, déshydraté, réhydraté,
    lyophilisé, cuit, précuit, grillé, rôti, fumé, moulu, broyé, haché, concassé, décortiqué, extrudé, flocon,
    brisure, entier, entière, complet, complète, désossé, sans os, sans peau, sans arêtes, maigre, poudre, en poudre,
    extrait, concentré, isolat, pulpe, marc, purée, jus, coque, coquille, cosse, tégument, enveloppe, pépin, racine,
    feuille, fleur, écorce, morceau, croquette, bouchée, émincé, pâté, pâtée, terrine, mélange, substance, matière,
    élément, agent, teneur, transformé, modifié, raffiné, pur, écrémé, riche, bière, brasserie, sauvage, fermier,
    élevé, plein air, pêche, qualité, haute, mer, marin, océan, Atlantique, français, France, blanc, blanche, brun,
    rouge, vert, jaune, noir, doux, petit, dur, tendre, sucrière, essentiel, essentielle, alimentaire, partiellement`,
};
