import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { codeOf, Outage } from '#server/infra/errors';
import type { FileStore } from './fileStore';

const TRIES = 3;
/** S3 takes a while to make room for more requests. A member waits a few seconds for that, and a move some minutes. */
const SLOW_DOWN_TRIES = { usual: 5, bulk: 15 };
const LONGEST_PAUSE_MS = 20_000;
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
    super('refusal.photosAway', new Error(detail));
  }

  get asksToSlowDown(): boolean {
    return this.reason === 'SlowDown' || this.answerStatus === 429;
  }

  get mayPass(): boolean {
    return [0, 408, 429].includes(this.answerStatus) || this.answerStatus >= 500 || this.reason === 'RequestTimeout';
  }
}

export interface S3Options {
  /** For copying many files, which S3 may slow down for a long time. */
  isBulk?: boolean;
  tryLimitMs?: number;
}

interface Answer {
  /** Null if S3 itself says that the bucket lacks the key. */
  bytes: Buffer | null;
  /** Only from a bucket that keeps versions. A deletion is one too. */
  versionId: string | null;
}

/** Files in a bucket of S3, or of a service that speaks its protocol. */
export function s3Store(
  { url, ...signing }: S3Settings,
  { isBulk, tryLimitMs = TRY_LIMIT_MS }: S3Options = {},
): FileStore {
  const signer = new AwsClient({ ...signing, service: 's3' });
  const addressOf = (key: string): string => `${url}/${key.split('/').map(encodeURIComponent).join('/')}`;

  async function tryOnce(method: string, address: string, body?: Buffer): Promise<Answer | S3Failure> {
    try {
      const request = await signer.sign(address, { method });
      const { headers } = request;
      // A redirect means a wrong address or region, and its signature would not fit the new one.
      const limits = { redirect: 'manual', signal: AbortSignal.timeout(tryLimitMs) } as const;
      const answer = await fetch(request.url, { method, headers, body: body as Buffer<ArrayBuffer>, ...limits });
      const [bytes, versionId] = [Buffer.from(await answer.arrayBuffer()), answer.headers.get('x-amz-version-id')];
      if (answer.ok) return { bytes, versionId };
      const failure = refusalIn(answer, bytes.toString());
      return /^NoSuch(Key|Version)$/.test(failure.reason) && method !== 'PUT' ? { bytes: null, versionId } : failure;
    } catch (error) {
      const { cause, name } = error as Error;
      return new S3Failure(0, codeOf(cause) || name);
    }
  }

  /** Every call can be repeated safely. */
  async function call(method: string, address: string, body?: Buffer): Promise<Answer> {
    for (let tries = 1; ; tries++) {
      const outcome = await tryOnce(method, address, body);
      if (!(outcome instanceof S3Failure)) return outcome;
      const allowed = outcome.asksToSlowDown ? SLOW_DOWN_TRIES[isBulk ? 'bulk' : 'usual'] : TRIES;
      if (!outcome.mayPass || tries >= allowed) throw outcome;
      await sleep(Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** tries) * (0.5 + Math.random()));
    }
  }

  /** Where versions are kept, a deletion only hides the file. Each version that is removed uncovers the one before. */
  async function remove(key: string): Promise<void> {
    const address = addressOf(key);
    const removed = new Set<string>();
    let { versionId } = await call('DELETE', address);
    while (versionId && !removed.has(versionId)) {
      await call('DELETE', `${address}?${new URLSearchParams({ versionId })}`);
      removed.add(versionId);
      const uncovered = await call('GET', address);
      // A file from before the bucket kept versions has the id "null", which S3 may leave out.
      versionId = uncovered.versionId ?? (uncovered.bytes && 'null');
    }
  }

  return {
    put: async (key, bytes) => void (await call('PUT', addressOf(key), bytes)),
    get: async key => (await call('GET', addressOf(key))).bytes,
    remove,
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
