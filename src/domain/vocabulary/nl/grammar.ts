import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'dierlijk',
  plantOrigin: 'plantaardig, plant',
  constituent: 'ruw, ruwe as, vocht, vochtgehalte, vetgehalte, anorganische stof, celstof',
  listHeading: 'samenstelling, ingrediënten',
  additivesHeading: `
    toevoegingsmiddel, toevoegingen, additieven, nutritionele toevoegingsmiddelen, technologische toevoegingsmiddelen,
    zoötechnische toevoegingsmiddelen, sensoriële toevoegingsmiddelen`,
  analysisHeading: 'analytische bestanddelen, analyse, voedingswaarde',
  trace: 'sporen, kan',
  omission: 'enz, andere ingrediënten',
  and: 'en',
  or: 'of, noch',
  with: `
    met, in, waarvan, waaronder, bevat, inclusief, gelijk aan, overeenkomend, onder andere, rijk aan, ander, o a,
    zoals, voornamelijk`,
  consistingOf: 'bestaande uit',
  of: 'van, uit',
  negation: 'zonder, geen, vrij van',
  negationSuffix: 'vrij',
  qualifier: 'toegevoegd, toevoeging, kunstmatig, chemisch',
  healthClaim: `
    gezond, gezondheid, ondersteunt, ondersteuning, helpt, sterk, vacht, tand, gebit, gewricht, weerstand,
    spijsvertering, glanzend, groei`,
  prose: `
    hond, kat, katten, pup, dier, volwassen, volledig, aanvullend, voeding, diervoeder, heerlijk, lekker, uw, onze,
    wij, zijn, dit, deze, advies, serveren, bewaren, koel, houdbaar, zie, verpakking, dag, gewicht, dierenarts,
    geproduceerd, recept, altijd, zorg, voldoende, drinkwater, geschikt, hoeveelheid, leeftijd, maaltijd, aanbevolen,
    behoefte, worden, wordt, heeft, beter, leven, gebruik, waarschuwing, tussendoortje, plaats, snack,
    beste ingrediënten, hoogwaardige ingrediënten, belangrijkste ingrediënten`,
  abbreviation: 'o, ca',
  unit: 'IE, KVE',
  descriptor: `
    de, het, een, als, aan, op, voor, per, divers, minimaal, minstens, bron, oorsprong, geconserveerd, natuurlijk,
    biologisch, vers, bereid, rauw, gedroogd, droog, gedehydreerd, gedehydrateerd, gevriesdroogd, gekookt, gestoomd,
    gerookt, gemalen, gepeld, ontsloten, geplet, vlok, vlokken, heel, hele, volkoren, ontbeend, zonder bot, mager,
    poeder, extract, concentraat, isolaat, pulp, sap, schil, schillen, schaal, schalen, blad, pit, pitten, stukje,
    brok, brokken, brokje, mengsel, mix, stof, stoffen, gehalte, voer, verwerkt, gemodificeerd, puur, rijk, bier,
    wilde, scharrel, vrije uitloop, hoogwaardig, zee, oceaan, wit, witte, bruin, rood, rode, groen, geel, gele, zwart,
    zoet, tot, bij, door, te, ten, minste, tenminste, uitsluitend, afkomstig, gelijkwaardig, gerehydrateerd, dun,
    dunne, plakje, reepje, blokje, hartje, vulling, rond, oranje, licht, donker, fijn, eind, bestanddeel,
    bestanddelen, grutten, dop, doppen, schroot, schilfer, vlies, granulaat, korrel, celwand, voeder, bakker, brouwer,
    geëxtrudeerd, geperst, koudgeperst, gepoft, geroosterd, gezuiverd, ontsuikerd, luchtgedroogd, gefermenteerd,
    verteerbaar, Atlantisch, Noors, Schots, Nederlands, tuin, veld, bos, weide, essentieel, essentiële, prebiotisch,
    breuk, nat, vormig, met bot, met vacht, laag molecuulgewicht, laag moleculair gewicht`,
  denial: 'niet',
};
