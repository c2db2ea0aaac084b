import fs from 'node:fs';
import * as z from 'zod';
import { codeOf, UserError } from '#server/infra/errors';

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export interface FcmSettings {
  account: z.output<typeof serviceAccount>;
  url: string;
}

export function readServiceAccount(file: string): FcmSettings['account'] {
  try {
    return serviceAccount.parse(JSON.parse(fs.readFileSync(file, 'utf8')));
  } catch (error) {
    const problem = codeOf(error) ? `cannot be read (${codeOf(error)})` : 'is not the JSON key of a service account';
    throw new UserError(`FCM_CREDENTIALS: ${file} ${problem}`);
  }
}
