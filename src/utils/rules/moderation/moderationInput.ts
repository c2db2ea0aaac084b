import * as z from 'zod';
import { idField, platformField, refuse, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanText, visibleLength } from '#src/utils/rules/core/text';
import { newGame } from '#src/utils/rules/game/gameInput';
import { emailField } from '#src/utils/rules/member/accountInput';
import { REPORT_KINDS, REPORT_REASON_IDS } from './moderationTerms';

const words = textField(LIMITS.reportNoteLength, cleanText);
const optionalWords = words.nullish().transform(text => text ?? '');

export const reportInput = z
  .object({
    adId: idField('Give the id of an ad').nullish(),
    memberId: idField('Give the id of a member').nullish(),
    conversationId: idField('Give the id of a conversation').nullish(),
    reason: z.enum(REPORT_REASON_IDS, 'Choose a reason'),
    note: optionalWords,
    /** A visitor's. */
    email: emailField.nullish(),
  })
  .transform(({ reason, note, email, ...ids }, context) => {
    const subjects = REPORT_KINDS.flatMap(kind => {
      const subjectId = ids[`${kind}Id`];
      return subjectId ? [{ kind, subjectId }] : [];
    });
    if (subjects.length !== 1) refuse(context, 'adId', 'Give one of adId, memberId and conversationId');
    return { ...subjects[0], reason, note, email: email ?? null };
  });
export type ReportInput = z.output<typeof reportInput>;

/** For hiding and suspending. The member reads it. */
export const restrictionInput = z.object({ reason: words.refine(text => visibleLength(text) > 0, 'Give a reason') });

/** For an action whose reason is only logged. */
export const remarkInput = z
  .object({ reason: optionalWords })
  .nullish()
  .transform(body => body ?? { reason: '' });

/** Names a line of the games queue. */
const gameLine = z.object({ key: z.string('Give the key of a line'), reason: optionalWords });

const BAD_YEAR = 'Enter a year, such as 2017';
export const gameConfirmation = gameLine.extend({
  title: newGame.shape.title,
  platformId: platformField,
  releaseYear: z.int(BAD_YEAR).min(1970, BAD_YEAR).max(2100, BAD_YEAR).nullish(),
});
export const gameMerge = gameLine.extend({ intoGameId: idField('Choose a game from the catalogue') });
export const gameRejection = gameLine.extend(restrictionInput.shape);
