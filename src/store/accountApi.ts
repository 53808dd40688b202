import { createHttpClient } from '@/services/api/httpClient';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { baseApi, createQueryFn, runOperation } from './baseApi';
import { type Account, accountUpdated } from './sessionSlice';
import { startSession } from './sessionThunks';
import type { StoreContext } from './StoreContext';

export const {
  useGetAccountQuery,
  useRequestSignInCodeMutation,
  useUpdateAccountMutation,
  useVerifySignInCodeMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<void, ApiSchemas['CodeRequest']>({
      queryFn: (body, { extra }) =>
        runOperation(async () => {
          await createHttpClient((extra as StoreContext).services.httpOptions).post('/auth/code', body);
        }),
    }),
    verifySignInCode: build.mutation<void, ApiSchemas['VerificationRequest']>({
      queryFn: (body, { dispatch, extra }) =>
        runOperation(async () => {
          const http = createHttpClient((extra as StoreContext).services.httpOptions);
          const { data } = await http.post<ApiSchemas['Session']>('/auth/verify', body);
          await dispatch(startSession(data.account, data.token));
        }),
    }),
    getAccount: build.query<void, void>({
      queryFn: createQueryFn(async (_argument, { http, dispatch }) => {
        dispatch(accountUpdated((await http.get<Account>('/me')).data));
      }),
      providesTags: ['account'],
    }),
    updateAccount: build.mutation({
      queryFn: createQueryFn(async (changes: ApiSchemas['AccountUpdate'], { http, dispatch }) => {
        dispatch(accountUpdated((await http.patch<Account>('/me', changes)).data));
      }),
    }),
  }),
});
