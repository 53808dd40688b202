import type { AppServices } from '@/services/AppServices';
import type { UserSession } from '@/services/UserSession';

/** The `extra` argument of thunks and endpoints: the resources that Redux state cannot hold. */
export interface StoreContext {
  services: AppServices;
  session: UserSession | null;
}
