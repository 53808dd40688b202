import { isDeepStrictEqual } from 'node:util';

import type { AnyRecord } from '@/services/sync/types';

interface LatestWrites {
  /** Set for a record that belongs to one user. */
  userId: string | undefined;
  petId: string | undefined;
  updatedAt: string;
  /** On a tie the write that reached the server first stays, so any of these is correct. */
  versions: AnyRecord[];
}

function findPetId(record: AnyRecord): string | undefined {
  if ('ownerScope' in record) return record.id;
  return 'petId' in record ? record.petId : undefined;
}

/** Computes the expected final state from the local writes alone, independently of the sync code. */
export class WriteLog {
  writeCount = 0;
  readonly deletedPetIds = new Set<string>();
  private readonly latestWritesById = new Map<string, LatestWrites>();

  addWrite(userId: string, record: AnyRecord): void {
    this.writeCount += 1;
    const petId = findPetId(record);
    if (record.deletedAt && petId === record.id) this.deletedPetIds.add(petId);

    const { updatedAt } = record;
    const latest = this.latestWritesById.get(record.id);
    if (!latest || updatedAt > latest.updatedAt) {
      this.latestWritesById.set(record.id, {
        userId: petId ? undefined : userId,
        petId,
        updatedAt,
        versions: [record],
      });
    } else if (updatedAt === latest.updatedAt) {
      latest.versions.push(record);
    }
  }

  /** Compares the undeleted `records` on a phone of `userId` with the expected state. */
  findMismatches(userId: string, records: AnyRecord[]): object[] {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    const ids = new Set([...recordsById.keys(), ...this.latestWritesById.keys()]);
    return [...ids]
      .map((id) => ({ id, actual: recordsById.get(id) ?? null, expected: this.listExpectedVersions(userId, id) }))
      .filter(({ actual, expected }) => !expected.some((version) => isDeepStrictEqual(version, actual)));
  }

  /** A null stands for an absent record. */
  private listExpectedVersions(userId: string, id: string): (AnyRecord | null)[] {
    const latest = this.latestWritesById.get(id);
    if (!latest) return [null];
    const isVisible = latest.petId ? !this.deletedPetIds.has(latest.petId) : latest.userId === userId;
    return latest.versions.map((version) => (isVisible && !version.deletedAt ? version : null));
  }
}
