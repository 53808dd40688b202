import type { WordList } from './types';

/**
 * Common ingredients in unsupported languages. Portuguese or Danish shares enough words with a supported language
 * to pass for it, so one of these in a list rules out a green.
 */
export const FOREIGN_WORDS: WordList = `
  frango, galinha, peixe, salmão, atum, cordeiro, porco, ovos, leite, milho, ervilha, ervilhas, cereais, gordura,
  farinha, subprodutos, animais, kurczak, kurczaka, wołowina, indyk, łosoś, mięso, zboża, pszenica, ryż, kuřecí,
  hovězí, maso, meso, obiloviny, pšenice, piletina, kylling, kyckling, kjøtt, kött, hvete, vete, hvede, spannmål,
  fisk, laks, kana, liha, vehnä, csirke, marha, búza, gabonafélék, pui, curcan, pește, grăsimi, tavuk, balık, buğday,
  pollastre, peix, blat, frangos, vegetais, ervas, cenoura, beterraba, aveia, cevada, óleo, farelo, composição,
  compoziție, orez, porumb, uleiuri, skład, složení, sastav, drób, drobiowe, wieprzowina, jagnięcina, kukurydza, jaja,
  mleko, losos, kuře, rýže, kukuřice, žitarice, govedina, oksekød, kød, nötkött, lax, ägg, mjölk, majs, nauta, lohi,
  broileri, kukorica, rizs, kuzu, pirinç, ayam, ikan`;
