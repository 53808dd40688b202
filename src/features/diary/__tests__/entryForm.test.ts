import { MAX_LINE_LENGTH } from '@/domain/limits';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';

import {
  applyEntryFormValues,
  createEntryDraft,
  createEntryFormValues,
  createEntrySchema,
  parseAmountGrams,
} from '../utils/entryForm';

describe('diary entry form', () => {
  it.each([
    ['', null],
    ['0', 0],
    [' 60 ', 60],
    ['60g', 60],
    ['60 Gramm', 60],
    ['62,5', 63],
    ['62.4', 62],
    ['1.200', 1200],
    ['1,200 g', 1200],
  ])('reads the amount "%s" as %s', (text, expectedGrams) => {
    expect(parseAmountGrams(text)).toBe(expectedGrams);
  });

  it.each(['half a tin', '-5', '1 kg', '10001'])('rejects the amount "%s"', (amount) => {
    expect(createEntrySchema().isValidSync({ foodText: 'Tuna', amount })).toBe(false);
  });

  it('keeps the timestamp when the time is unchanged', () => {
    const entry = buildDiaryEntry({ petId: 'pet', date: '2027-01-09T08:15:42.123Z' });

    expect(applyEntryFormValues(entry, createEntryFormValues(entry))).toEqual(entry);
  });

  it('stores a changed time as local time', () => {
    const entry = buildDiaryEntry({ petId: 'pet' });
    const values = { ...createEntryFormValues(entry), date: '2026-07-01', time: '23:30' };

    expect(applyEntryFormValues(entry, values).date).toBe(new Date(2026, 6, 1, 23, 30).toISOString());
  });

  it('shortens a product name that a record cannot hold', () => {
    expect(createEntryDraft({ petId: 'pet', foodText: 'a'.repeat(300) }).foodText).toHaveLength(MAX_LINE_LENGTH);
  });
});
