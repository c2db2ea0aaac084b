import * as z from 'zod';
import { CONDITION_IDS, PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { LIMITS } from './limits';
import { formatMoney, parseMoney, toEuros } from './money';

export type FieldErrors = Record<string, string>;

/** The first message for each field. */
export function fieldErrors(error: z.ZodError | undefined): FieldErrors {
  const fields: FieldErrors = {};
  for (const { path, message } of error?.issues ?? []) fields[String(path[0] ?? 'body')] ??= message;
  return fields;
}

export function refuse(context: z.RefinementCtx, field: string, message: string): null {
  context.addIssue({ code: 'custom', path: [field], message });
  return null;
}

/** Ids are decimal text on the wire and numbers inside. */
export function idField(message: string): z.ZodType<number, string> {
  return z
    .string(message)
    .regex(/^[1-9]\d{0,9}$/, message)
    .transform(Number);
}

export function textField(max: number, clean: (text: string) => string): z.ZodString {
  return z.string('Enter text').overwrite(clean).max(max, `Use ${max} characters at most`);
}

export const platformField = z.enum(PLATFORM_IDS, 'Choose a platform');
export const conditionField = z.enum(CONDITION_IDS, 'Choose a condition');
export const payerField = z.enum(PARTIES, 'Choose who pays the top-up').nullish();
export const moneyField = z
  .union([z.number(), z.string().max(40, 'This amount is too long')], 'Enter an amount')
  .nullish();

type MoneyInput = z.infer<typeof moneyField>;

interface MoneyRule {
  min?: number;
  max?: number;
  /** The message for an empty field; without it the field is optional. */
  required?: string;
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
    return refuse(context, field, `Enter an amount from ${formatMoney(toEuros(min))} to ${formatMoney(toEuros(max))}`);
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
  return { topUpAmount, topUpPayer: input.topUpPayer ?? refuse(context, 'topUpPayer', 'Choose who pays the top-up') };
}
