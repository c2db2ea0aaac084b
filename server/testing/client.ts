// Talks to a marketplace over HTTP, as the app does. Shared by every kind of test and by the benchmark.
/* eslint-disable @typescript-eslint/no-explicit-any -- tests read responses as plain JSON */

export interface Answer {
  status: number;
  headers: Headers;
  body: any;
}

export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly language?: string,
  ) {}

  async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(this.language && { 'accept-language': this.language }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    // A stream has no end to wait for.
    if (response.headers.get('content-type') === 'text/event-stream') {
      await response.body?.cancel();
      return { status: response.status, headers: response.headers, body: '' };
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown): Promise<any> {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get(path: string): Promise<any> {
    return this.ok('GET', path);
  }

  async game(title: string): Promise<any> {
    return (await this.get(`/games/search?q=${encodeURIComponent(title)}`)).items[0];
  }

  async search(query: string = ''): Promise<any[]> {
    return (await this.get(`/ads/search?${query}`)).items;
  }
}

export const ZELDA = 'The Legend of Zelda: Breath of the Wild';

export function photoForm(bytes: Uint8Array, type: string = 'image/jpeg', name: string = 'a.jpg'): FormData {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}

export class Member extends Caller {
  constructor(
    url: string,
    token: string,
    readonly user: any,
    language?: string,
  ) {
    super(url, token, language);
  }

  /** A valid ad for 25 €, in person, with these changes. */
  async adBody({ title = ZELDA, ...changes }: any = {}): Promise<any> {
    const game = await this.game(title);
    return {
      gameId: game.id,
      platformId: game.platforms[0],
      condition: 'good',
      priceMode: 'fixed',
      price: 25,
      inPerson: true,
      ...changes,
    };
  }

  async publish(changes?: any): Promise<any> {
    return this.ok('POST', '/ads', await this.adBody(changes));
  }

  tryOffer(ad: any, changes?: any): Promise<Answer> {
    return this.call('POST', `/ads/${ad.id}/offers`, offerBody(ad, changes));
  }

  offer(ad: any, changes?: any): Promise<any> {
    return this.ok('POST', `/ads/${ad.id}/offers`, offerBody(ad, changes));
  }

  async offers(box: 'received' | 'sent'): Promise<any[]> {
    return (await this.get(`/me/offers?box=${box}`)).items;
  }

  upload(bytes: Uint8Array): Promise<any> {
    return this.ok('POST', '/photos', photoForm(bytes));
  }
}

function offerBody(ad: any, changes?: any): object {
  return { type: 'price', amount: ad.price ?? 20, handover: 'in_person', ...changes };
}

export interface Marketplace {
  url: string;
  visitor: Caller;
  /** The newest code mailed to this address that has not been read yet. */
  codeFor: (email: string) => Promise<string>;
}

export async function signUp(
  market: Marketplace,
  name: string,
  place: object | null = { country: 'DE', postcode: '10967' },
): Promise<Member> {
  const email = `${name.toLowerCase()}@example.com`;
  await market.visitor.ok('POST', '/auth/code', { email });
  const { token, user } = await market.visitor.ok('POST', '/auth/verify', { email, code: await market.codeFor(email) });
  const profile = place && (await new Caller(market.url, token).ok('PATCH', '/me', { displayName: name, ...place }));
  return new Member(market.url, token, profile ?? user);
}

/** Members named `${name}1`, `${name}2` and so on, with ids in that order. */
export async function signUpMany(market: Marketplace, name: string, count: number): Promise<Member[]> {
  const members: Member[] = [];
  while (members.length < count) members.push(await signUp(market, `${name}${members.length + 1}`));
  return members;
}

/** The sign-in address, or with `/me/contact-email` the contact address. */
export async function changeAddress(
  market: Marketplace,
  member: Member,
  email: string,
  path = '/me/email',
): Promise<any> {
  await member.ok('POST', path, { email });
  return member.ok('POST', `${path}/confirm`, { code: await market.codeFor(email) });
}
