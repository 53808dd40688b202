export type CommunityParamList = {
  ProductSubmission: {
    barcode?: string;
    name?: string;
    brand?: string;
    species?: 'dog' | 'cat' | 'both';
    ingredientsText?: string;
    photoUri?: string;
  };
  MySubmissions: undefined;
  ModerationQueue: undefined;
  AllergenAssistant: { petId: string };
};
