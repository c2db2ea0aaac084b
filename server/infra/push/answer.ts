import { FinalFailure } from '#server/infra/jobs/job';

const TIMEOUT_MS = 10_000;

/** `gone` means that the device will never take another. */
export type PushOutcome = 'sent' | 'gone';

/** A redirect could lead anywhere, so none is followed. */
export function post(url: string, headers: Record<string, string>, body: RequestInit['body']): Promise<Response> {
  return fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
}

/** A limit or a failure of the service's own is tried again. Its address stays out of the log, since it names a device. */
export function failureOf(service: string, status: number): Error {
  const message = `${service} answered ${status}`;
  return status === 429 || status >= 500 ? new Error(message) : new FinalFailure(message);
}
