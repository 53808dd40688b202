import type { FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

export function createAccountRoutes(_state: FakeServerState): FakeRoute[] {
  return [];
}
