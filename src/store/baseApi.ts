import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type AppError, createAppError } from '@/services/api/AppError';
import type { AppServices } from '@/services/AppServices';
import { RECORD_TYPES } from '@/services/database/recordRows';
import type { UserSession } from '@/services/UserSession';

import type { StoreContext } from './StoreContext';

/** Each resource's file injects its endpoints. A query provides the tag of every record type that it reads. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: [...RECORD_TYPES, 'account', 'household', 'product', 'catalogue', 'submission', 'moderation'],
  // The default holds an invalidation back until every pending request has ended, slow remote ones included.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export interface EndpointContext extends UserSession {
  services: AppServices;
  dispatch: BaseQueryApi['dispatch'];
}

type EndpointResult<Result> = { data: Result } | { error: AppError };

export async function runOperation<Result>(operation: () => Promise<Result>): Promise<EndpointResult<Result>> {
  try {
    // RTK Query rejects `undefined` as data.
    return { data: (await operation()) ?? (null as Result) };
  } catch (error) {
    return { error: createAppError(error) };
  }
}

/** Adapts a function of the signed-in user's session to RTK Query's `queryFn`. */
export function createQueryFn<Result, Argument>(
  operation: (argument: Argument, context: EndpointContext) => Promise<Result>,
): (argument: Argument, api: BaseQueryApi) => Promise<EndpointResult<Result>> {
  return (argument, { dispatch, extra }) =>
    runOperation(() => {
      const { services, session } = extra as StoreContext;
      if (!session) throw new Error('The endpoint requires an open session');
      return operation(argument, { ...session, services, dispatch });
    });
}
