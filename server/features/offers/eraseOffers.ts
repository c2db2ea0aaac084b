import type { Tables } from '#server/infra/db/schema';
import { allRows, idsOf, type Stage } from '#server/infra/jobs/stages';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';

import type { UpdateQueryBuilder, UpdateResult } from 'kysely';

// A deleted member's offers stay for the other side, without their words.

function erasing(role: Party, memberId: number, erase: (offers: Offers) => Offers): Stage {
  return allRows({
    rows: ({ db }) => db.selectFrom('offers').select('id').where(`${role}Id`, '=', memberId),
    order: 'offers.id',
    act: ({ db }, offers) => erase(db.updateTable('offers').where('id', 'in', idsOf(offers))).execute(),
  });
}

type Offers = UpdateQueryBuilder<Tables, 'offers', 'offers', UpdateResult>;

/** The copy of what their ads said. */
export function eraseEditions(memberId: number): Stage[] {
  return PARTIES.map(role =>
    allRows({
      rows: ({ db }) => db.selectFrom('offers').select('id').where(`${role}Id`, '=', memberId),
      order: 'offers.id',
      act: ({ db }, offers) =>
        db
          .updateTable('offerItems')
          .set({ edition: null })
          .where('offerId', 'in', idsOf(offers))
          .where('owner', '=', role)
          .execute(),
    }),
  );
}

export function eraseOfferWords(memberId: number): Stage[] {
  return PARTIES.flatMap(role => [
    erasing(role, memberId, offers => offers.set({ message: '' }).where('proposedBy', '=', role)),
    erasing(role, memberId, offers => offers.set({ meetingPlace: null }).where('meetingBy', '=', role)),
  ]);
}
