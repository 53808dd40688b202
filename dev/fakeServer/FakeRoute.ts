import type { paths } from '@/types/api';
import type { ApiSchemas } from '@/types/ApiSchemas';

export interface FakeRequest {
  /** Parsed JSON, or the bytes of an upload. */
  body: unknown;
  /** Path and query parameters. */
  parameters: Record<string, string | undefined>;
  /** Returns the signed-in account, which a handler may change, or throws a 401 problem. */
  getAccount(): ApiSchemas['Account'];
}

export interface FakeRoute {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: keyof paths;
  /** Returns the response body, or throws a `FakeProblem`. */
  handle(request: FakeRequest): unknown;
}

export class FakeProblem extends Error {
  readonly status: number;
  readonly code: ApiSchemas['ProblemCode'];

  constructor(status: number, code: ApiSchemas['ProblemCode']) {
    super(`Fake server problem ${status} ${code}`);
    this.status = status;
    this.code = code;
  }
}
