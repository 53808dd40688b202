export interface StoreResponse {
  status: number;
  body: string;
}

/** Reads the body for every status, because an unread body holds its connection open. */
export async function sendStoreRequest(url: URL, request: RequestInit, timeoutMs: number): Promise<StoreResponse> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) });
  return { status: response.status, body: await response.text() };
}

/** The message names `operation` instead of the URL, which contains the purchase identifier. */
export function assertSuccess(operation: string, { status, body }: StoreResponse): void {
  if (status >= 300) {
    throw new Error(`${operation} returned status ${status}: ${body.slice(0, 500)}`);
  }
}
