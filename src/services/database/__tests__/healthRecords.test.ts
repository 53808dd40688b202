import { addLocalDays } from '@/domain/dates';
import { buildWeightEntry } from '@dev/testing/careBuilders';
import { createTestDatabase } from '@dev/testing/createMemorySqlDriver';

import { sampleWeights } from '../healthRecords';
import { upsertRecordRow } from '../recordRows';

async function sampleEntries(entryFields, startDate = null) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    for (const fields of entryFields) {
      await upsertRecordRow(transaction, 'weightEntry', buildWeightEntry({ petId: 'pet', ...fields }), {
        isDirty: false,
      });
    }
  });
  return sampleWeights(database, 'pet', startDate);
}

describe('sampleWeights', () => {
  it('reduces years of entries to 61 points, including the first and the last', async () => {
    const entries = Array.from({ length: 1500 }, (_, index) => ({ date: addLocalDays('2020-01-01', index) }));

    const points = await sampleEntries(entries);

    expect(points).toHaveLength(61);
    expect([points[0], points[60]]).toMatchObject([entries[0], entries[1499]]);
  });

  it('omits earlier, deleted and other pets’ entries', async () => {
    const entries = [
      { date: '2025-12-31' },
      { date: '2026-01-01', kg: 5 },
      { date: '2026-02-01', deletedAt: '2026-02-02T00:00:00.000Z' },
      { date: '2026-03-01', petId: 'otherPet' },
    ];

    expect(await sampleEntries(entries, '2026-01-01')).toEqual([{ date: '2026-01-01', kg: 5 }]);
  });

  it('takes the later of two entries on one day', async () => {
    expect(await sampleEntries([{ kg: 5, createdAt: '2026-01-01T18:00:00.000Z' }, { kg: 4 }])).toMatchObject([
      { kg: 5 },
    ]);
  });

  it('returns no points without entries', async () => {
    expect(await sampleEntries([])).toEqual([]);
  });
});
