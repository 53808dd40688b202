import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createCommunityRoutes(_state: FakeServerState): FakeRoute[] {
  return [];
}
