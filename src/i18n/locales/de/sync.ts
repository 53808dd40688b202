import type { sync as englishSync } from '../en/sync';

export const sync: typeof englishSync = {
  title: 'Sicherung',
  pillLabel: 'Sicherung: {{label}}',
  syncNow: 'Jetzt abgleichen',
  unsynced_one: '{{count}} Änderung nicht gesichert',
  unsynced_other: '{{count}} Änderungen nicht gesichert',
  nothingUnsynced: 'Keine offenen Änderungen',
  states: {
    synced: {
      label: 'Gesichert',
      title: 'Alles ist gesichert',
      message: 'Melde dich auf einem beliebigen Handy an, und deine Tiere, Einträge und Dateien sind da.',
    },
    waiting: {
      label: 'Wartet',
      title: 'Der Abgleich läuft',
      message: 'Deine Änderungen sind auf diesem Handy gespeichert. Bowlwise bleibt dran, bis alles abgeglichen ist.',
    },
    offline: {
      label: 'Offline',
      title: 'Keine Verbindung',
      message: 'Mach einfach weiter. Deine Änderungen bleiben auf dem Handy und werden gesichert, sobald du Netz hast.',
    },
    needsAttention: {
      label: 'Bitte prüfen',
      title: 'Nicht alles ließ sich sichern',
      message: 'Nichts ist verloren: Was unten steht, bleibt auf diesem Handy, bis du entscheidest.',
    },
  },
  recordTypes: {
    pet: 'Tier',
    allergy: 'Allergie',
    diaryEntry: 'Tagebucheintrag',
    eliminationPlan: 'Ausschlussdiät',
    trialFood: 'Diätfutter',
    dailyCheck: 'Tages-Check',
    challenge: 'Provokation',
    reminder: 'Erinnerung',
    dose: 'Dosis',
    weightEntry: 'Gewicht',
    vaccination: 'Impfung',
    finding: 'Befund',
    attachment: 'Datei',
    personalFood: 'Gespeichertes Futter',
    scan: 'Scan',
  },
  deletedLocally: 'auf diesem Handy gelöscht',
  reasons: {
    invalid_record: 'Etwas darin ließ sich nicht sichern. Öffne den Eintrag, prüfe ihn und speichere ihn neu.',
    pet_not_found: 'Dieses Tier ist nicht gesichert oder wird nicht mehr mit dir geteilt.',
    parent_not_found: 'Die zugehörige Diät oder Erinnerung ist nicht gesichert. Sobald sie es ist, folgt der Eintrag.',
    pet_read_only:
      'Ohne Pro ist dieses Tier schreibgeschützt. Die Änderung wird gesendet, sobald es sich wieder bearbeiten lässt.',
    payload_too_large: 'Diese Datei ist größer als 10 MB. Verwirf sie und füge eine kleinere hinzu.',
    storage_full: 'Dein Speicher für Fotos und PDFs (1 GB) ist voll. Lösche einige und versuch es noch einmal.',
    unsupported_media_type: 'Diese Datei ist kein lesbares JPEG, PNG oder PDF. Verwirf sie und füge eine andere hinzu.',
  },
  retrying: 'Wird erneut gesendet',
  discard: 'Verwerfen',
  discardTitle: 'Diese Änderung verwerfen?',
  discardMessage: 'Der Eintrag geht auf den zuletzt gesicherten Stand zurück. War er nie gesichert, wird er gelöscht.',
  discardPetMessage:
    'Das Tier geht auf den zuletzt gesicherten Stand zurück. War es nie gesichert, wird es mit allen Einträgen gelöscht.',
  discardFileMessage: 'Die Datei wird aus Bowlwise gelöscht. Das lässt sich nicht rückgängig machen.',
  discardConfirm: 'Änderung verwerfen',
  discarded: 'Die Änderung ist verworfen',
};
