import type { subscription as englishSubscription } from '../en/subscription';

export const subscription: typeof englishSubscription = {
  title: 'Bowlwise Pro',
  tagline: 'Scannen ist und bleibt kostenlos.',
  proTitle: 'Du hast Pro',
  proMessage: 'Danke! Das alles gehört dazu.',
  reasons: {
    petLimit: 'Mehr als zwei Tiere gibt es mit Pro.',
    household: 'Zum Einladen brauchst du Pro.',
    aiHelp: 'Die KI-Hilfe gehört zu Pro.',
  },
  householdPlan: 'Für geteilte Tiere zählt das Abo der Haushaltsleitung. Dein eigenes Pro schaltet sie nicht frei.',
  features: {
    pets: { title: 'Beliebig viele Tiere', message: 'Kostenlos sind es zwei' },
    household: { title: 'Gemeinsamer Haushalt', message: 'Für bis zu vier Personen' },
    aiHelp: { title: 'KI-Hilfe', message: 'Liest Allergien aus Befunden' },
  },
  offers: {
    yearly: {
      title: 'Jährlich',
      schedule: 'Abrechnung einmal im Jahr',
      trialSchedule: '{{trial}}, dann pro Jahr',
      price: '{{price}} pro Jahr',
    },
    monthly: {
      title: 'Monatlich',
      schedule: 'Abrechnung jeden Monat',
      trialSchedule: '{{trial}}, dann pro Monat',
      price: '{{price}} pro Monat',
    },
  },
  trial: {
    day_one: '{{count}} Tag gratis',
    day_other: '{{count}} Tage gratis',
    month_one: '{{count}} Monat gratis',
    month_other: '{{count}} Monate gratis',
  },
  terms: '{{price}}, bis du kündigst.',
  trialTerms: 'Danach {{price}}, bis du kündigst.',
  loadingOffers: 'Preise werden geladen',
  startTrial: 'Gratis testen',
  subscribe: 'Abonnieren',
  links: { restore: 'Wiederherstellen', terms: 'AGB', privacy: 'Datenschutz' },
  activated: 'Bowlwise Pro ist aktiv',
  outcomes: {
    cancelled: { title: 'Kauf abgebrochen', message: 'Es wurde nichts abgebucht.' },
    pending: {
      title: 'Die Zahlung steht noch aus',
      message: 'Pro startet von selbst, sobald dein Store sie bestätigt.',
    },
    failed: {
      title: 'Der Kauf hat nicht geklappt',
      message: 'Prüfe dein Netz und die Zahlungsart im Store und versuch es noch einmal.',
    },
    storeUnreachable: {
      title: 'Store nicht erreichbar',
      message: 'Prüfe dein Netz und deine Anmeldung im Store und versuch es noch einmal.',
    },
    nothingToRestore: {
      title: 'Kein Abo gefunden',
      message: 'Das Store-Konto dieses Handys hat kein aktives Bowlwise-Abo.',
    },
    expired: { title: 'Dieses Abo ist nicht aktiv', message: 'Prüfe die Zahlung im Store oder abonniere neu.' },
    notFound: {
      title: 'Dein Store bestätigt den Kauf nicht',
      message: 'Falls abgebucht wurde, warte ein paar Minuten und stelle den Kauf wieder her.',
    },
    inUse: {
      title: 'Das Abo gehört zu einem anderen Konto',
      message: 'Melde dich bei Bowlwise mit der E-Mail-Adresse an, mit der du es gekauft hast.',
    },
    rateLimited: {
      title: 'Das waren viele Versuche',
      message: 'Dein Kauf ist sicher. Bitte versuch es in einer Stunde noch einmal.',
    },
    undelivered: {
      title: 'Dein Kauf ist sicher',
      message: 'Wir können ihn gerade nicht bestätigen und versuchen es beim nächsten Öffnen. Du zahlst nicht doppelt.',
    },
  },
  section: 'Abo',
  freePlan: 'Kostenlose Version',
  freeStatus: 'Sieh, was Pro bietet',
  activeStatus: 'Aktiv',
  periodStatus: 'Aktiv · aktuelle Laufzeit bis {{date}}',
  restore: 'Käufe wiederherstellen',
  manage: 'Abo verwalten',
};
