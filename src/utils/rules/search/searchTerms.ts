import { HANDOVER_IDS } from '#src/utils/rules/ad/adTerms';
import { DAY } from '#src/utils/rules/core/time';

export const METHOD_IDS = ['sale', 'exchange', ...HANDOVER_IDS] as const;
export type Method = (typeof METHOD_IDS)[number];

export const POSTED_WITHIN = { '24h': DAY, '7d': 7 * DAY, '30d': 30 * DAY } as const;
export type Posted = keyof typeof POSTED_WITHIN;
export const POSTED_IDS = Object.keys(POSTED_WITHIN) as Posted[];

export const SORTS = ['newest', 'cheapest', 'nearest'] as const;
export type Sort = (typeof SORTS)[number];

export const DISTANCES_KM = [10, 25, 50, 100] as const;
