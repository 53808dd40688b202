import type { auth as englishAuth } from '../en/auth';

export const auth: typeof englishAuth = {
  greeting: 'Hallo, ich bin Plum!\nIch lese das Kleingedruckte.',
  returnGreeting: 'Schön, dich wiederzusehen!',
  headline: 'Wissen, was im Napf ist.',
  tagline: 'Scanne Hunde- oder Katzenfutter und sieh, ob etwas draufsteht, worauf dein Tier reagiert.',
  sessionExpired: 'Bitte melde dich neu an. Deine Einträge sind noch auf diesem Handy.',
  email: 'E-Mail-Adresse',
  emailInvalid: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
  sendCode: 'Code senden',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  codeTitle: 'Sieh in dein Postfach',
  codeMessage: 'Wir haben einen 6-stelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
  code: 'Anmeldecode',
  signIn: 'Anmelden',
  resend: 'Neuen Code senden',
  resendCountdown: 'Neuer Code in {{seconds}} s',
  codeResent: 'Ein neuer Code ist unterwegs',
  errors: {
    offline: 'Offline kannst du dich nicht anmelden. Prüfe dein Netz und versuch es noch einmal.',
    mailUnavailable: 'Wir konnten die E-Mail nicht senden. Prüfe die Adresse oder versuch es gleich noch einmal.',
    codeIncomplete: 'Gib alle 6 Ziffern ein.',
    codeIncorrect: 'Der Code stimmt nicht. Sieh in die neueste E-Mail und versuch es noch einmal.',
    codeExpired: 'Der Code ist abgelaufen. Lass dir einen neuen senden.',
    tooManyAttempts: 'Der Code wurde zu oft versucht. Lass dir einen neuen senden.',
  },
  intro: {
    hello: {
      title: 'Hallo, ich bin Plum',
      message:
        'Sag mir, worauf dein Hund oder deine Katze reagiert, und ich suche es auf jedem Etikett, in sechs Sprachen.',
    },
    verdicts: {
      title: 'Ein Scan, eine Farbe',
      message: 'Wenn ich eine Liste nicht lesen kann, sage ich es, statt zu raten.',
    },
    care: {
      title: 'Finden wir die Ursache',
      message:
        'Führe Tagebuch, mach eine Ausschlussdiät und verpasse keine Dosis. Ich vergleiche nur Zutatenlisten, das letzte Wort hat deine Tierarztpraxis.',
    },
    red: { title: 'Rot', message: 'Das Etikett nennt ein Allergen' },
    orange: { title: 'Orange', message: 'Ein vager Begriff kann eines verbergen' },
    green: { title: 'Grün', message: 'Nichts gelistet, worauf dein Tier reagiert' },
    start: 'Los geht’s',
  },
};
