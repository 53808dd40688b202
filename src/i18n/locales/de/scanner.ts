import type { scanner as englishScanner } from '../en/scanner';

export const scanner: typeof englishScanner = {
  forPet: 'Für {{name}}',
  choosePet: 'Für wen ist es?',
  addPet: 'Tier anlegen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  mode: 'Was du scannst',
  modes: {
    barcode: { label: 'Barcode', hint: 'Ziele auf den Barcode' },
    ingredients: { label: 'Zutatenliste', hint: 'Nimm die ganze Liste ins Bild' },
  },
  typeBarcode: 'Barcode eintippen',
  barcodeHint: 'Alle Ziffern unter den Strichen, auch die äußeren.',
  checkBarcode: 'Futter prüfen',
  typeList: 'Liste eintippen',
  capture: 'Liste fotografieren',
  captureFailed: 'Das Foto hat nicht geklappt. Bitte versuch es noch einmal.',
  camera: {
    undetermined: {
      title: 'Plum braucht die Kamera',
      message: 'Barcodes und Zutatenlisten werden direkt auf deinem Handy gelesen.',
      action: 'Kamera erlauben',
    },
    denied: {
      title: 'Die Kamera ist aus',
      message: 'Plum liest damit Packungen. Erlaube sie in den Einstellungen oder tippe selbst.',
      action: 'Einstellungen öffnen',
    },
    unavailable: {
      title: 'Die Kamera startet nicht',
      message: 'Vielleicht nutzt sie eine andere App. Versuch es erneut oder tippe selbst.',
      action: 'Erneut versuchen',
    },
  },
  check: {
    title: 'Liste prüfen',
    photo: 'Dein Foto der Zutatenliste',
    reading: 'Plum liest das Etikett …',
    compareHint: 'Vergleiche mit dem Foto und korrigiere, was Plum falsch gelesen hat.',
    spelling: 'Prüfe die Schreibweise',
    paste: 'Einfügen',
    clipboardEmpty: 'Es gibt nichts zum Einfügen. Kopiere zuerst die Liste.',
    usePhoto: 'Foto',
    wholeList: 'Das ist die ganze Liste',
    wholeListHint: 'In einer fehlenden Zeile könnte ein Allergen stehen.',
    wholeListRequired: 'Bestätige, dass keine Zutat fehlt.',
    submit: 'Ergebnis anzeigen',
    retake: 'Anderes Foto versuchen',
    noText: {
      title: 'Plum findet keinen Text',
      message: 'Geh näher heran, streich die Packung glatt und vermeide Spiegelungen. Oder tippe die Liste ein.',
    },
    failed: {
      title: 'Plum kann das Foto nicht lesen',
      message: 'Die Texterkennung deines Handys funktioniert gerade nicht. Du kannst die Liste eintippen.',
    },
  },
};
