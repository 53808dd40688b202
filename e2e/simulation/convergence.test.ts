import { expect } from '@playwright/test';

import { getStoredFileName } from '@/services/database/attachments';

import { createHousehold, test } from './fixtures';
import { generateOperations, runOperation } from './operations';
import { createPdfText } from './recordFields';
import type { SimulatedDevice } from './SimulatedDevice';
import { WriteLog } from './WriteLog';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 600);

const HOUR_MS = 60 * 60 * 1000;
const START_TIME = Date.UTC(2026, 2, 1);
/** The clocks stand still for this many operations, so that some writes tie on `updatedAt`. */
const OPERATIONS_PER_TICK = 40;
const TICK_MS = HOUR_MS / 2;

async function listDeletedPetIds(device: SimulatedDevice): Promise<string[]> {
  const rows = await device.runTransaction((transaction) =>
    transaction.getAllAsync<{ id: string }>('SELECT id FROM pets WHERE deletedAt IS NOT NULL', []),
  );
  return rows.map((row) => row.id);
}

async function listSharedRecords(device: SimulatedDevice): Promise<object[]> {
  return (await device.listRecords()).filter((record) => 'petId' in record || 'ownerScope' in record);
}

async function expectFinalState(device: SimulatedDevice, writeLog: WriteLog): Promise<void> {
  const records = await device.listRecords();
  expect(writeLog.findMismatches(device.user.account.id, records)).toEqual([]);
  expect(device.status).toMatchObject({ state: 'synced', unsyncedCount: 0 });
  for (const attachment of records.filter((record) => 'mimeType' in record)) {
    expect(atob(await device.files.readBase64(getStoredFileName(attachment)))).toBe(createPdfText(attachment.id));
  }
}

test(`four devices converge after ${OPERATION_COUNT} operations with seed ${SEED}`, async ({
  server,
  createDevice,
}) => {
  test.setTimeout(test.info().timeout + OPERATION_COUNT * 100);
  const [creator, firstMember, secondMember] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const householdId = await createHousehold(server, creator, [firstMember, secondMember]);
  let time = START_TIME;
  const devices = [
    createDevice(creator, () => time),
    createDevice(creator, () => time + 3 * HOUR_MS),
    createDevice(firstMember, () => time),
    createDevice(secondMember, () => time - 5 * HOUR_MS),
  ];
  const writeLog = new WriteLog();
  const deletedPetIdsByDevice = new Map<SimulatedDevice, string[]>();

  for (const operation of generateOperations(SEED, OPERATION_COUNT, devices.length)) {
    time = START_TIME + Math.floor(operation.index / OPERATIONS_PER_TICK) * TICK_MS;
    await runOperation({ devices, householdId, writeLog }, operation);
    for (const device of devices) {
      const deletedPetIds = await listDeletedPetIds(device);
      const returnedPetId = deletedPetIdsByDevice.get(device)?.find((id) => !deletedPetIds.includes(id));
      if (returnedPetId) throw new Error(`Deleted pet ${returnedPetId} returned in operation ${operation.index}`);
      deletedPetIdsByDevice.set(device, deletedPetIds);
    }
  }

  // The first round pushes each device's changes, and the second delivers them to the others.
  const reinstalledDevice = createDevice(creator);
  for (const device of [...devices, ...devices, reinstalledDevice]) {
    device.networkState = 'online';
    await device.runSync();
  }

  const sharedRecords = await listSharedRecords(reinstalledDevice);
  for (const device of [...devices, reinstalledDevice]) {
    await expectFinalState(device, writeLog);
    expect(await listSharedRecords(device)).toEqual(sharedRecords);
  }
  expect(sharedRecords).not.toHaveLength(0);
  test.info().annotations.push({
    type: 'totals',
    description: `${writeLog.writeCount} writes, ${writeLog.deletedPetIds.size} deleted pets, ${sharedRecords.length} shared records`,
  });
});
