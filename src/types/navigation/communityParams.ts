import type { ApiSchemas } from '../ApiSchemas';

export type CommunityParamList = {
  ProductSubmission: {
    /** An unsent or rejected submission to edit. */
    submissionId?: string;
    barcode?: string;
    name?: string;
    brand?: string;
    species?: 'dog' | 'cat' | 'both';
    ingredientsText?: string;
    photoUri?: string;
  };
  MySubmissions: undefined;
  ModerationQueue: undefined;
  /** A submission's content never changes, and the review must stay open when it leaves the queue. */
  SubmissionReview: ApiSchemas['ModerationItem'];
  AllergenAssistant: { petId: string };
};
