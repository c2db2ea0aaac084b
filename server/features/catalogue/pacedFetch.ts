import { setTimeout as sleep } from 'node:timers/promises';
import { version } from '#server/infra/version';
import type { z } from 'zod';
import { UserError } from '#server/infra/errors';
import type { Settings } from '#server/settings';
import { MINUTE } from '#src/utils/rules/core/time';

export interface Pace {
  /** From one answer to the next request, so that no delay on the way can bunch them. */
  gapMs: number;
  firstRetryMs: number;
  timeoutMs: number;
}

const MAX_ATTEMPTS = 6;
const MAX_WAIT_MS = 10 * MINUTE;

export interface Answer {
  status: number;
  body: string;
}

/** Sends one request at a time, and tries again while the provider is busy or away. */
export type PacedFetch = (provider: string, url: string, init?: RequestInit) => Promise<Answer>;

export function pacedFetch(pace: Pace, log: (line: string) => void): PacedFetch {
  let lastAnswer = 0;
  return async (provider, url, init) => {
    for (let attempt = 1; ; attempt++) {
      await sleep(Math.max(0, lastAnswer + pace.gapMs - Date.now()));
      let trouble: string;
      let wait = pace.firstRetryMs * 2 ** (attempt - 1);
      try {
        const response = await fetch(url, { ...init, signal: AbortSignal.timeout(pace.timeoutMs) });
        const body = await response.text();
        lastAnswer = Date.now();
        if (response.status !== 429 && response.status < 500) return { status: response.status, body };
        trouble = `${provider} answered ${response.status}`;
        wait = Math.max(wait, askedWait(response.headers.get('retry-after') ?? ''));
      } catch (error) {
        trouble = `${provider} did not answer (${(error as Error).message})`;
      }
      if (attempt === MAX_ATTEMPTS || wait > MAX_WAIT_MS)
        throw new UserError(`${trouble}, ${attempt} times in a row. Run the command again to go on from here`);
      log(`${trouble}; trying again`);
      await sleep(wait);
    }
  };
}

/** The header gives seconds or a date. */
function askedWait(retryAfter: string): number {
  return Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now() || 0;
}

export function summaryOf({ status, body }: Answer): string {
  return `${status} ${body.replace(/\s+/g, ' ').slice(0, 300)}`;
}

/** The answer in the shape that the provider documents. */
export function parsedAnswer<Shape>(provider: string, answer: Answer, shape: z.ZodType<Shape>): Shape {
  try {
    if (answer.status === 200) return shape.parse(JSON.parse(answer.body));
  } catch {
    // Said below.
  }
  throw new UserError(`${provider} did not give what was asked for: ${summaryOf(answer)}`);
}

/** Wikimedia wants to be able to reach whoever runs a program. */
export function userAgent({ publicUrl, operator }: Settings): string {
  const contact = [publicUrl, operator.email].filter(Boolean).join('; ');
  return `game-classifieds/${version} (${contact || 'a self-hosted marketplace'})`;
}
