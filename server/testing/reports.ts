/* eslint-disable @typescript-eslint/no-explicit-any -- tests read responses as plain JSON */
import type { Context } from '#server/context';
import { addReport } from '#server/features/reports/cases';
import { adSubject } from '#server/features/reports/subjects';
import { inTransaction } from '#server/infra/db/transaction';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import type { Caller } from './client';

/** Reports a scam. `about` has the subject's id, and whatever else is to be sent. */
export function report(reporter: Caller, about: object): Promise<Receipt> {
  return reporter.ok('POST', '/reports', { reason: 'fake', ...about });
}

export async function queueOf(moderator: Caller, status: string = ''): Promise<any[]> {
  return (await moderator.get(`/moderation/reports?status=${status}`)).items;
}

export async function reportsIn(moderator: Caller, { id }: { id: string }): Promise<any[]> {
  return (await moderator.get(`/moderation/reports/${id}/reports`)).items;
}

export function decide(moderator: Caller, { id }: { id: string }, decision: string, reason = 'A scam'): Promise<any> {
  return moderator.ok('POST', `/moderation/reports/${id}/${decision}`, { reason });
}

/** More than the rates would let through. */
export function addVisitorReports(context: Context, ad: { id: string; sellerId: string }, count: number) {
  return inTransaction(context, async transaction => {
    const subject = await adSubject(transaction, Number(ad.id), Number(ad.sellerId));
    for (let index = 0; index < count; index++) {
      const reporterEmail = `visitor${index}@example.com`;
      await addReport(transaction, subject, { source: 'visitor', reporterEmail, reason: 'fake', note: '' });
    }
  });
}
