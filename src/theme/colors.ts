export const lightColors = {
  background: '#FBF7EE',
  surface: '#FFFDF9',
  surfaceVariant: '#F3ECDD',
  onSurface: '#172033',
  onSurfaceVariant: '#5E6472',
  outline: '#848894',
  outlineVariant: 'rgba(23,32,51,0.10)',
  primary: '#6B46C1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EDE6FB',
  success: '#1F6B4F',
  successContainer: '#DDEBE0',
  warning: '#8F4700',
  warningContainer: '#FDE7C8',
  error: '#A5352E',
  onError: '#FFFFFF',
  errorContainer: '#F8DFDA',
  inverseSurface: '#172033',
  inverseOnSurface: '#FFFDF9',
  inversePrimary: '#C4B5FD',
  backdrop: 'rgba(2,6,23,0.5)',
  /** The end colours of a tinted card's gradient. */
  tintPurple: '#F0E8FC',
  tintBlue: '#E6EDF7',
  chartPrimary: '#6B46C1',
  chartSecondary: '#0E7490',
  chartTertiary: '#C9730F',
  chartGrid: 'rgba(23,32,51,0.10)',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#020617',
  surface: '#0F172A',
  surfaceVariant: '#1E293B',
  onSurface: '#F8FAFC',
  onSurfaceVariant: '#A9B4C6',
  outline: '#6B7A92',
  outlineVariant: 'rgba(148,163,184,0.18)',
  primary: '#C4B5FD',
  onPrimary: '#1E1147',
  primaryContainer: '#2A2152',
  success: '#86EFAC',
  successContainer: '#0F3024',
  warning: '#FDBA74',
  warningContainer: '#3B2710',
  error: '#FCA5A5',
  onError: '#3C1D25',
  errorContainer: '#3C1D25',
  inverseSurface: '#F8FAFC',
  inverseOnSurface: '#020617',
  inversePrimary: '#6B46C1',
  backdrop: 'rgba(0,0,0,0.68)',
  tintPurple: '#241E4A',
  tintBlue: '#15284A',
  chartPrimary: '#C4B5FD',
  chartSecondary: '#67E8F9',
  chartTertiary: '#FDBA74',
  chartGrid: 'rgba(148,163,184,0.18)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function getToneColors(colors: ThemeColors, tone: Tone): { foreground: string; background: string } {
  if (tone === 'neutral') {
    return { foreground: colors.onSurface, background: colors.surfaceVariant };
  }
  return { foreground: colors[tone], background: colors[`${tone}Container`] };
}
