import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { codeOf, Outage } from '#server/infra/errors';
import type { FileStore } from './fileStore';

const TRIES = 3;
const FIRST_PAUSE_MS = 100;
const TRY_LIMIT_MS = 6_000;

export interface S3Settings {
  /** A bucket's address, which may end in a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A call that S3 refused, or never answered. It keeps nothing of the answer but its code, since S3 quotes the key there. */
export class S3Failure extends Outage {
  constructor(
    /** Zero without an answer. */
    readonly answerStatus: number,
    readonly reason: string,
    /** The bucket's region, where the answer names it. */
    readonly region: string | null = null,
  ) {
    const detail = answerStatus ? `S3 answered ${answerStatus} ${reason}`.trim() : `S3 gave no answer: ${reason}`;
    super('Photos are unavailable. Try again in a moment', new Error(detail));
  }

  get mayPass(): boolean {
    return [0, 408, 429].includes(this.answerStatus) || this.answerStatus >= 500 || this.reason === 'RequestTimeout';
  }
}

/** Files in a bucket of S3, or of a service that speaks its protocol. */
export function s3Store({ url, ...signing }: S3Settings, tryLimitMs: number = TRY_LIMIT_MS): FileStore {
  const signer = new AwsClient({ ...signing, service: 's3' });

  async function tryOnce(method: string, key: string, body?: Buffer): Promise<Buffer | S3Failure> {
    try {
      const request = await signer.sign(`${url}/${key.split('/').map(encodeURIComponent).join('/')}`, { method });
      const { headers } = request;
      // A redirect means a wrong address or region, and its signature would not fit the new one.
      const limits = { redirect: 'manual', signal: AbortSignal.timeout(tryLimitMs) } as const;
      const answer = await fetch(request.url, { method, headers, body: body as Buffer<ArrayBuffer>, ...limits });
      const bytes = Buffer.from(await answer.arrayBuffer());
      return answer.ok ? bytes : refusalIn(answer, bytes.toString());
    } catch (error) {
      const { cause, name } = error as Error;
      return new S3Failure(0, codeOf(cause) || name);
    }
  }

  /** Every call can be repeated safely. Resolves to null only if S3 itself says that the bucket lacks the key. */
  async function call(method: string, key: string, body?: Buffer): Promise<Buffer | null> {
    for (let tries = 1; ; tries++) {
      const outcome = await tryOnce(method, key, body);
      if (!(outcome instanceof S3Failure)) return outcome;
      if (outcome.reason === 'NoSuchKey' && method !== 'PUT') return null;
      if (!outcome.mayPass || tries === TRIES) throw outcome;
      await sleep(FIRST_PAUSE_MS * 2 ** tries * Math.random());
    }
  }

  return {
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    get: key => call('GET', key),
    remove: async key => void (await call('DELETE', key)),
  };
}

function refusalIn(answer: Response, text: string): S3Failure {
  const element = (name: string): string | undefined => new RegExp(`<${name}>([\\w.-]{1,64})<`).exec(text)?.[1];
  return new S3Failure(
    answer.status,
    element('Code') ?? '',
    element('Region') ?? answer.headers.get('x-amz-bucket-region'),
  );
}
