import type { IngredientWords, ToxinSynonyms } from '../types';

export const TOXIN_SYNONYMS: ToxinSynonyms = {
  onion: 'cebolla',
  garlic: 'ajo',
  grape: 'uva',
  raisin: 'pasas, uva pasa',
  chocolate: 'chocolate, cacao, manteca de cacao',
  xylitol: 'xilitol',
  macadamia: 'macadamia',
};

export const INGREDIENT_WORDS: IngredientWords = {
  otherFish: `
    dorada, lubina, lenguado, besugo, jurel, bacaladilla, carpa, lucio, anguila, espadín, rape, mero, tiburón,
    pez espada, salmonete`,
  otherShellfish: 'langosta, almeja, ostra, vieira',
  otherMeat: 'camello, asno',
  plant: `
    hierba, especia, extracto vegetal, extracto de planta, aceite esencial, romero, perejil, tomillo, orégano, salvia,
    albahaca, menta, eneldo, hinojo, cúrcuma, jengibre, canela, pimiento, fenogreco, manzanilla, caléndula,
    diente de león, ortiga, escaramujo, enebro, regaliz, cardo mariano, achicoria, alcachofa, borraja, onagra,
    cártamo, oliva, palma, cáñamo, sésamo, algarroba, té verde, cítricos, naranja, limón, pomelo, granada, pera, piña,
    fresa, frambuesa, mora, grosella, almendra, leche de almendra, castaña, brócoli, col, apio, espárrago, calabacín,
    berenjena, seta, yuca schidigera, extracto de yuca, heno, paja, forraje, alpiste, nuez, avellana, frutos secos,
    frutos rojos, frutos del bosque, pimentón, clavo, anís, laurel, melisa, milenrama, cola de caballo, sandía,
    melocotón, ciruela, cereza, higo, pepino, lechuga, acelga, nabo, chirivía, coliflor, repollo, puerro, champiñón,
    zarzaparrilla, malvavisco, planta aromática, planta medicinal, olivo`,
  material: 'agua, sal, mineral, miel, melaza, jarabe, vinagre, salsa, arcilla, carbón, celulosa, lignocelulosa',
  sugar: 'azúcar, caramelo, sacarosa, azúcar caramelizado',
  additive: `
    vitamina, oligoelemento, elementos traza, minerales traza, suplemento, antioxidante, conservante, conservador,
    colorante, emulsionante, espesante, gelificante, prebiótico, probiótico, tocoferol, glucosamina, condroitina,
    condroitín, dextrosa, glicerina, glicerol, propilenglicol, inulina, oligosacárido, fructooligosacárido,
    mananooligosacárido, mananoligosacárido, manano, taurina, metionina, lisina, carnitina, ácido, ácido graso,
    aminoácido, colina, biotina, niacina, tiamina, riboflavina, piridoxina, fólico, cítrico, ascórbico, fosfórico,
    pantotenato, calcio, cálcico, sodio, sódico, potasio, potásico, magnesio, fósforo, hierro, ferroso, cinc, zinc,
    cobre, cúprico, manganeso, yodo, selenio, cloruro, sulfato, carbonato, fosfato, polifosfato, tripolifosfato,
    pirofosfato, hexametafosfato, óxido, yoduro, yodato, selenito, quelato, citrato, sorbato, hidratado,
    monohidratado, monohidrato, pentahidratado, anhidro, goma, zeolita, bentonita, amonio, cobalto, azufre,
    selenometionina, xilosa, glucosa, fructosa, maltodextrina, heptahidratado, acetato, propionato, bicarbonato,
    bisulfato, bisulfito, difosfato, ortofosfato, mononitrato, clorhidrato, hidrocloruro, proteinato, glicinato,
    cianocobalamina, menadiona, triptófano, arginina, betaglucano, betacaroteno, polifenol, sepiolita, estabilizante,
    ligante, aglutinante, antifúngico, tetrasódico, dicálcico, bicálcico, monocálcico, tricálcico, nicotínico,
    pantoténico, sórbico, láctico, linoleico, metil, sulfonil, metano, metilsulfonilmetano, carmín, carragenina,
    nucleótido, bioflavonoide, clorofila`,
};
