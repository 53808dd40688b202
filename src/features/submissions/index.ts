export { ProductFields } from './components/ProductFields';
export { RemotePhoto } from './components/RemotePhoto';
export { formatSubmissionDetails } from './utils/describeSubmission';
export { createProductSchema, parseProductFormValues, type ProductFormValues } from './utils/submissionForm';
