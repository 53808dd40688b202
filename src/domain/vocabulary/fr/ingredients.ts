import type { IngredientWords, ToxinSynonyms } from '../types';

export const TOXIN_SYNONYMS: ToxinSynonyms = {
  onion: 'oignon, échalote',
  garlic: 'ail',
  grape: 'raisin',
  raisin: 'raisin sec',
  chocolate: 'chocolat, cacao, beurre de cacao',
  xylitol: 'xylitol, sucre de bouleau',
  macadamia: 'macadamia',
};

export const INGREDIENT_WORDS: IngredientWords = {
  otherFish: `
    merlan, capelan, éperlan, limande, sole, flétan, bar, dorade, daurade, carpe, brochet, perche, sandre, sébaste,
    anguille, rouget, espadon, esturgeon, requin, omble, poisson-chat, lotte, chinchard, lingue, grondin, tacaud,
    raie, roussette, loup de mer`,
  otherShellfish: 'homard, langoustine, écrevisse, huître, palourde, Saint-Jacques, gammare, zooplancton',
  otherMeat: 'chameau, âne, ver de terre',
  plant: `
    herbe, aromate, épice, extrait de plante, extrait végétal, plante aromatique, huile essentielle, romarin, persil,
    thym, origan, sauge, basilic, marjolaine, menthe, aneth, fenouil, anis, coriandre, curcuma, gingembre, cannelle,
    girofle, poivron, fenugrec, camomille, lavande, souci, rose d'Inde, œillet d'Inde, tagète, pissenlit, ortie,
    bardane, guimauve, salsepareille, cynorrhodon, églantier, aubépine, genévrier, genièvre, valériane, cataire,
    herbe à chat, réglisse, chardon-Marie, chardon, chicorée, artichaut, topinambour, psyllium, bourrache, onagre,
    carthame, olive, palme, chanvre, sésame, cameline, amarante, caroube, thé vert, agrume, orange, citron,
    pamplemousse, grenade, poire, abricot, prune, cerise, figue, mangue, papaye, ananas, fraise, framboise, mûre,
    cassis, groseille, sureau, argousier, amande, lait d'amande, beurre de karité, noix, noisette, châtaigne, brocoli,
    chou, laitue, cresson, céleri, asperge, concombre, courgette, navet, panais, poireau, champignon, trèfle, mélisse,
    prêle, vanille, yucca, foin, paille, fourrage, alpiste, fléole, graminée, achillée, carvi, échinacée, sorbier,
    mûrier, saule, serpolet, althée, harpagophytum, reine des prés, rose, oranger, cynorhodon, lespédèze, acajou,
    cajou, muscade, poivre, estragon, cerfeuil, ciboulette, laurier, sarriette, verveine, tilleul, bouleau, frêne,
    mauve, gentiane, houblon, pastèque, pruneau, datte, coing, radis, blette, endive, mâche, aubergine, bois, pin,
    bambou, moutarde, chènevis, olivier, oseille, dent-de-lion, armoise, millepertuis, tussilage`,
  material: `
    eau, sel, minéral, miel, mélasse, sirop, vinaigre, gelée, sauce, argile, charbon, cellulose, craie, calcaire,
    plâtre, silex, cidre, minerai, terre de diatomée, fibre cellulosique`,
  sugar: 'sucre, caramel, saccharose, sirop de glucose',
  additive: `
    vitamine, oligo-élément, oligoélément, antioxydant, antioxygène, conservateur, colorant, émulsifiant, stabilisant,
    épaississant, gélifiant, liant, exhausteur de goût, prébiotique, probiotique, tocophérol, glucosamine,
    chondroïtine, glycérine, glycérol, inuline, mannane, glucane, taurine, méthionine, tryptophane, acide, aminé,
    acide gras, biotine, niacine, riboflavine, folique, pantothénique, ascorbique, citrique, lactique, phosphorique,
    linoléique, lutéine, calcium, sodium, potassium, phosphore, soufre, fer, ferreux, zinc, cuivre, cuivrique,
    cuivreux, manganèse, manganeux, iode, chlorure, chlorhydrate, sulfate, carbonate, phosphate, dicalcique,
    bicalcique, monocalcique, tricalcique, oxyde, iodure, iodate, chélate, hydraté, monohydraté, pentahydraté,
    anhydre, gomme, xanthane, carraghénane, pectine, ammonium, sélénométhionine, sélénite, sélénium, maltodextrine,
    dextrine, tocophéryle, rétinyle, cyanocobalamine, cholécalciférol, tétrasodique, pentasodique, disodique,
    monosodique, sodique, calcique, ferrique, sorbique, hyaluronique, arachidonique, soude, sulfure, stabilisateur,
    acidifiant, antiagglomérant, ferment, flore, saponine, curcumine, chlorophylle, caroténoïde, flavonoïde, zéolithe,
    sépiolite, oligosaccharide, nutriment, OGM, lactobacille`,
};
