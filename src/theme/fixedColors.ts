import { lightColors } from './colors';

// These colours are identical in the light and dark themes.

export const verdictColors = {
  red: { gradient: ['#C4443B', '#9E2B27'], foreground: '#FFFFFF' },
  orange: { gradient: ['#FBA63C', '#F28A1E'], foreground: '#172033' },
  green: { gradient: ['#237A59', '#14523B'], foreground: '#FFFFFF' },
  grey: { gradient: ['#646B7A', '#474E5C'], foreground: '#FFFFFF' },
} as const;

/** Controls and shapes on a gradient or on the camera preview. */
export const overlayColors = {
  foreground: '#FFFFFF',
  control: 'rgba(255,255,255,0.16)',
  controlOutline: 'rgba(255,255,255,0.32)',
  /** Replaces `control` under white text, whose contrast a white tint would take below 4.5. */
  shadedControl: 'rgba(2,6,23,0.18)',
  mascotBackdrop: 'rgba(255,255,255,0.88)',
  surface: '#FFFFFF',
  onSurface: '#172033',
} as const;

export const heroColors = {
  gradient: ['#4C2A9E', '#2E1A66'],
  foreground: '#FFFFFF',
  mutedForeground: '#DDD2FD',
} as const;

export const paywallColors = { gradient: ['#38237D', '#160F3A', '#020617'] } as const;

export const cameraColors = {
  gradient: ['#3A3634', '#212738', '#161A2B'],
  scrim: 'rgba(2,6,23,0.55)',
  foreground: '#FFFFFF',
  frame: '#FFF8E7',
  scanLine: '#C4B5FD',
  scanLineGlow: 'rgba(139,92,246,0.75)',
} as const;

export const speciesColors = {
  cat: { foreground: '#8A4A21', background: '#F6DDCB' },
  dog: { foreground: '#1F3A5F', background: '#D6E2F3' },
} as const;

/** PDFs and shared images, which are always drawn on white. */
export const printColors = {
  background: '#FFFFFF',
  surfaceVariant: lightColors.surfaceVariant,
  text: lightColors.onSurface,
  mutedText: lightColors.onSurfaceVariant,
  divider: '#E3E4E7',
  header: lightColors.onSurface,
  onHeader: '#FFFFFF',
  headerAccent: '#C4B5FD',
  primary: lightColors.primary,
  primaryContainer: lightColors.primaryContainer,
  success: lightColors.success,
  successContainer: lightColors.successContainer,
  warning: lightColors.warning,
  warningContainer: lightColors.warningContainer,
  error: lightColors.error,
  errorContainer: lightColors.errorContainer,
  chartPrimary: lightColors.chartPrimary,
  chartSecondary: lightColors.chartSecondary,
} as const;
