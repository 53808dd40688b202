import { expect, it } from 'vitest';
import sampleProducts from '../../dev/sampleProducts.json' with { type: 'json' };
import { seedRecords } from '../../dev/seedRecords.js';
import { createSignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { pullAllRecords } from './syncRequests.js';

async function pullSeededRecords(type: string, runCount = 1) {
  const client = await createSignedInClient();
  await Promise.all(Array.from({ length: runCount }, () => seedRecords(database, client.user.id)));
  return (await pullAllRecords(client)).filter((pulled) => pulled.type === type).map((pulled) => pulled.record);
}

it('creates the sample pets once', async () => {
  const pets = await pullSeededRecords('pet', 2);

  expect(pets.map((pet) => pet.name).sort()).toEqual(['Bruno', 'Mila']);
});

it('scans only sample products', async () => {
  const scans = await pullSeededRecords('scan');

  expect(sampleProducts.map(({ barcode, name }) => [barcode, name])).toEqual(
    expect.arrayContaining(scans.map(({ productBarcode, name }) => [productBarcode, name])),
  );
});
