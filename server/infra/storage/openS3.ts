import { randomBytes } from 'node:crypto';
import { UserError } from '#server/infra/errors';
import type { FileStore } from './fileStore';
import { S3Failure, type S3Options, type S3Settings, s3Store } from './s3Store';

const NO_BUCKET = 'S3_URL must be the address of a bucket, such as https://s3.example.com/photos';

/** Proves that the bucket can be written, read and deleted from, or names the setting at fault. */
export async function openS3(settings: S3Settings, options?: S3Options): Promise<FileStore> {
  const store = s3Store(settings, options);
  const bytes = randomBytes(16);
  // No bucket can have this folder's name, so an address without a bucket fails.
  const key = `_checks/${bytes.toString('hex')}`;
  const step = <Result>(action: string, call: Promise<Result>): Promise<Result> =>
    call.catch((error: unknown) => {
      throw error instanceof S3Failure ? new UserError(`${fault(error, action, settings)} (${error.detail})`) : error;
    });

  await step('write to', store.put(key, bytes));
  const read = await step('read from', store.get(key));
  if (!read?.equals(bytes)) throw new UserError(`${NO_BUCKET}: it did not give back what was written`);
  await step('delete files and their versions from', store.remove(key));
  // Without the right to list, S3 answers for a missing file as it does for a forbidden one.
  if (await step('list', store.get(key))) throw new UserError(`${NO_BUCKET}: it still gives what was deleted`);
  return store;
}

function fault({ answerStatus, reason, region, mayPass }: S3Failure, action: string, settings: S3Settings): string {
  if (reason === 'NoSuchBucket') return 'S3_URL names a bucket that does not exist';
  if (reason === 'InvalidAccessKeyId') return 'S3_ACCESS_KEY_ID is not known at S3_URL';
  if (region && region !== settings.region) return `S3_REGION must be ${region}, and S3_URL an address in that region`;
  if (/^(AuthorizationHeaderMalformed|InvalidRegion)/.test(reason)) return 'S3_REGION is not the bucket’s region';
  if (reason === 'SignatureDoesNotMatch') return 'S3_SECRET_ACCESS_KEY does not go with S3_ACCESS_KEY_ID';
  if (reason === 'RequestTimeTooSkewed') return 'This machine’s clock is too far from the one at S3_URL';
  if (reason && [401, 403].includes(answerStatus)) return `S3_ACCESS_KEY_ID may not ${action} the bucket at S3_URL`;
  return mayPass ? 'S3_URL leads to no working service' : NO_BUCKET;
}
