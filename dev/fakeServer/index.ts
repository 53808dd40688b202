import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { FakeProblem, type FakeRoute } from './FakeRoute';
import { createAccountRoutes } from './routes/accountRoutes';
import { createAiRoutes } from './routes/aiRoutes';
import { createAuthRoutes } from './routes/authRoutes';
import { createCatalogueRoutes } from './routes/catalogueRoutes';
import { createCommunityRoutes } from './routes/communityRoutes';
import { createHouseholdRoutes } from './routes/householdRoutes';
import { createProductRoutes } from './routes/productRoutes';
import { createSyncRoutes } from './routes/syncRoutes';
import { createFakeServerState, type FakeServerState } from './state';

const SLOW_RESPONSE_MS = 4000;
const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

interface Switches {
  isSlow: boolean;
  isOffline: boolean;
  isFailing: boolean;
}

export interface FakeServer {
  adapter: AxiosAdapter;
  state: FakeServerState;
  getSwitches(): Switches;
  setSwitches(changes: Partial<Switches>): void;
  /** Adds a route that has priority over the built-in one. */
  overrideRoute(route: FakeRoute): void;
}

export function createFakeServer(): FakeServer {
  const state = createFakeServerState();
  const routes = [
    createAuthRoutes,
    createAccountRoutes,
    createSyncRoutes,
    createHouseholdRoutes,
    createProductRoutes,
    createCatalogueRoutes,
    createCommunityRoutes,
    createAiRoutes,
  ].flatMap((createRoutes) => createRoutes(state));
  let switches: Switches = { isSlow: false, isOffline: false, isFailing: false };

  function routeRequest({ method, url = '', data, params, headers }: InternalAxiosRequestConfig): unknown {
    if (switches.isFailing) throw new FakeProblem(500, 'internal_error');
    for (const route of routes) {
      const match = new RegExp(`^${route.path.replace(PATH_PARAMETER_PATTERN, '(?<$1>[^/]+)')}$`).exec(url);
      if (!match || route.method !== method) continue;
      return route.handle({
        body: typeof data === 'string' ? JSON.parse(data) : data,
        parameters: { ...params, ...match.groups },
        getAccount() {
          const account = state.accounts.find(({ id }) => headers.Authorization === `Bearer ${id}`);
          if (!account) throw new FakeProblem(401, 'unauthorized');
          return account;
        },
      });
    }
    throw new FakeProblem(404, 'route_not_found');
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (switches.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (switches.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      // Redux freezes what it receives, so the response must not share objects with the state.
      const data = structuredClone(await routeRequest(config));
      return { ...response, status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof FakeProblem)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data: { status, code },
      });
    }
  }

  return {
    adapter: sendRequest,
    state,
    getSwitches: () => switches,
    setSwitches(changes) {
      switches = { ...switches, ...changes };
    },
    overrideRoute(route) {
      routes.unshift(route);
    },
  };
}
