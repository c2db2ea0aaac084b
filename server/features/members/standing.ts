import type { Standing } from '../../../src/utils/rules/views';

export const FORMER_MEMBER = 'A former member';

export function toStanding(deals: number, positive: number, negative: number): Standing {
  return { deals, ratings: { positive, negative } };
}
