import type { photos as englishPhotos } from '../en/photos';

export const photos: typeof englishPhotos = {
  title: 'Foto',
  camera: 'Foto aufnehmen',
  library: 'Aus der Mediathek wählen',
  remove: 'Foto entfernen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  failed: 'Das Foto ließ sich nicht öffnen. Bitte versuch ein anderes.',
  deniedTitle: 'Die Kamera ist ausgeschaltet',
  deniedMessage:
    'Erlaube Bowlwise die Kamera in den Einstellungen deines Handys oder wähle ein Foto aus der Mediathek.',
};
