import type { errors as englishErrors } from '../en/errors';

export const errors: typeof englishErrors = {
  network: 'Bowlwise hat keine Verbindung. Prüfe dein Netz und versuch es noch einmal.',
  server: 'Bei Bowlwise hakt es gerade. Bitte versuch es gleich noch einmal.',
  device: 'Dein Handy konnte das nicht abschließen. Prüfe den freien Speicher und versuch es noch einmal.',
  storage:
    'Deine Einträge ließen sich nicht öffnen. Es wurde nichts gelöscht. Prüfe den freien Speicher deines Handys.',
  tooLong: 'Verwende höchstens {{max}} Zeichen.',
  rateLimited_one: 'Das waren viele Versuche. Bitte versuch es in einer Minute noch einmal.',
  rateLimited_other: 'Das waren viele Versuche. Bitte versuch es in {{count}} Minuten noch einmal.',
};
