import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createCatalogueRoutes(_state: FakeServerState): FakeRoute[] {
  return [];
}
