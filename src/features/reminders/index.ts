export { useCurrentMedications } from './hooks/useCurrentMedications';
export { formatSchedule } from './utils/formatSchedule';
