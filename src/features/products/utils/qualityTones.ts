import type { QualityLabel } from '@/domain/verdict';
import type { Tone } from '@/theme';

export const QUALITY_TONES: Record<QualityLabel, Tone> = { poor: 'error', fair: 'warning', good: 'success' };
