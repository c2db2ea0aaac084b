import * as z from 'zod';
import { pacedFetch, summaryOf, type Answer, type Pace } from '#server/features/catalogue/pacedFetch';
import { UserError } from '#server/infra/errors';
import type { IgdbSettings } from '#server/settings';

/** IGDB allows four requests a second. */
const USUAL_PACE: Pace = { gapMs: 255, firstRetryMs: 1_000, timeoutMs: 30_000 };

export type IgdbClient = (query: string) => Promise<unknown>;

/** Sends queries to IGDB's games endpoint within its rate limit, signing in through Twitch as needed. */
export function igdbClient(settings: IgdbSettings, log: (line: string) => void, pace: Pace = USUAL_PACE): IgdbClient {
  let token: string | null = null;
  const send = pacedFetch(pace, log);

  async function signIn(): Promise<string> {
    const body = new URLSearchParams({
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
      grant_type: 'client_credentials',
    });
    const answer = await send('Twitch', settings.tokenUrl, { method: 'POST', body });
    if (answer.status !== 200)
      throw new UserError(`Twitch refused IGDB_CLIENT_ID or IGDB_CLIENT_SECRET: ${summaryOf(answer)}`);
    return z.object({ access_token: z.string() }).parse(JSON.parse(answer.body)).access_token;
  }

  async function ask(query: string): Promise<Answer> {
    token ??= await signIn();
    const headers = { 'Client-ID': settings.clientId, Authorization: `Bearer ${token}`, Accept: 'application/json' };
    return send('IGDB', `${settings.apiUrl}/v4/games`, { method: 'POST', headers, body: query });
  }

  return async query => {
    let answer = await ask(query);
    if (answer.status === 401) {
      token = null;
      answer = await ask(query);
    }
    if (answer.status !== 200) throw new UserError(`IGDB refused the request: ${summaryOf(answer)}`);
    return JSON.parse(answer.body);
  };
}
