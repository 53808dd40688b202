export { AppThemeProvider, useAppTheme } from './AppThemeProvider';
export { getToneColors, type ThemeColors, type Tone } from './colors';
export {
  cameraColors,
  heroColors,
  overlayColors,
  paywallColors,
  printColors,
  speciesColors,
  verdictColors,
} from './fixedColors';
export { opacities, radii, shadows, sizes, spacing } from './metrics';
export { fontAssets, fontFamilies, typography } from './typography';
