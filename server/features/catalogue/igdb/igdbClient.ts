import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { UserError } from '#server/infra/errors';
import type { IgdbSettings } from '#server/settings';

export interface Pace {
  /** From one answer to the next request, so that no delay on the way can bunch them. IGDB allows four a second. */
  gapMs: number;
  firstRetryMs: number;
  timeoutMs: number;
}

const USUAL_PACE: Pace = { gapMs: 255, firstRetryMs: 1_000, timeoutMs: 30_000 };
const MAX_ATTEMPTS = 6;
const MAX_WAIT_MS = 60_000;

interface Answer {
  status: number;
  body: string;
}

export type IgdbClient = (query: string) => Promise<unknown>;

/** Sends queries to IGDB's games endpoint within its rate limit, signing in through Twitch as needed. */
export function igdbClient(settings: IgdbSettings, log: (line: string) => void, pace: Pace = USUAL_PACE): IgdbClient {
  let token: string | null = null;
  let lastAnswer = 0;

  async function post(service: string, url: string, init: RequestInit): Promise<Answer> {
    for (let attempt = 1; ; attempt++) {
      await sleep(Math.max(0, lastAnswer + pace.gapMs - Date.now()));

      let trouble: string;
      let wait = pace.firstRetryMs * 2 ** (attempt - 1);
      try {
        const response = await fetch(url, { ...init, method: 'POST', signal: AbortSignal.timeout(pace.timeoutMs) });
        lastAnswer = Date.now();
        const body = await response.text();
        if (response.status !== 429 && response.status < 500) return { status: response.status, body };
        trouble = `${service} answered ${response.status}`;
        wait = Math.max(wait, Number(response.headers.get('retry-after')) * 1000 || 0);
      } catch (error) {
        trouble = `${service} did not answer (${(error as Error).message})`;
      }
      if (attempt === MAX_ATTEMPTS)
        throw new UserError(`${trouble}, ${MAX_ATTEMPTS} times in a row. Run the command again to go on from here`);
      log(`${trouble}; trying again`);
      await sleep(Math.min(wait, MAX_WAIT_MS));
    }
  }

  async function signIn(): Promise<string> {
    const body = new URLSearchParams({
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
      grant_type: 'client_credentials',
    });
    const answer = await post('Twitch', settings.tokenUrl, { body });
    if (answer.status !== 200)
      throw new UserError(`Twitch refused IGDB_CLIENT_ID or IGDB_CLIENT_SECRET: ${summary(answer)}`);
    return z.object({ access_token: z.string() }).parse(JSON.parse(answer.body)).access_token;
  }

  async function ask(query: string): Promise<Answer> {
    token ??= await signIn();
    const headers = { 'Client-ID': settings.clientId, Authorization: `Bearer ${token}`, Accept: 'application/json' };
    return post('IGDB', `${settings.apiUrl}/v4/games`, { headers, body: query });
  }

  return async query => {
    let answer = await ask(query);
    if (answer.status === 401) {
      token = null;
      answer = await ask(query);
    }
    if (answer.status !== 200) throw new UserError(`IGDB refused the request: ${summary(answer)}`);
    return JSON.parse(answer.body);
  };
}

function summary({ status, body }: Answer): string {
  return `${status} ${body.replace(/\s+/g, ' ').slice(0, 300)}`;
}
