import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';

/**
 * The version that a sign-in accepts. A form that was open while the terms changed is refused before its code is used.
 * An older app names none: the mail with the code says that signing in accepts the present terms.
 */
export function acceptedVersion(current: string, shown: string | null | undefined): string {
  if (shown && shown !== current) throw conflict('refusal.termsChanged');
  return current;
}

export async function recordTerms({ db, now }: Transaction, userId: number, termsVersion: string): Promise<void> {
  await db.updateTable('users').set({ termsVersion, termsAcceptedAt: now() }).where('id', '=', userId).execute();
}
