import { describe, expect, it } from 'vitest';
import { accountSchema } from '../../src/modules/users/schemas.js';
import { createSignedInClient } from '../support/clients.js';

describe('GET /me', () => {
  it('returns exactly the documented fields', async () => {
    const client = await createSignedInClient({ isPro: true });

    const response = await client.get('/me');

    expect(accountSchema.strict().parse(response.body)).toMatchObject({ id: client.user.id, isPro: true });
  });

  it('forbids HTTP caching', async () => {
    const client = await createSignedInClient();

    expect((await client.get('/me')).headers['cache-control']).toBe('no-store');
  });

  it('reports no Pro after its expiry', async () => {
    const client = await createSignedInClient({ isPro: true, proExpiresAt: new Date(Date.now() - 1000) });

    expect((await client.get('/me')).body.isPro).toBe(false);
  });
});

describe('PATCH /me', () => {
  it('stores the trimmed fields', async () => {
    const client = await createSignedInClient();

    await client.patch('/me').send({ displayName: " Zoë O'Neil 🐈 ", phoneNumber: '+49 30 1234 ', introSeen: true });

    expect((await client.get('/me')).body).toMatchObject({
      displayName: "Zoë O'Neil 🐈",
      phoneNumber: '+49 30 1234',
      introSeen: true,
    });
  });

  it.each([{}, { introSeen: true }])('keeps the fields that %j omits', async (update) => {
    const client = await createSignedInClient({ displayName: 'Kim', phoneNumber: '123' });

    const response = await client.patch('/me').send(update);

    expect(response.body).toMatchObject({ displayName: 'Kim', phoneNumber: '123' });
  });

  it.each([null, '', ' '])('clears the phone number with %j', async (phoneNumber) => {
    const client = await createSignedInClient({ phoneNumber: '123' });

    const response = await client.patch('/me').send({ phoneNumber });

    expect(response.body.phoneNumber).toBeNull();
  });

  it.each([
    ['role', 'moderator'],
    ['isPro', true],
    ['proExpiresAt', '2099-01-01T00:00:00.000Z'],
    ['email', 'other@bowlwise.test'],
    ['householdId', '8d0e8a7e-1f5b-4f0c-9d0a-111111111111'],
    ['displayName', ' '],
    ['displayName', 'a'.repeat(61)],
    ['displayName', '\0'],
    ['phoneNumber', '1'.repeat(41)],
  ])('returns 400 naming %s for the value %j', async (field, value) => {
    const client = await createSignedInClient();

    const response = await client.patch('/me').send({ [field]: value });

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(field) });
  });
});
