import { getDatePart } from '@/domain/dates';
import { i18n } from '@/i18n';
import { formatAllergen, formatAllergy } from '@/i18n/allergens';
import { formatDisplayDate } from '@/i18n/format';
import type { Refusal } from '@/services/sync/refusals';

const UPLOAD_REFUSAL_CODES: Refusal['code'][] = ['storage_full', 'payload_too_large', 'unsupported_media_type'];

/** Returns the name or the date by which the owner recognizes the refused record. */
export function formatRefusalTitle({ type, record }: Refusal): string {
  switch (type) {
    case 'pet':
    case 'trialFood':
    case 'vaccination':
    case 'personalFood':
    case 'scan':
      return record.name;
    case 'reminder':
    case 'finding':
      return record.title;
    case 'dailyCheck':
    case 'weightEntry':
      return formatDisplayDate(record.date);
    case 'allergy':
      return formatAllergy(record);
    case 'diaryEntry':
      return record.foodText;
    case 'eliminationPlan':
      return formatDisplayDate(record.startDate);
    case 'challenge':
      return formatAllergen(record.allergenId);
    case 'dose':
      return formatDisplayDate(getDatePart(record.scheduledAt));
    case 'attachment':
      return record.fileName;
  }
}

/** Says what discarding `refusal` deletes. */
export function formatDiscardMessage({ type, code }: Refusal): string {
  if (UPLOAD_REFUSAL_CODES.includes(code)) return i18n.t('sync.discardFileMessage');
  return i18n.t(type === 'pet' ? 'sync.discardPetMessage' : 'sync.discardMessage');
}
