import type { Kysely } from 'kysely';

/** A sign-in link is made when its mail is written, so a queued mail holds none. */
export async function up(db: Kysely<{ jobs: { id: number; name: string; payload: string } }>): Promise<void> {
  await db.schema.alterTable('signInRequests').renameColumn('linkHash', 'linkHashes').execute();
  const queued = await db.selectFrom('jobs').select(['id', 'payload']).where('name', '=', 'sign-in mail').execute();
  for (const { id, payload } of queued) {
    const { requestId } = JSON.parse(payload) as { requestId: string };
    await db
      .updateTable('jobs')
      .set({ payload: JSON.stringify({ requestId }) })
      .where('id', '=', id)
      .execute();
  }
}
