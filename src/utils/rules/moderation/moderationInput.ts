import * as z from 'zod';
import { idField, oneOf, platformField, refuse, saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanText } from '#src/utils/rules/core/text';
import { newGame } from '#src/utils/rules/game/gameInput';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { emailField } from '#src/utils/rules/member/accountInput';
import { GROUNDS, REPORT_KINDS, REPORT_REASON_IDS } from './moderationTerms';

const optionalWords = textField(LIMITS.reportNoteLength, cleanText)
  .nullish()
  .transform(text => text ?? '');

export const reportInput = z
  .object({
    adId: idField('invalid.adId').nullish(),
    memberId: idField('invalid.memberId').nullish(),
    conversationId: idField('invalid.conversationId').nullish(),
    ratingId: idField('invalid.ratingId').nullish(),
    reason: z.enum(REPORT_REASON_IDS, saying('invalid.reportReason')),
    note: optionalWords,
    /** A visitor's. */
    email: emailField.nullish(),
  })
  .transform(({ reason, note, email, ...ids }, context) => {
    const subjects = REPORT_KINDS.flatMap(kind => {
      const subjectId = ids[`${kind}Id`];
      return subjectId ? [{ kind, subjectId }] : [];
    });
    if (subjects.length !== 1) refuse(context, 'adId', 'invalid.reportSubject');
    return { ...subjects[0], reason, note, email: email ?? null };
  });
export type ReportInput = z.output<typeof reportInput>;

/** For hiding and suspending. The member reads it. */
export const restrictionInput = z
  .object({ reason: optionalWords, grounds: z.array(oneOf(GROUNDS)).max(GROUNDS.length).optional() })
  .refine(({ reason, grounds }) => reason || grounds?.length, { path: ['reason'], message: saying('invalid.reason') });

/** For an action whose reason is only logged. */
export const remarkInput = z
  .object({ reason: optionalWords })
  .nullish()
  .transform(body => body ?? { reason: '' });

/** Names a line of the games queue. */
const gameLine = z.object({ key: z.string(saying('invalid.lineKey')), reason: optionalWords });

const BAD_YEAR = saying('invalid.year');
const releaseYear = z.int(BAD_YEAR).min(1970, BAD_YEAR).max(2100, BAD_YEAR).nullish();
export const gameConfirmation = gameLine.extend({
  title: newGame.shape.title,
  platformId: platformField,
  releaseYear,
});
export const gameMerge = gameLine.extend({
  intoGameId: idField('invalid.catalogueGame'),
  /** Needed if that game lacks the line's platform: one of its own to move the ads to, or the line's to add it. */
  platformId: platformField.nullish(),
});
export const gameRejection = restrictionInput.safeExtend({ key: gameLine.shape.key });

export const gameSplit = z.object({
  /** Those that get an entry of their own. */
  platforms: z
    .array(platformField, saying('invalid.splitPlatforms'))
    .min(1, saying('invalid.splitPlatforms'))
    .max(PLATFORM_IDS.length),
  releaseYear,
  reason: optionalWords,
});
export type GameSplit = z.output<typeof gameSplit>;
