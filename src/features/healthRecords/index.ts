export { useHealthSummary } from './hooks/useHealthSummary';
export { convertFromKg, formatWeight } from './utils/weights';
