import { expressionBuilder } from 'kysely';
import type { Context } from '#server/context';
import { eraseMessages } from '#server/features/conversations/erase';
import { holds } from '#server/features/members/blocks';
import { eraseOfferWords } from '#server/features/offers/eraseOffers';
import { deletePhotos } from '#server/features/photos/store';
import type { Db, Tables } from '#server/infra/db/schema';
import { deleteRows, oneStep, stagesForEach, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { PARTIES } from '#src/utils/rules/ad/adTerms';
import { HOUR } from '#src/utils/rules/core/time';
import { queueFragmentErasure } from './traces';

// Deleting an account is no escape. Its words stay for those who got them, and the hash of its address for as long as
// a report or a suspension may need it.

export function hadDealings({ db }: Context, memberId: number): Promise<boolean> {
  const { or, exists } = expressionBuilder<Tables, never>();
  const dealings = PARTIES.flatMap(role => [
    exists(db.selectFrom('offers').select('id').where(`${role}Id`, '=', memberId)),
    exists(
      db.selectFrom('conversations').select('id').where(`${role}Id`, '=', memberId).where('lastMessageId', '>', 0),
    ),
  ]);
  return holds(db, or(dealings));
}

function eraseWords(memberId: number): Stage[] {
  return [
    ...eraseOfferWords(memberId),
    eraseMessages(memberId),
    deletePhotos(photo => photo('ownerId', '=', memberId)),
    oneStep(({ db }) => db.updateTable('users').set({ wordsKeptUntil: null }).where('id', '=', memberId).execute()),
    oneStep(queueFragmentErasure),
  ];
}

function eraseAddress(memberId: number): Stage[] {
  return [
    deleteRows('blocks', block => block('blockedId', '=', memberId)),
    oneStep(({ db }) => db.updateTable('users').set({ addressHash: null }).where('id', '=', memberId).execute()),
    oneStep(queueFragmentErasure),
  ];
}

/** Of one deleted member, or of all. */
export function forgetWhatIsDue(memberId?: number): Stage[] {
  const deleted = (db: Db) =>
    db
      .selectFrom('users')
      .select('id')
      .where('email', 'is', null)
      .$if(memberId !== undefined, users => users.where('id', '=', memberId ?? 0));
  return [
    stagesForEach({
      rows: ({ db, now }) => deleted(db).where('wordsKeptUntil', '<=', now()),
      stages: ({ id }) => eraseWords(id),
    }),
    stagesForEach({
      rows: ({ db }) =>
        deleted(db)
          .where('addressHash', 'is not', null)
          .where('wordsKeptUntil', 'is', null)
          .where('suspendedAt', 'is', null)
          .where(({ not, exists, selectFrom }) =>
            not(
              exists(
                selectFrom('cases')
                  .select('cases.id')
                  .whereRef('memberId', '=', 'users.id')
                  .where('decidedAt', 'is', null),
              ),
            ),
          ),
      order: 'users.id',
      stages: ({ id }) => eraseAddress(id),
    }),
  ];
}

export const forgetDeletedMembers = steppedJob('forget deleted members', () => forgetWhatIsDue(), { every: HOUR });
