import { dotted } from '#src/utils/rules/ad/adWording';
import type { Standing } from './memberViews';

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

function dealsText(deals: number): string {
  return deals === 0 ? 'No deals yet' : counted(deals, 'deal');
}

/** A bad rating is never left out, and never hidden in a percentage. */
function ratingsText({ positive, negative }: Standing['ratings']): string {
  if (negative === 0) return positive === 0 ? 'No ratings yet' : counted(positive, 'good rating');
  if (positive === 0) return counted(negative, 'bad rating');
  return `${counted(positive, 'good rating')}, ${negative.toLocaleString('en')} bad`;
}

export function standingText({ deals, ratings }: Standing): string {
  if (deals + ratings.positive + ratings.negative === 0) return 'No deals or ratings yet';
  return dotted(dealsText(deals), ratingsText(ratings));
}
