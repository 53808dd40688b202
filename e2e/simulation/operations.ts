import { constant, constantFrom, nat, oneof, record, sample } from 'fast-check';

import type { RecordType } from '@/domain/records';
import { addAttachment, deleteAttachmentFiles } from '@/services/database/attachments';
import type { Transaction } from '@/services/database/Database';
import { purgePetRecords } from '@/services/database/pets';
import { getRecordTable, parseRecordRow, RECORD_TYPES, type RecordRow } from '@/services/database/recordRows';
import { deleteRecord, type RecordDraft, saveRecord, selectRecords } from '@/services/database/records';
import type { AnyRecord } from '@/services/sync/types';

import { buildFieldsByType, buildPickedFile, deriveId } from './recordFields';
import type { NetworkState, SimulatedDevice } from './SimulatedDevice';
import type { WriteLog } from './WriteLog';

const OPERATION_WEIGHTS = {
  create: 26,
  edit: 24,
  delete: 8,
  sync: 14,
  syncAllDevices: 3,
  syncWithServerError: 4,
  syncWithLostResponse: 6,
  editDuringPush: 6,
  restartDuringSync: 3,
  disconnect: 2,
  reconnect: 4,
};

/** Edits choose among a few records of each type, so that the devices conflict often. */
const CANDIDATE_COUNT = 4;

const PARENTS: Partial<Record<RecordType, { type: RecordType; field: string }>> = {
  trialFood: { type: 'eliminationPlan', field: 'planId' },
  dailyCheck: { type: 'eliminationPlan', field: 'planId' },
  challenge: { type: 'eliminationPlan', field: 'planId' },
  dose: { type: 'reminder', field: 'reminderId' },
};

interface Operation {
  index: number;
  kind: keyof typeof OPERATION_WEIGHTS;
  deviceIndex: number;
  type: RecordType;
  candidateIndex: number;
}

interface Simulation {
  devices: SimulatedDevice[];
  householdId: string;
  writeLog: WriteLog;
}

type Step = Operation & Simulation & { device: SimulatedDevice };
type Write = (transaction: Transaction, step: Step) => Promise<AnyRecord | null>;

export function generateOperations(seed: number, operationCount: number, deviceCount: number): Operation[] {
  const kinds = Object.entries(OPERATION_WEIGHTS).map(([kind, weight]) => ({
    arbitrary: constant(kind as Operation['kind']),
    weight,
  }));
  const arbitrary = record({
    kind: oneof(...kinds),
    deviceIndex: nat(deviceCount - 1),
    type: constantFrom(...RECORD_TYPES),
    candidateIndex: nat(CANDIDATE_COUNT - 1),
  });
  const operations = sample(arbitrary, { seed, numRuns: operationCount, unbiased: true });
  return operations.map((operation, index) => ({ ...operation, index }));
}

async function selectCandidate(transaction: Transaction, type: RecordType, step: Step): Promise<AnyRecord | undefined> {
  const candidates = await selectRecords(transaction, type, 'TRUE ORDER BY id LIMIT ?', [CANDIDATE_COUNT]);
  return candidates[step.candidateIndex % candidates.length];
}

function saveVersion(transaction: Transaction, step: Step, keys: { id: string; petId?: string }): Promise<AnyRecord> {
  const fields = buildFieldsByType(step.writeLog.writeCount, { householdId: step.householdId })[step.type];
  return saveRecord(transaction, step.type, { ...keys, ...fields } as RecordDraft<RecordType>);
}

async function createRecord(transaction: Transaction, step: Step): Promise<AnyRecord> {
  const { type, device } = step;
  // Pet ids are unique across households. Only the prefix decides the order of the candidates.
  const id = deriveId(String(step.index)).slice(0, -8) + step.householdId.slice(-8);
  if (!getRecordTable(type).columns.includes('petId')) return saveVersion(transaction, step, { id });

  const { type: parentType, field } = PARENTS[type] ?? { type: 'pet', field: 'petId' };
  const parent = await selectCandidate(transaction, parentType, step);
  if (!parent) return createRecord(transaction, { ...step, type: parentType });
  const petId = 'petId' in parent ? parent.petId : parent.id;
  if (type === 'attachment') return addAttachment(transaction, device.files, petId, buildPickedFile(id));
  // Several devices create the check-in or the dose of one day under the same id.
  const isIdDerived = type === 'dailyCheck' || type === 'dose';
  const dayId = deriveId(`${parent.id}/${step.index % CANDIDATE_COUNT}`);
  return saveVersion(transaction, step, { id: isIdDerived ? dayId : id, petId, [field]: parent.id });
}

async function editCandidate(transaction: Transaction, step: Step): Promise<AnyRecord | null> {
  const candidate = await selectCandidate(transaction, step.type, step);
  return candidate ? saveVersion(transaction, step, candidate) : null;
}

async function deleteCandidate(transaction: Transaction, step: Step): Promise<AnyRecord | null> {
  const { type, device } = step;
  const candidate = await selectCandidate(transaction, type, step);
  if (!candidate) return null;
  await deleteRecord(transaction, type, candidate.id);
  if (type === 'pet') await deleteAttachmentFiles(device.files, await purgePetRecords(transaction, candidate.id));
  if ('mimeType' in candidate) await deleteAttachmentFiles(device.files, [candidate]);
  const sql = `SELECT * FROM ${getRecordTable(type).name} WHERE id = ?`;
  const tombstoneRow = await transaction.getFirstAsync<RecordRow>(sql, [candidate.id]);
  return tombstoneRow && parseRecordRow(type, tombstoneRow);
}

async function commitWrite(step: Step, write: Write): Promise<void> {
  // The app never edits an attachment.
  if (step.type === 'attachment' && write === editCandidate) return;
  const written = await step.device.runTransaction((transaction) => write(transaction, step));
  if (written) step.writeLog.addWrite(step.device.user.account.id, written);
}

async function syncWithFault(device: SimulatedDevice, fault: NetworkState): Promise<void> {
  const { networkState } = device;
  if (networkState === 'online') device.networkState = fault;
  await device.runSync();
  device.networkState = networkState;
}

async function syncWithInterruption(device: SimulatedDevice, interrupt: () => Promise<void>): Promise<void> {
  device.beforeNextResponse = interrupt;
  await device.runSync();
  device.beforeNextResponse = undefined;
}

export async function runOperation(simulation: Simulation, operation: Operation): Promise<void> {
  const device = simulation.devices[operation.deviceIndex];
  if (!device) throw new Error(`No device has index ${operation.deviceIndex}`);
  const step = { ...simulation, ...operation, device };
  switch (operation.kind) {
    case 'create':
      return commitWrite(step, createRecord);
    case 'edit':
      return commitWrite(step, editCandidate);
    case 'delete':
      return commitWrite(step, deleteCandidate);
    case 'sync':
      return device.runSync();
    case 'syncAllDevices':
      await Promise.all(simulation.devices.map((otherDevice) => otherDevice.runSync()));
      return;
    case 'syncWithServerError':
      return syncWithFault(device, 'serverError');
    case 'syncWithLostResponse':
      return syncWithFault(device, 'lostResponse');
    case 'editDuringPush':
      await commitWrite(step, editCandidate);
      return syncWithInterruption(device, () => commitWrite(step, editCandidate));
    case 'restartDuringSync':
      return syncWithInterruption(device, () => device.terminateApp());
    case 'disconnect':
      device.networkState = 'offline';
      return;
    case 'reconnect':
      device.networkState = 'online';
      return device.runSync();
  }
}
