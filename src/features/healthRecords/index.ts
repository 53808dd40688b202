export { useHealthSummary } from './hooks/useHealthSummary';
export { formatWeight } from './utils/weights';
