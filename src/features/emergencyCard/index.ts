export { formatDocumentFooter, formatMedicationDetails, formatPetDetails } from './utils/documentLabels';
