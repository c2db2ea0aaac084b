import * as z from 'zod';
import { CONDITION_IDS, PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import type { Key, Params, ParamsOf } from '#src/utils/text/keys';
import { phrase, unfolded, type Phrase } from '#src/utils/text/phrase';
import type { Translator } from '#src/utils/text/translator';
import { LIMITS } from './limits';
import { parseMoney, toEuros } from './money';
import { fitsIn } from './text';

/** By field: what is wrong with it. */
export type Problems = Record<string, Phrase>;
/** The same, in the reader's language. */
export type FieldErrors = Record<string, string>;

/** A phrase as a schema's message, which has to be a string. */
export function saying(said: Phrase): string;
export function saying<K extends Key>(code: K, params: ParamsOf<K>): string;
export function saying(said: Phrase | Key, params?: Params): string {
  return JSON.stringify(params ? { code: said, params } : unfolded(said as Phrase));
}

/** The reverse of `saying`. Zod's own messages are written for programmers, so none is passed on. */
export function phraseIn(message: string = ''): Phrase {
  return message.startsWith('{') ? JSON.parse(message) : 'invalid.value';
}

export function worded(t: Translator, problems: Problems): FieldErrors {
  return Object.fromEntries(Object.entries(problems).map(([field, problem]) => [field, t(problem)]));
}

/** The first for each field. */
export function problemsIn(error: z.ZodError | undefined): Problems {
  const problems: Problems = {};
  for (const { path, message } of error?.issues ?? []) problems[String(path[0] ?? 'body')] ??= phraseIn(message);
  return problems;
}

export function fieldErrors(t: Translator, error: z.ZodError | undefined): FieldErrors {
  return worded(t, problemsIn(error));
}

export function refuse(context: z.RefinementCtx, field: string, problem: Phrase): null {
  context.addIssue({ code: 'custom', path: [field], message: saying(problem) });
  return null;
}

/** Ids are decimal text on the wire and numbers inside. */
export function idField(problem: Phrase): z.ZodType<number, string> {
  return z
    .string(saying(problem))
    .regex(/^[1-9]\d{0,9}$/, saying(problem))
    .transform(Number);
}

export function textField(max: number, clean: (text: string) => string): z.ZodString {
  return z
    .string(saying('invalid.text'))
    .overwrite(clean)
    .refine(text => fitsIn(text, max), saying('invalid.tooLong', { max }));
}

/** For a value that the app picks, and only a program can get wrong. */
export function oneOf<const Value extends string>(values: readonly Value[]): z.ZodEnum<{ [Each in Value]: Each }> {
  return z.enum(values, saying('invalid.oneOf', { values: values.join(', ') }));
}

export const platformField = z.enum(PLATFORM_IDS, saying('invalid.platform'));
export const conditionField = z.enum(CONDITION_IDS, saying('invalid.condition'));
export const payerField = z.enum(PARTIES, saying('invalid.topUpPayer')).nullish();
export const moneyField = z
  .union([z.number(), z.string().max(40, saying('invalid.amountTooLong'))], saying('invalid.amount'))
  .nullish();

type MoneyInput = z.infer<typeof moneyField>;

interface MoneyRule {
  min?: number;
  max?: number;
  /** The message for an empty field; without it the field is optional. */
  required?: Phrase;
}

/** Cents, or null for a field that is empty or refused. */
export function readMoney(
  context: z.RefinementCtx,
  field: string,
  input: MoneyInput,
  rule: MoneyRule = {},
): number | null {
  const { min = 0, max = LIMITS.maxPriceCents, required } = rule;
  if (input == null || String(input).trim() === '') return required ? refuse(context, field, required) : null;
  const parsed = parseMoney(input);
  if ('error' in parsed) return refuse(context, field, parsed.error);
  if (parsed.cents < min || parsed.cents > max) {
    return refuse(context, field, phrase('invalid.amountRange', { min: toEuros(min), max: toEuros(max) }));
  }
  return parsed.cents;
}

export interface TopUp {
  topUpAmount: number | null;
  topUpPayer: Party | null;
}

export const NO_TOP_UP: TopUp = { topUpAmount: null, topUpPayer: null };

export function readTopUp(
  context: z.RefinementCtx,
  input: { topUpAmount?: MoneyInput; topUpPayer?: Party | null },
): TopUp {
  const topUpAmount = readMoney(context, 'topUpAmount', input.topUpAmount);
  if (!topUpAmount) return NO_TOP_UP;
  return { topUpAmount, topUpPayer: input.topUpPayer ?? refuse(context, 'topUpPayer', 'invalid.topUpPayer') };
}
