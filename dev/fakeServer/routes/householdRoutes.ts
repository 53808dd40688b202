import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createHouseholdRoutes(_state: FakeServerState): FakeRoute[] {
  return [];
}
