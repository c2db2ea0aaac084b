import { allRows, idsOf, type Stage } from '#server/infra/jobs/stages';
import { PARTIES } from '#src/utils/rules/ad/adTerms';

/** Erases a deleted member's words from their offers, which stay for the other side. */
export function eraseOfferWords(memberId: number): Stage[] {
  return PARTIES.map(role =>
    allRows({
      rows: ({ db }) => db.selectFrom('offers').select('id').where(`${role}Id`, '=', memberId),
      order: 'offers.id',
      async act({ db }, offers) {
        const theirs = db.updateTable('offers').where('id', 'in', idsOf(offers));
        await theirs.set({ message: '' }).where('proposedBy', '=', role).execute();
        if (role === 'seller') await theirs.set({ edition: null }).execute();
      },
    }),
  );
}
