import { allRows, deleteRows, idsOf, oneStep, type Stage } from '#server/infra/jobs/stages';

/** The ratings that a deleted member gave still count, or leaving would be a way to change another member's record. */
export function forgetRatings(memberId: number): Stage[] {
  return [
    allRows({
      rows: ({ db }) => db.selectFrom('ratings').select(['id', 'ratedId']).where('raterId', '=', memberId),
      order: 'ratings.ratedId',
      act: ({ db }, ratings) => db.updateTable('ratings').set({ text: '' }).where('id', 'in', idsOf(ratings)).execute(),
    }),
    deleteRows('ratings', rating => rating('ratedId', '=', memberId)),
    oneStep(({ db }) =>
      db.updateTable('users').set({ goodRatings: 0, badRatings: 0 }).where('id', '=', memberId).execute(),
    ),
  ];
}
