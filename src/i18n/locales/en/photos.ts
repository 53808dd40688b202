export const photos = {
  title: 'Photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  remove: 'Remove photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  failed: 'That photo couldn’t be opened. Please try another.',
  deniedTitle: 'The camera is switched off',
  deniedMessage: 'Allow the camera for Bowlwise in your phone’s settings, or choose a photo from your library instead.',
};
