import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createAiRoutes(_state: FakeServerState): FakeRoute[] {
  return [];
}
