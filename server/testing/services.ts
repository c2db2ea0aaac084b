// `npm run test:services` names real services in these variables. Without them, tests use the embedded ones.
import { randomBytes } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL, TEST_BONSAI_URL, TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

export const ON_POSTGRES = Boolean(TEST_DATABASE_URL);
export const ON_OPENSEARCH = Boolean(TEST_BONSAI_URL);
export const ON_S3 = Boolean(TEST_S3_URL);

/** Room for one marketplace in each service that is named. */
export interface Room {
  /** The settings that lead there. */
  env: Record<string, string>;
  clear: () => Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Its database is empty, or a copy of the template's, to which nobody may be connected. */
export async function takeRoom(template?: Room): Promise<Room> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const env: Record<string, string> = {};
  if (TEST_DATABASE_URL) {
    const original = template ? new URL(template.env.DATABASE_URL).pathname.slice(1) : 'default';
    await administer(`create database ${name} template ${original}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  }
  if (TEST_BONSAI_URL) env.BONSAI_URL = TEST_BONSAI_URL;
  if (TEST_S3_URL)
    Object.assign(env, {
      S3_URL: `${TEST_S3_URL}/${name}`,
      S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
    });
  return {
    env,
    async clear() {
      if (TEST_DATABASE_URL) await administer(`drop database ${name} with (force)`);
    },
  };
}
