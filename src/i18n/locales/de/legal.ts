import type { legal as englishLegal } from '../en/legal';

export const legal: typeof englishLegal = {
  titles: { privacy: 'Datenschutz', terms: 'Bedingungen' },
  summaries: {
    privacy:
      'Bowlwise speichert deine Eingaben, um sie zu sichern und mit deinem Haushalt zu teilen. Es gibt keine Werbung.',
    terms: 'Bowlwise vergleicht Zutatenlisten. Das letzte Wort haben die Packung und deine Tierarztpraxis.',
  },
  privacy: {
    account: {
      title: 'Dein Konto',
      paragraphs: [
        'Wir speichern deine E-Mail-Adresse, deinen Namen, deine Telefonnummer, falls du eine angibst, den Zeitpunkt der Registrierung, dein Abo und deinen Haushalt. Dein Name ist anfangs der erste Teil deiner E-Mail-Adresse.',
        'Anmeldecodes erreichen dich über einen E-Mail-Dienstleister. Ein Code gilt 10 Minuten, und eine Anmeldung endet nach einem Jahr ohne Nutzung. Unser Server speichert beides nur als Hashwert.',
      ],
    },
    records: {
      title: 'Deine Einträge',
      paragraphs: [
        'Tiere, Tierarztkontakte, Allergien, Tagebuch, Diäten, Erinnerungen, Dosen, Gesundheitsakte, Fotos, PDFs, gespeichertes Futter und dein Scan-Verlauf liegen auf deinem Handy und auf unserem Server. Sie werden verschlüsselt übertragen, aber nicht Ende-zu-Ende.',
        'Darstellung, Sprache und Einheiten bleiben auf deinem Handy, und es plant deine Erinnerungen selbst. Sein eigenes Backup kann Daten von Bowlwise enthalten.',
      ],
    },
    household: {
      title: 'Was andere sehen',
      paragraphs: [
        'Mitglieder deines Haushalts sehen deinen Namen, wann du beigetreten bist und alles zu den geteilten Tieren, auch wer eine Dosis gegeben hat. Deine E-Mail-Adresse, Telefonnummer, eigenen Tiere, dein gespeichertes Futter und deinen Scan-Verlauf sehen sie nicht.',
        'Eine Notfallkarte, ein Tierarztbericht oder ein Export geht nur an die Empfänger, die du wählst.',
      ],
    },
    scanning: {
      title: 'Scannen',
      paragraphs: [
        'Barcodes und Etikettfotos werden auf deinem Handy gelesen, und dort entsteht auch das Ergebnis. Unter Android liest sie ML Kit von Google. Es kann technische Nutzungsdaten an Google senden, aber keine Bilder.',
        'Ein gescannter Barcode geht an unseren Server. Der kann bei Open Pet Food Facts danach fragen, ohne zu sagen, wer gescannt hat.',
      ],
    },
    submissions: {
      title: 'Deine Beiträge',
      paragraphs: [
        'Ein Beitrag und sein Foto werden mit deinem Konto gespeichert. Die Moderation sieht beides ohne deinen Namen. Nach der Freigabe sehen alle die Produktangaben, das Foto aber nicht.',
      ],
    },
    aiHelp: {
      title: 'KI-Hilfe',
      paragraphs: [
        'Erst nach deiner Einwilligung geht der Text, den du der KI-Hilfe gibst, über unseren Server an einen externen KI-Anbieter. Wir fügen nichts über dich hinzu und speichern den Text nicht. Der Anbieter verarbeitet ihn aber nach seinen eigenen Bedingungen, lass also Namen und Adressen weg.',
        'Du kannst deine Einwilligung im Profil widerrufen.',
      ],
    },
    payments: {
      title: 'Zahlungen',
      paragraphs: [
        'Die Zahlung läuft über Apple oder Google, deine Zahlungsdaten sehen wir nie. Der Store erhält die zufällige Kennung deines Kontos. Wir speichern die Kennung des Kaufs und fragen den Store, ob er noch aktiv ist.',
      ],
    },
    logs: {
      title: 'Protokolle',
      paragraphs: [
        'Unser Server protokolliert Zeit, Pfad und Ergebnis jeder Anfrage sowie technische Angaben zu Fehlern. Ein Pfad kann einen Barcode oder eine zufällige Kennung enthalten.',
        'Gegen Missbrauch zählt er Anmeldeanfragen anhand eines Hashwerts der E-Mail-Adresse und der IP-Adresse. Diese Zähler laufen nach einer Stunde ab.',
      ],
    },
    deletion: {
      title: 'Export und Löschung',
      paragraphs: [
        'Im Profil kannst du jederzeit kostenlos deine Einträge exportieren oder dein Konto löschen. Beim Abmelden werden deine Einträge von diesem Handy entfernt.',
        'Mit deinem Konto werden deine Angaben, eigenen Tiere, Scans, dein gespeichertes Futter und deine Beiträge von unserem Server gelöscht. Geteilte Tiere werden mitgelöscht, wenn kein Mitglied bleibt. Sonst bleiben sie erhalten, auch dein Name an den Dosen, die du gegeben hast.',
        'Freigegebene Produkte bleiben ohne Bezug zu dir erhalten, ebenso die zufälligen Kennungen gelöschter Tiere. Server-Backups enthalten gelöschte Daten, bis sie ersetzt werden.',
      ],
    },
  },
  terms: {
    advice: {
      title: 'Kein tierärztlicher Rat',
      paragraphs: [
        'Ein Ergebnis sagt nur, ob eine Zutatenliste etwas nennt, das du für dein Tier eingetragen hast. Grün heißt nicht, dass ein Futter sicher ist: Rezepturen ändern sich, Listen können falsch sein oder falsch gelesen werden, und Spuren sind oft nicht angegeben. Prüfe immer die Packung.',
        'Qualitätswert, mögliche Auslöser, Diätbegleitung und KI-Vorschläge sind Hilfen, keine Diagnose. Wenn es deinem Tier schlecht geht, ruf deine Tierarztpraxis an.',
      ],
    },
    reminders: {
      title: 'Erinnerungen',
      paragraphs: [
        'Dein Handy kann eine Mitteilung verzögern oder stummschalten, und die Dosis einer anderen Person erscheint erst, wenn beide Handys abgeglichen sind. Verlass dich bei lebenswichtigen Medikamenten nicht allein auf Bowlwise.',
      ],
    },
    account: {
      title: 'Dein Konto',
      paragraphs: [
        'Wer deine E-Mails lesen kann, kann sich in deinem Namen anmelden. Schütze also dein Postfach. Deine Einträge gehören weiter dir. Jedes Foto oder PDF darf 10 MB groß sein, insgesamt hast du 1 GB.',
      ],
    },
    pro: {
      title: 'Kostenlos und Pro',
      paragraphs: [
        'Kostenlos sind zwei Tiere. Mit Pro hast du beliebig viele, kannst einen Haushalt gründen und die KI-Hilfe bis zu 50-mal am Tag nutzen.',
        'Pro ist ein Monats- oder Jahresabo, das der App Store oder Google Play zum vor dem Kauf gezeigten Preis abrechnet. Eine Gratisphase geht in eine bezahlte Laufzeit über, und jede Laufzeit verlängert sich, wenn du nicht mindestens 24 Stunden vor ihrem Ende im Store kündigst. Auch Erstattungen laufen über den Store.',
        'Wenn Pro endet, wird nichts gelöscht. Ab dem dritten Tier gilt ein Schreibschutz. Du kannst für diese Tiere weiter scannen und ihre Einträge exportieren.',
      ],
    },
    household: {
      title: 'Haushalte',
      paragraphs: [
        'Ein Haushalt hat Platz für vier Personen. Jede kann seine Tiere sehen, bearbeiten und löschen. Gib den Einladungscode also nur Menschen, denen du vertraust. Für geteilte Tiere zählt das Abo der Leitung, und sie bleiben im Haushalt, wenn jemand geht oder entfernt wird.',
      ],
    },
    submissions: {
      title: 'Deine Beiträge',
      paragraphs: [
        'Übernimm das Etikett genau und sende nur eigene Fotos. Mit einem Beitrag erlaubst du Bowlwise, ihn zu prüfen, zu korrigieren und die Produktangaben allen zu zeigen, auch nach dem Löschen deines Kontos. Die Moderation kann ihn ablehnen.',
      ],
    },
    data: {
      title: 'Futterdaten',
      paragraphs: [
        'Bowlwise enthält Informationen von Open Pet Food Facts (world.openpetfoodfacts.org), die unter der Open Database License (ODbL) bereitstehen. Weitere Produkte stammen aus der Bowlwise-Community.',
      ],
    },
    ending: {
      title: 'Bowlwise verlassen',
      paragraphs: [
        'Du kannst dein Konto jederzeit im Profil löschen. Weder das noch das Entfernen der App beendet ein Abo: Kündige es im Store.',
      ],
    },
  },
};
