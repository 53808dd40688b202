import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'animale',
  plantOrigin: 'vegetale, pianta',
  constituent: `
    proteina grezza, proteina greggia, grasso grezzo, grassi greggi, oli e grassi grezzi, oli e grassi greggi,
    fibra grezza, fibra greggia, cellulosa grezza, tenore in materia grassa, cenere, umidità, materia inorganica`,
  listHeading: 'composizione, ingrediente',
  additivesHeading: 'additivo, additivo nutrizionale, additivi tecnologici',
  analysisHeading: 'componenti analitici, costituenti analitici, tenori analitici, analisi',
  trace: 'può contenere, tracce',
  omission: 'ecc',
  and: 'e, ed',
  or: 'o, né, oppure',
  with: `
    con, di cui, in, al, alla, allo, ai, alle, nel, nei, nella, nelle, contiene, equivalente, pari a, corrispondente`,
  consistingOf: 'composto da',
  of: 'di, d, del, della, dello, dell, dei, degli, delle, da, dal, dalla',
  negation: 'senza, non contiene, privo, nessun, nessuno',
  negationSuffix: '',
  qualifier: 'aggiunto, artificiale, chimico, chimici',
  healthClaim: `
    salute, sano, supporta, favorisce, aiuta, contribuisce, mantenere, funzione, pelo, manto, dente, articolazione,
    immunitario, digestione, crescita, forte`,
  prose: `
    cane, gatto, cucciolo, gattino, adulto, alimento, mangime, completo, complementare, bilanciato, delizioso,
    gustoso, tuo, vostro, nostro, sono, questo, istruzioni, razione, servire, somministrare, conservare, luogo, vedi,
    vedere, confezione, giorno, pasto, peso, veterinario, ricetta`,
  abbreviation: 'min',
  unit: 'UI',
  descriptor: `
    il, lo, la, i, gli, le, un, una, a, per, altro, vari, vario, almeno, minimo, fonte, origine, conservato, naturale,
    biologico, biologici, fresco, crudo, grezzo, essiccato, essicato, secco, disidratato, reidratato, liofilizzato,
    cotto, cottura, affumicato, macinato, decorticato, fiocco, intero, integrale, disossato, senza osso, senza pelle,
    magro, polvere, in polvere, estratto, concentrato, isolato, polpa, succo, buccia, bucce, guscio, radice, foglia,
    fiore, pezzo, pezzetto, bocconcino, crocchetta, croccantino, miscela, sostanza, trasformato, modificato,
    raffinato, purificato, puro, scremato, siero, ricco, birra, selvatico, selvaggio, qualità, alta, mare, marino,
    oceano, oceanico, azzurro, italiano, bianco, rosso, verde, giallo, nero, dolce, duro, tenero, aromatico,
    essenziale, parzialmente`,
};
