import type { IngredientWords, ToxinSynonyms } from '../types';

export const TOXIN_SYNONYMS: ToxinSynonyms = {
  onion: 'Zwiebel, Schalotte',
  garlic: 'Knoblauch',
  grape: 'Traube, Weintraube',
  raisin: 'Rosine, Sultanine, Korinthe',
  chocolate: 'Schokolade, Schoko, Kakao, Kakaobutter',
  xylitol: 'Xylit, Birkenzucker',
  macadamia: 'Macadamia',
};

export const INGREDIENT_WORDS: IngredientWords = {
  otherFish: `
    Barsch, Rotbarsch, Wolfsbarsch, Dorade, Brasse, Karpfen, Hecht, Zander, Wels, Aal, Sprotte, Stint, Lodde,
    Wittling, Flunder, Seezunge, Heilbutt, Steinbutt, Saibling, Stör, Felchen, Seeteufel`,
  otherShellfish: 'Hummer, Auster, Flusskrebs, Krebs, Jakobsmuschel',
  otherMeat: 'Kamel, Esel, Krokodil, Maus',
  plant: `
    Kraut, Wildkraut, Gewürz, Pflanzenextrakt, ätherische Öle, Rosmarin, Petersilie, Thymian, Oregano, Salbei,
    Basilikum, Majoran, Minze, Pfefferminze, Pfefferminz, Katzenminze, Katzengamander, Katzengras, Dill, Fenchel,
    Anis, Kümmel, Koriander, Kurkuma, Ingwer, Zimt, Nelke, Paprika, Bockshornklee, Kamille, Lavendel, Ringelblume,
    Tagetes, Studentenblume, Löwenzahn, Brennnessel, Brennessel, Klette, Eibisch, Hagebutte, Weißdorn, Wacholder,
    Baldrian, Süßholz, Mariendistel, Distel, Färberdistel, Zichorie, Chicorée, Artischocke, Topinambur, Flohsamen,
    Borretsch, Nachtkerze, Olive, Palm, Hanf, Chia, Sesam, Leindotter, Amaranth, Amarant, Johannisbrot, Tee, Zitrus,
    Orange, Zitrone, Granatapfel, Birne, Pfirsich, Aprikose, Pflaume, Kirsche, Feige, Kaktus, Dattel, Mango, Papaya,
    Ananas, Melone, Erdbeere, Himbeere, Himbeer, Brombeere, Brombeer, Johannisbeere, Holunder, Stachelbeere, Aronia,
    Apfelbeere, Sanddorn, Mandel, Mandelmilch, Nuss, Walnuss, Haselnuss, Kastanie, Brokkoli, Kohl, Blumenkohl,
    Kohlrabi, Wirsing, Salat, Kresse, Brunnenkresse, Mangold, Sellerie, Spargel, Gurke, Zucchini, Pastinake, Rettich,
    Lauch, Schnittlauch, Pilz, Gras, Klee, Schafgarbe, Schachtelhalm, Gänseblümchen, Kornblume, Enzian,
    Tausendgüldenkraut, Mistel, Birke, Linde, Melisse, Liebstöckel, Kerbel, Estragon, Bohnenkraut, Spitzwegerich,
    Teufelskralle, Senf, Vanille, Rauch, Holz, Yucca`,
  material: `
    Wasser, Salz, Mineral, Mineralien, Mineralstoff, Honig, Melasse, Sirup, Essig, Gelee, Soße, Sauce, Kalk, Kreide,
    Kohle, Heilerde, Kieselerde, Kieselgur, Moor, Zellulose, Cellulose, Lignocellulose, Lignozellulose, Pollen`,
  sugar: 'Zucker, Karamell, Karamel, Saccharose, Glukosesirup',
  additive: `
    Vitamin, Provitamin, Spurenelement, Antioxidationsmittel, Antioxidantien, Antioxidans, Konservierungsmittel,
    Konservierungsstoff, Farbstoff, Emulgator, Stabilisator, Verdickungsmittel, Geliermittel, Bindemittel,
    Geschmacksverstärker, Präbiotika, Probiotika, Tocopherol, Glucosamin, Glukosamin, Chondroitin, Traubenzucker,
    Glukose, Glycerin, Glyzerin, Sorbit, Propylenglykol, Inulin, Oligosaccharid, Fructo, Frukto, Mannan, Manno,
    Glucan, Glukan, Taurin, Methionin, Lysin, Carnitin, Glycin, Amino, Säure, Fettsäure, Cholin, Biotin, Niacin,
    Folsäure, Pantothensäure, Pantothenat, Linolsäure, Carotin, Lutein, Calcium, Kalzium, Natrium, Kalium, Magnesium,
    Phosphor, Schwefel, Eisen, Zink, Kupfer, Mangan, Jod, Selen, Chlorid, Sulfat, Carbonat, Karbonat, Phosphat,
    Dicalcium, Tricalcium, Monocalcium, Polyphosphat, Tripolyphosphat, Oxid, Jodid, Jodat, Iodat, Selenit, Chelat,
    Citrat, Acetat, Sorbat, Hydrat, Monohydrat, Pentahydrat, Heptahydrat, wasserfrei, Gummi, Guarkernmehl, Cassia,
    Pektin, Bentonit, Zeolith, Klinoptilolith, Pigment, Ferment`,
};
