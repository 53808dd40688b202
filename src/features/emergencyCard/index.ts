export { useDocumentExport } from './hooks/useDocumentExport';
export { formatDocumentFooter, formatMedicationDetails, formatPetDetails } from './utils/documentLabels';
