export { OccurrenceRow } from './components/OccurrenceRow';
export { OfflineDoseBanner } from './components/OfflineDoseBanner';
export { useCurrentMedications } from './hooks/useCurrentMedications';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { useTodayOccurrences } from './hooks/useTodayOccurrences';
export { formatOccurrenceTime, formatSchedule } from './utils/formatSchedule';
