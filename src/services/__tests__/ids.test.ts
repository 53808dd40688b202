import { deriveRecordId } from '../ids';

const UUID_V8_PATTERN = /^[\da-f]{8}-[\da-f]{4}-8[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/;

describe('deriveRecordId', () => {
  it('returns a version 8 UUID', async () => {
    expect(await deriveRecordId('plan', '2027-01-09')).toMatch(UUID_V8_PATTERN);
  });

  it('returns the same id for the same parent and key', async () => {
    expect(await deriveRecordId('plan', '2027-01-09')).toBe(await deriveRecordId('plan', '2027-01-09'));
  });

  it('returns another id for another key', async () => {
    expect(await deriveRecordId('plan', '2027-01-09')).not.toBe(await deriveRecordId('plan', '2027-01-10'));
  });
});
