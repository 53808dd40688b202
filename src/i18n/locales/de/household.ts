import type { household as englishHousehold } from '../en/household';

export const household: typeof englishHousehold = {
  title: 'Haushalt',
  intro: {
    title: 'Gemeinsam kümmern',
    message: 'Bis zu vier Personen teilen dieselben Tiere, jede auf dem eigenen Handy.',
    pets: { title: 'Eine Akte für jedes Tier', message: 'Allergien, Tagebuch und Gesundheit auf einem Stand' },
    doses: { title: 'Sehen, wer die Dosis gab', message: 'Alle haben dieselben Erinnerungen' },
    plan: { title: 'Beitreten ist kostenlos', message: 'Nur die Leitung braucht Pro' },
  },
  offline: {
    title: 'Du bist offline',
    message: 'Mitglieder und Einladungen brauchen eine Verbindung. Mit deinen Tieren geht alles wie gewohnt.',
  },
  create: {
    action: 'Haushalt gründen',
    title: 'Haushalt gründen?',
    message_one:
      '{{names}} zieht mit allen Einträgen in den Haushalt. Wer beitritt, kann sie sehen und bearbeiten. Sie bleiben dort, wenn du gehst.',
    message_other:
      '{{names}} ziehen mit allen Einträgen in den Haushalt. Wer beitritt, kann sie sehen und bearbeiten. Sie bleiben dort, wenn du gehst.',
    noPetsMessage:
      'Du bekommst einen Code für bis zu drei Personen. Sie können die Tiere sehen und bearbeiten, die du teilst.',
    confirm: 'Gründen',
    done: 'Dein Haushalt ist bereit',
  },
  join: {
    action: 'Mit Code beitreten',
    title: 'Haushalt beitreten',
    hint: 'Frag jemanden aus dem Haushalt danach. Deine eigenen Tiere bleiben privat, bis du sie teilst.',
    codeLength: 'Gib die {{length}} Buchstaben und Ziffern des Codes ein.',
    confirm: 'Beitreten',
    done: 'Du bist dem Haushalt beigetreten',
  },
  invite: {
    title: 'Einladungscode',
    codeLabel: 'Einladungscode: {{code}}',
    expiry: 'Gilt bis {{date}}, {{time}}',
    share: 'Code teilen',
    copy: 'Code kopieren',
    copied: 'Einladungscode kopiert',
    invitation:
      'Komm in meinen Haushalt bei Bowlwise! Öffne Profil, dann Haushalt, tippe auf „Mit Code beitreten“ und gib ein: {{code}}',
  },
  renew: {
    action: 'Neuer Code',
    title: 'Neuen Code holen?',
    message: 'Der bisherige Code gilt dann nicht mehr. Der neue gilt 48 Stunden.',
    confirm: 'Neuen Code holen',
    done: 'Dein neuer Code ist da',
  },
  expired: {
    title: 'Der Code ist abgelaufen',
    message: 'Bitte {{name}} um einen neuen, wenn du jemanden einladen willst.',
    creatorMessage: 'Ein Code gilt 48 Stunden. Hol dir einen neuen, um jemanden einzuladen.',
  },
  full: { title: 'Volles Haus', message: 'Ein Haushalt hat Platz für vier Personen. Mehr können nicht beitreten.' },
  suspended: {
    title: 'Einladungen sind pausiert',
    message:
      '{{name}} leitet den Haushalt und hat kein Pro. Alle bleiben, und zwei geteilte Tiere bleiben bearbeitbar.',
    creatorMessage:
      'Zum Einladen brauchst du Pro. Alle bleiben, zwei geteilte Tiere bleiben bearbeitbar, und nichts wird gelöscht.',
    action: 'Pro ansehen',
  },
  members: {
    title: 'Mitglieder · {{memberCount}} von {{max}}',
    self: '{{name}} (du)',
    creator: 'Leitet den Haushalt',
    joined: 'Seit {{date}}',
  },
  remove: {
    action: '{{name}} entfernen',
    title: '{{name}} entfernen?',
    message: '{{name}} verliert den Zugriff auf die geteilten Tiere, die alle hier bleiben. Der Code wird ersetzt.',
    done: '{{name}} ist entfernt',
  },
  pets: {
    shared: 'Geteilte Tiere',
    personal: 'Nur deine',
    emptyTitle: 'Noch keine geteilten Tiere',
    emptyMessage: 'Jedes Mitglied kann hier eigene Tiere teilen.',
  },
  share: {
    action: '{{name}} teilen',
    title: '{{name}} teilen?',
    message:
      'Alle im Haushalt können alle Einträge sehen und bearbeiten. {{name}} bleibt dann im Haushalt, auch wenn du gehst.',
    limitMessage:
      'Alle im Haushalt sehen alle Einträge, und {{name}} bleibt dort, auch wenn du gehst. Solange die Leitung kein Pro hat, sind nur zwei geteilte Tiere bearbeitbar.',
    confirm: 'Mit Haushalt teilen',
    done: '{{name}} ist geteilt',
  },
  leave: {
    action: 'Haushalt verlassen',
    title: 'Haushalt verlassen?',
    message: 'Die geteilten Tiere und ihre Einträge bleiben im Haushalt und werden von deinem Handy entfernt.',
    creatorMessage:
      'Die geteilten Tiere und ihre Einträge bleiben im Haushalt und werden von deinem Handy entfernt. {{name}} übernimmt und braucht Pro zum Einladen und für mehr als zwei Tiere.',
    confirm: 'Verlassen',
    unsyncedTitle: 'Nicht alles ist gesichert',
    unsyncedMessage_one:
      '{{count}} Änderung ist nur auf diesem Handy. Betrifft sie ein geteiltes Tier, wird sie beim Verlassen gelöscht.',
    unsyncedMessage_other:
      '{{count}} Änderungen sind nur auf diesem Handy. Die zu geteilten Tieren werden beim Verlassen gelöscht.',
    unsyncedConfirm: 'Trotzdem verlassen',
    done: 'Du hast den Haushalt verlassen',
  },
  dissolve: {
    action: 'Haushalt auflösen',
    title: 'Haushalt auflösen?',
    message: 'Seine Tiere gehören dann mit allen Einträgen nur dir. Der Einladungscode gilt nicht mehr.',
    confirm: 'Auflösen',
    done: 'Der Haushalt ist aufgelöst',
  },
  errors: {
    already_in_household: 'Du bist schon in einem Haushalt.',
    creator_pro_required: 'Wer diesen Haushalt leitet, braucht Pro, bevor jemand beitreten kann.',
    creator_required: 'Das kann nur, wer den Haushalt leitet.',
    household_full: 'In diesem Haushalt sind schon vier Personen.',
    household_not_empty: 'Gerade ist jemand beigetreten. Der Haushalt lässt sich daher nicht auflösen.',
    household_not_found: 'Du bist nicht mehr in diesem Haushalt.',
    invite_expired: 'Der Code ist abgelaufen. Bitte um einen neuen.',
    invite_not_found: 'Zu diesem Code gibt es keinen Haushalt. Prüfe ihn und versuch es noch einmal.',
    member_not_found: 'Diese Person ist schon gegangen.',
    pet_not_found: 'Dieses Tier ist noch nicht gesichert. Sieh im Profil unter Sicherung nach.',
    pro_required: 'Dafür brauchst du Pro.',
    sole_member: 'Du bist jetzt das einzige Mitglied. Löse den Haushalt stattdessen auf.',
  },
};
