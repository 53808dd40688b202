// Forms reject what the server would refuse, so these values equal the limits in server/openapi.json.
export const MAX_PET_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_PHONE_NUMBER_LENGTH = 40;
/** Every other single-line text. */
export const MAX_LINE_LENGTH = 200;
/** Notes, symptoms and rejection reasons. */
export const MAX_NOTE_LENGTH = 2000;
/** Ingredient text and vet report text. */
export const MAX_DOCUMENT_LENGTH = 20_000;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const MAX_FINDING_ATTACHMENT_COUNT = 20;
export const MAX_ADDITIONAL_TIME_COUNT = 11;
export const MAX_AMOUNT_GRAMS = 10_000;
export const MIN_WEIGHT_KG = 0.1;
export const MAX_WEIGHT_KG = 120;
export const MIN_PLAN_LENGTH_DAYS = 42;
export const MAX_PLAN_LENGTH_DAYS = 84;
