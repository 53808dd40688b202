import type { GrammarWords } from '../types';

export const GRAMMAR_WORDS: GrammarWords = {
  animalOrigin: 'tierisch',
  plantOrigin: 'pflanzlich, Pflanze, pflanzl',
  constituent: `
    Rohprotein, Roheiweiß, Rohfett, Rohöle und Fette, Rohöle, Rohfaser, Rohasche, Asche, Feuchtigkeit, Feuchte,
    Fettgehalt, anorganischer Stoff, anorganische Stoffe, umsetzbare Energie`,
  listHeading: 'Zusammensetzung, Zutaten',
  additivesHeading: `
    Zusatzstoff, ernährungsphysiologische Zusatzstoffe, technologische Zusatzstoffe, sensorische Zusatzstoffe`,
  analysisHeading: 'analytische Bestandteile, Analyse, Nährwerte',
  trace: 'Spuren',
  omission: 'usw, uvm',
  and: 'und, sowie',
  or: 'oder, noch',
  with: 'mit, in, im, davon, darunter, enthält, entspricht, entsprechend, einschließlich, inklusive, unter anderem',
  consistingOf: 'bestehend aus',
  of: 'von, vom, aus',
  negation: 'ohne, kein, keinerlei, frei von, weder, Verzicht auf',
  negationSuffix: 'frei',
  qualifier: 'Zusatz, zugesetzt, Zugabe, künstlich, jeglich, synthetisch, chemisch',
  healthClaim: `
    gesund, Gesundheit, unterstützt, Unterstützung, fördert, stark, kräftig, Funktion, Fell, Zahn, Gelenk,
    Immunsystem, Verdauung, glänzend, Wachstum`,
  prose: `
    Hund, Katze, Welpe, Kätzchen, Tier, ausgewachsen, Alleinfutter, Ergänzungsfutter, Einzelfutter, Nahrung,
    ausgewogen, lecker, köstlich, Ihr, unser, wir, Sie, ist, sind, Fütterung, Empfehlung, füttern, servieren, lagern,
    aufbewahren, kühl, haltbar, siehe, Verpackung, Packung, Dose, Beutel, täglich, Tag, Gewicht, Tierarzt,
    hergestellt, Rezeptur, Sorte, Menü, bitte, Preis, Reise, Reisen, Fischerei, Eis`,
  abbreviation: 'mind, ca, bzw, inkl, getr, u, z',
  unit: 'IE, KBE',
  descriptor: `
    der, die, das, den, dem, des, ein, als, an, auf, für, zu, zur, zum, je, pro, ander, verschieden, mindestens,
    insgesamt, ausschließlich, nur, Quelle, Ursprung, Herkunft, konserviert, natürlich, Natur, Bio, biologisch,
    ökologisch, kontrolliert, Anbau, frisch, roh, getrocknet, trocken, dehydriert, gefrier, Luft, sprüh, gekocht,
    gegart, gedämpft, geröstet, gebacken, geräuchert, schonend, gemahlen, gerieben, geschält, aufgeschlossen, gepufft,
    Flocke, ganz, voll, Vollkorn, entbeint, ohne Knochen, ohne Haut, mager, Futter, Mittel, Pulver, Extrakt,
    Konzentrat, Isolat, Pülpe, Schnitzel, Trester, Püree, Saft, Schale, Wurzel, Blatt, Blüte, Rinde, Rinden, Kern,
    Stück, Stückchen, Krokette, Brocken, Füllung, Mischung, Mix, Stoff, Element, Anteil, Bestandteil, Gehalt, haltig,
    verarbeitet, modifiziert, raffiniert, gepresst, kalt, rein, fermentiert, inaktiviert, extrahiert, entzuckert,
    entfettet, teil, teilweise, reich, Bier, Trink, Koch, Speise, wilde, wilder, wilden, wildes, wildem, Wildfang,
    Freiland, freilaufend, frei laufend, Weide, Haltung, hochwertig, Qualität, Lebensmittel, fein, zart, Meer, See,
    Hochsee, Ozean, atlantisch, norwegisch, neuseeländisch, deutsch, weiß, braun, rot, grün, gelb, blau, schwarz, süß,
    hart, weich, klein, jung, Garten, Acker, Feld, Wald, Bruch, Rohr, Hütten, Regenbogen, klar, Inhaltsstoff,
    essentiell`,
};
