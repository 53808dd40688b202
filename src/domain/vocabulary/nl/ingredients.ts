import type { IngredientWords, ToxinSynonyms } from '../types';

export const TOXIN_SYNONYMS: ToxinSynonyms = {
  onion: 'ui, uien, sjalot',
  garlic: 'knoflook',
  grape: 'druif, druiven',
  raisin: 'rozijn, krent',
  chocolate: 'chocolade, cacao, cacaoboter',
  xylitol: 'xylitol',
  macadamia: 'macadamia',
};

export const INGREDIENT_WORDS: IngredientWords = {
  otherFish: 'wijting, sprot, spiering, heilbot, baars, brasem, karper, snoek, paling, meerval, steur, lodde, zeetong',
  otherShellfish: 'kreeft, oester',
  otherMeat: 'kameel, ezel',
  plant: `
    kruid, specerij, plantenextract, rozemarijn, peterselie, tijm, salie, basilicum, marjolein, munt, pepermunt,
    dille, venkel, anijs, kurkuma, geelwortel, gember, gemberwortel, kaneel, fenegriek, kamille, goudsbloem,
    paardenbloem, paardebloem, brandnetel, kliswortel, heemstwortel, rozenbottel, meidoorn, jeneverbes, valeriaan,
    kattenkruid, zoethout, zoethoutwortel, mariadistel, cichorei, cichoreiwortel, chicorei, artisjok, aardpeer,
    psyllium, bernagie, teunisbloem, saffloer, olijf, palm, hennep, chia, johannesbrood, thee, sinaasappel, citroen,
    granaatappel, peer, peren, aardbei, framboos, frambozen, braam, bramen, vlierbes, duindoorn, amandel, kool,
    boerenkool, selderij, pastinaak, prei, gras, yucca, hooi, stro, noot, noten, kanariezaad, kanariegras, vlozaad,
    vlooienzaad, duizendblad, weegbree, heermoes, duivelsklauw, lavendel, karwij, klaver, pruim, kers, perzik, meloen,
    vijg, asperge, komkommer, andijvie, sla, witlof, bloemkool, spruit, paddenstoel, paardenbloemwortel,
    valeriaanwortel, peterseliewortel, kurkumawortel, klitwortel, ginsengwortel, yuccawortel, chicoreiwortel,
    sarsaparillawortel, citrus, broccoli, courgette, ananas, sesam, amarant, aloë`,
  material: `
    water, zout, mineraal, mineralen, minerale, honing, melasse, stroop, azijn, gelei, saus, klei, cellulose, krijt,
    kalk`,
  sugar: 'suiker, karamel',
  additive: `
    vitamine, sporenelement, spoorelement, antioxidant, conserveermiddel, conserveringsmiddel, kleurstof,
    kleurstoffen, kleur, geur, emulgator, verdikkingsmiddel, smaakversterker, prebiotica, probiotica, tocoferol,
    glucosamine, chondroïtine, inuline, oligosacharide, oligosaccharide, fructo, mannan, zuur, zuren, vetzuur,
    vetzuren, amino, foliumzuur, choline, calcium, natrium, kalium, magnesium, fosfor, zwavel, ijzer, zink, koper,
    mangaan, jodium, jood, seleen, chloride, sulfaat, carbonaat, fosfaat, tripolyfosfaat, dicalcium, oxide, jodide,
    jodaat, seleniet, chelaat, citraat, sorbaat, hydraat, monohydraat, pentahydraat, heptahydraat, watervrij, gom,
    cassia, guar, bentoniet, ammonium, propyleenglycol, propyleen, glycerine, taurine, methionine, carnitine, lysine,
    biotine, niacine, luteïne, caroteen, bètacaroteen, glucaan, glucanen, sepioliet, zeoliet, clinoptiloliet,
    bindmiddel, geleermiddel, stabilisator, bewaarmiddel, difosfaat, trifosfaat, polyfosfaat, pyrofosfaat,
    hexametafosfaat, tetranatrium, pentanatrium, monocalcium, acetaat, melkzuur, citroenzuur, appelzuur,
    monogehydrateerd, pentagehydrateerd, manno, lignocellulose, omega, supplement, voedingssupplement`,
};
