import type { Dispatch } from '@reduxjs/toolkit';
import superagent from 'superagent';
import { takePreload } from '#src/utils/device/servedPage';
import { serverUrl } from '#src/utils/device/serverUrl';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { preloadAddress } from '#src/utils/rules/core/site';
import { connectionChanged } from '#src/utils/state/connection';
import { sessionExpired, type SessionState } from '#src/utils/state/session';
import { appT } from '#src/utils/text/appLanguage';
import type { Key } from '#src/utils/text/keys';

const TIMEOUT_MS = 15_000;
const LONG_TIMEOUT_MS = 120_000;
const UNREACHABLE_STATUSES = [0, 502, 504];

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  headers?: Record<string, string>;
  upload?: { photo: Blob; onProgress: (fraction: number) => void };
  /** In place of the session's. */
  token?: string;
}

export interface ApiError {
  /** 0 when no answer came. */
  status: number;
  /** The server's name for its refusal. */
  code?: Key;
  message: string;
  fields: FieldErrors;
}

export interface Answer {
  status: number;
  /** What was asked for. */
  path: string;
}

export type ApiResult =
  { data: unknown; meta: Answer; error?: undefined } | { error: ApiError; meta?: Answer; data?: undefined };

interface Store {
  dispatch: Dispatch;
  getState: () => unknown;
}

/** Every call goes through here, so this is also where the app learns that it is offline or signed out. */
export async function send(
  { method = 'GET', path, query = {}, body, headers = {}, upload, token: otherToken }: ApiRequest,
  { dispatch, getState }: Store,
): Promise<ApiResult> {
  const currentToken = (): string | null => (getState() as { session: SessionState }).session.token;
  const token = otherToken ?? currentToken();
  const isPlain = method === 'GET' && !token && Object.values(query).every(value => value === undefined);
  const request = superagent(method, serverUrl + (takePreload(path) && isPlain ? preloadAddress(path) : path))
    .query(query)
    .set('Accept-Language', appT().language)
    .set(token ? { ...headers, Authorization: `Bearer ${token}` } : headers)
    .timeout(upload ? LONG_TIMEOUT_MS : TIMEOUT_MS)
    .ok(() => true);
  if (upload) {
    // Attached, not sent as a FormData body: superagent takes React Native's FormData for a plain object.
    void request
      .attach('photo', upload.photo)
      .on('progress', ({ direction, percent = 0 }) => direction === 'upload' && upload.onProgress(percent / 100));
  } else void request.send(body);

  const response = await request.catch(() => null);
  const isUnreachable = !response || UNREACHABLE_STATUSES.includes(response.status);
  dispatch(connectionChanged({ offline: isUnreachable }));
  if (isUnreachable) return { error: { status: 0, message: appT()('device.offline'), fields: {} } };

  const { status } = response;
  const meta = { status, path };
  if (status < 300) return { data: response.body, meta };
  if (status === 401 && token && token === currentToken()) dispatch(sessionExpired());
  return {
    meta,
    error: {
      status,
      code: response.body?.code,
      message: response.body?.message ?? appT()('ui.unknownError'),
      fields: response.body?.fields ?? {},
    },
  };
}

/** What a query or mutation failed with, in one shape. */
export function apiError(error: unknown): ApiError {
  return { status: 0, message: appT()('ui.unknownError'), fields: {}, ...(error as Partial<ApiError>) };
}

export function isGone(error: unknown): boolean {
  return apiError(error).status === 404;
}

/** The server gives its own pictures as paths, and the catalogue's as whole addresses. */
export function pictureUrl(url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}

/** Whether the same request may succeed later. */
export function mayPass(error: unknown): boolean {
  const { status } = apiError(error);
  return status === 0 || status === 429 || status >= 500;
}
