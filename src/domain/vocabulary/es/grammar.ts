import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'animal',
  plantOrigin: 'vegetal, planta',
  constituent: `
    proteína bruta, proteína cruda, grasa bruta, grasa cruda, aceite y grasa bruto, materia grasa bruta, fibra bruta,
    fibra cruda, celulosa bruta, contenido de grasa, ceniza, humedad, materia inorgánica`,
  listHeading: 'composición, ingrediente',
  additivesHeading: 'aditivo, aditivo nutricional, aditivo tecnológico',
  analysisHeading: 'componente analítico, constituyente analítico, análisis',
  trace: 'puede contener, trazas',
  omission: 'etc, otros ingredientes',
  and: 'y, e',
  or: 'o, u, ni',
  with: `
    con, en, al, de los cuales, de las cuales, del cual, de la cual, contiene, incluye, incluido, incluyendo,
    equivalente, rico en, otro, entre ellos, principalmente`,
  consistingOf: 'compuesto por, compuesto de',
  of: 'de, del',
  negation: 'sin, no contiene, libre de, exento',
  negationSuffix: '',
  qualifier: 'añadido, agregado, artificial, químico',
  healthClaim: `
    salud, sano, saludable, favorece, ayuda, contribuye, mantener, función, pelo, pelaje, diente, articulación,
    inmunitario, digestión, crecimiento, fuerte`,
  prose: `
    perro, gato, cachorro, gatito, mascota, adulto, alimento, pienso, completo, complementario, equilibrado,
    delicioso, sabroso, tu, nuestro, es, son, este, esta, ración, servir, conservar, lugar, ver, envase, día, peso,
    veterinario, fabricado, receta, siempre, disposición, cantidad, diaria, recomendada, actividad, edad, temperatura,
    consumir, lote, raza, interior, comida, esterilizado, mejores ingredientes, principales ingredientes`,
  abbreviation: 'mín, aprox',
  unit: 'UI',
  descriptor: `
    el, la, los, las, un, una, a, para, por, como, su, varios, al menos, mínimo, fuente, origen, conservado, natural,
    ecológico, fresco, crudo, seco, desecado, deshidratado, rehidratado, liofilizado, cocido, ahumado, molido,
    triturado, descascarillado, copo, entero, integral, deshuesado, sin hueso, sin piel, sin espinas, magro, polvo,
    en polvo, extracto, concentrado, aislado, pulpa, zumo, jugo, cáscara, raíz, hoja, flor, trozo, trocito, croqueta,
    mezcla, sustancia, materia, procesado, transformado, modificado, refinado, puro, desnatado, rico, cerveza,
    cervecero, salvaje, corral, calidad, alta, mar, marino, océano, ibérico, blanco, rojo, verde, amarillo, negro,
    azul, dulce, azucarera, rallado, esencial, que, se, más, antes, final, acabado, equivale, procedente, obtenido,
    preparado, seleccionado, extrusionado, extruido, fermentado, inactivado, purificado, hidrogenado, desodorizado,
    estabilizado, preservado, prensado, decorticado, partido, grueso, fino, gránulo, relleno, torta, cascarilla,
    raicilla, pipa, pared, celular, marrón, claro, oscuro, cervecería, forrajero, comestible, atlántico, campero,
    bosque, contenido, vapor, organoléptico, aromático, mediterráneo, virgen, con hueso, bajo peso molecular`,
  denial: 'no',
};
