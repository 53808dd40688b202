import type { Scan } from '@/domain/records';

import type { SqlReader } from './Database';
import { findFoodSources, type FoodSources } from './foodSources';
import { selectRecords } from './records';

export interface ScannedFood {
  scan: Scan;
  /** The food as the phone knows it now, which may differ from when it was scanned. */
  sources: FoodSources;
}

/** Returns the newest scan first. */
export async function listScannedFoods(reader: SqlReader, limit: number, offset = 0): Promise<ScannedFood[]> {
  const scans = await selectRecords(reader, 'scan', 'TRUE ORDER BY scannedAt DESC, id DESC LIMIT ? OFFSET ?', [
    limit,
    offset,
  ]);
  return Promise.all(scans.map(async (scan) => ({ scan, sources: await findFoodSources(reader, scan) })));
}
