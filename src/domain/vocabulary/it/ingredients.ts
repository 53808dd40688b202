import type { IngredientWords, ToxinSynonyms } from '../types';

export const TOXIN_SYNONYMS: ToxinSynonyms = {
  onion: 'cipolla, scalogno',
  garlic: 'aglio',
  grape: 'uva, vinacciolo',
  raisin: 'uvetta, uva passa, uva sultanina',
  chocolate: 'cioccolato, cacao, burro di cacao',
  xylitol: 'xilitolo',
  macadamia: 'macadamia',
};

export const INGREDIENT_WORDS: IngredientWords = {
  otherFish: `
    orata, branzino, spigola, sogliola, dentice, triglia, cefalo, carpa, luccio, anguilla, spratto, storione, squalo,
    bianchetto, latterino, ricciola, cernia, pesce spada, melù`,
  otherShellfish: 'aragosta, astice, vongola, ostrica, scampo',
  otherMeat: 'asino, cammello',
  plant: `
    erba, spezia, estratto vegetale, olio essenziale, oli essenziali, rosmarino, prezzemolo, timo, origano, salvia,
    basilico, maggiorana, menta, aneto, finocchio, anice, curcuma, zenzero, cannella, peperone, fieno greco,
    camomilla, calendula, tagete, tarassaco, ortica, bardana, rosa canina, ginepro, valeriana, erba gatta, liquirizia,
    cardo mariano, cicoria, carciofo, psillio, borragine, enotera, cartamo, oliva, palma, canapa, sesamo, amaranto,
    carruba, tè verde, agrume, arancia, arancio, limone, pompelmo, melograno, melagrana, pera, prugna, papaia, ananas,
    melone, fragola, lampone, mora, ribes, mandorla, latte di mandorla, castagna, broccolo, cavolo, sedano, asparago,
    zucchina, zucchino, melanzana, fungo, fieno, paglia, foraggio, scagliola, noce, nocciola, piantaggine, achillea,
    altea, malva, melissa, lavanda, biancospino, olivello spinoso, artiglio del diavolo, chiodi di garofano, sambuco,
    ciliegia, albicocca, pesca, fico, anguria, cetriolo, lattuga, rapa, cavolfiore, frutti di bosco, papavero,
    pianta aromatica, pianta officinale, castagno`,
  material: `
    acqua, sale, minerale, miele, melassa, sciroppo, aceto, salsa, argilla, carbone, cellulosa, lignocellulosa`,
  sugar: 'zucchero, caramello, saccarosio, zucchero caramellato',
  additive: `
    vitamina, oligoelemento, elementi in tracce, antiossidante, conservante, colorante, emulsionante, addensante,
    gelificante, legante, prebiotico, prebiotici, tocoferolo, glucosamina, condroitina, condroitin, destrosio,
    glicerina, glicerolo, sorbitolo, inulina, oligosaccaride, frutto-oligosaccaride, fruttooligosaccaride,
    fruttoligosaccaride, mannanoligosaccaride, mannano, taurina, metionina, lisina, carnitina, glicina, acido,
    acido grasso, aminoacido, amminoacido, colina, biotina, niacina, folico, pantotenico, citrico, luteina,
    betacarotene, calcio, sodio, potassio, magnesio, fosforo, ferro, ferroso, zinco, rame, rameico, manganoso, iodio,
    selenio, cloruro, solfato, carbonato, fosfato, bicalcico, dicalcico, monocalcico, ossido, ioduro, iodato,
    selenito, chelato, idrato, monoidrato, diidrato, pentaidrato, anidro, gomma, ammonio, cobalto, zolfo,
    selenometionina, xilosio, glucosio, fruttosio, maltodestrina, eptaidrato, acetato, citrato, sorbato, stearato,
    fumarato, pirofosfato, polifosfato, tripolifosfato, bicarbonato, pantotenato, tocoferile, retinile,
    alfatocoferolo, triptofano, arginina, polifenolo, betaglucano, glucano, linoleico, ascorbico, lattico, monosodico,
    stabilizzante, stabilizzatore, acidificante, glicole, propilenico, metilsulfonilmetano, condroitinsolfato, xilo,
    chelato di idrolizzati proteici`,
};
